import { FormProvider } from 'react-hook-form';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppStore } from '../../../context/StoreContext';
import { useEditor } from '../../../hooks/useEditor';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteTest } from '../../../stores/scoreActions';
import { DetailsSection } from './components/DetailsSection';
import { OverallSection } from './components/OverallSection';
import { ResultsSection } from './components/ResultsSection';
import { useResultRows } from './hooks/useResultRows';
import { useTestForm } from './hooks/useTestForm';

export function TestEditor({ route }: StackScreenProps<'TestEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const { form, storedTest, isDeleted, saveForm } = useTestForm(route.params);
  const rowsState = useResultRows(form, !storedTest);
  const { handleSave, handleClose, confirmDelete } = useEditor({
    form,
    isDeleted,
    onSave: saveForm,
  });

  return (
    <EditorScreen
      title={t(storedTest ? 'scores.editor.editTitle' : 'scores.editor.newTitle')}
      onClose={handleClose}
      onSave={handleSave}
    >
      <FormProvider {...form}>
        <DetailsSection onTypeChange={rowsState.changeType} />
        <ResultsSection rowsState={rowsState} />
        <OverallSection />
      </FormProvider>
      {storedTest && (
        <DeleteButton
          label={t('scores.editor.delete')}
          onPress={() =>
            confirmDelete(t('scores.editor.deleteDialog', { returnObjects: true }), () =>
              deleteTest(store, storedTest.id),
            )
          }
        />
      )}
    </EditorScreen>
  );
}
