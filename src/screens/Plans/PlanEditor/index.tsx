import { FormProvider } from 'react-hook-form';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { Notice } from '../../../components/molecules/Notice';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { DetailsSection } from './components/DetailsSection';
import { RecentPlanChips } from './components/RecentPlanChips';
import { ReminderSection } from './components/ReminderSection';
import { RepeatSection } from './components/RepeatSection';
import { usePlanEditor } from './hooks/usePlanEditor';

export function PlanEditor({ route, navigation }: StackScreenProps<'PlanEditor'>) {
  const { t } = useLocale();
  const { form, draft, isNew, isLocked, handleSave, handleClose, handleDelete } = usePlanEditor(
    route.params,
  );

  return (
    <EditorScreen
      title={t(isNew ? 'plans.editor.newTitle' : 'plans.editor.editTitle')}
      onClose={handleClose}
      onSave={handleSave}
    >
      {isLocked && (
        <Notice
          message={t('plans.editor.lapsedSeries')}
          action={{ label: t('plans.seePlus'), onPress: () => navigation.navigate('Purchase') }}
        />
      )}
      <FormProvider {...form}>
        {isNew && <RecentPlanChips date={draft.plan.date} />}
        <DetailsSection />
        <ReminderSection plan={draft.plan} />
        <RepeatSection />
      </FormProvider>
      {!isNew && <DeleteButton label={t('plans.editor.delete')} onPress={handleDelete} />}
    </EditorScreen>
  );
}
