import { zodResolver } from '@hookform/resolvers/zod';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { Notice } from '../../../components/molecules/Notice';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { findById } from '../../../domain/collections/entity';
import { GOAL_KINDS, hasTargetBefore, type Goal } from '../../../domain/goals/goal';
import { isReplacement } from '../../../domain/goals/goalEditing';
import {
  createGoalFormSchema,
  toGoalFormInput,
  type GoalFormInput,
  type GoalFormValues,
} from '../../../domain/goals/goalForm';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteGoal, saveGoalForm } from '../../../stores/goalActions';
import { DatedFields } from './components/DatedFields';
import { MinutesFields } from './components/MinutesFields';

export function GoalEditor({ route }: StackScreenProps<'GoalEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const goals = useAppData(data => data.goals);
  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [storedGoal] = useState(() => findById(goals, route.params?.goalId));

  const messages = t('goals.errors', { returnObjects: true });
  const form = useForm<GoalFormInput, unknown, GoalFormValues>({
    resolver: zodResolver(createGoalFormSchema({ storedGoal, goals, today, messages })),
    defaultValues: toGoalFormInput(storedGoal),
  });
  const { handleSave, handleClose, confirmDelete } = useEditor({
    form,
    onSave: values => saveGoalForm(store, storedGoal, values, today),
    isDeleted: storedGoal && !findById(goals, storedGoal.id),
  });
  const kindField = useFieldProps(form.control, 'kind');
  const pausedField = useFieldProps(form.control, 'paused');
  const subjectId = useWatch({ control: form.control, name: 'subjectId' });
  const hasPast = storedGoal && storedGoal.kind !== 'dated' && hasTargetBefore(storedGoal, today);
  const startsNewGoal = hasPast && isReplacement(storedGoal, { kind: kindField.value, subjectId });

  function handleKindChange(kind: Goal['kind']) {
    kindField.onChange(kind);
    form.clearErrors();
  }

  return (
    <EditorScreen
      title={t(storedGoal ? 'goals.editTitle' : 'goals.newTitle')}
      onClose={handleClose}
      onSave={handleSave}
    >
      <SegmentedControl
        label={t('goals.kind')}
        options={GOAL_KINDS.map(kind => ({ value: kind, label: t(`goals.kinds.${kind}`) }))}
        value={kindField.value}
        onChange={handleKindChange}
      />
      {kindField.value === 'dated' ? (
        <DatedFields control={form.control} />
      ) : (
        <MinutesFields control={form.control} kind={kindField.value} />
      )}
      {hasPast && (
        <Notice
          tone="neutral"
          message={t(
            startsNewGoal ? 'goals.replacementHint' : `goals.changeHint.${storedGoal.kind}`,
          )}
        />
      )}
      {storedGoal && (
        <>
          <RowGroup>
            <SwitchRow
              icon={Pause}
              label={t('goals.pause')}
              description={t('goals.pauseHint')}
              value={pausedField.value}
              onChange={pausedField.onChange}
            />
          </RowGroup>
          <DeleteButton
            label={t('goals.delete')}
            onPress={() =>
              confirmDelete(t('goals.deleteDialog', { returnObjects: true }), () =>
                deleteGoal(store, storedGoal.id),
              )
            }
          />
        </>
      )}
    </EditorScreen>
  );
}
