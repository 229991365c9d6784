import Play from 'lucide-react-native/icons/play';
import { Button } from '../../../components/atoms/Button';
import { Deferred } from '../../../components/atoms/Deferred';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { Notice } from '../../../components/molecules/Notice';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppStore } from '../../../context/StoreContext';
import { useEditor } from '../../../hooks/useEditor';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteRecord } from '../../../stores/recordActions';
import { RecordFields } from './components/RecordFields';
import { useRecordForm } from './hooks/useRecordForm';
import { useTimerResult } from './hooks/useTimerResult';

export function RecordEditor({ route }: StackScreenProps<'RecordEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const { form, draft, storedRecord, isDeleted, saveForm } = useRecordForm(route.params);
  const timerResult = useTimerResult(route.params?.prefill);
  const { handleSave, handleClose, confirmDelete, finishEditing } = useEditor({
    form,
    isDeleted,
    onSave(values) {
      // Both actions share one write, so a kill can neither discard the result nor offer it twice.
      saveForm(values);
      timerResult?.handleSaved(values);
    },
    discardGuard: timerResult?.discardGuard,
  });
  // The timer has filled in everything except the amount.
  const isAmountFirst = timerResult !== null && draft.bookId !== null;

  function handleResume(resumeSession: () => void) {
    if (form.formState.isDirty) {
      confirmDelete(t('timer.resumeDialog', { returnObjects: true }), resumeSession);
    } else {
      resumeSession();
      finishEditing();
    }
  }

  return (
    <EditorScreen
      title={t(storedRecord ? 'records.editTitle' : 'records.newTitle')}
      onClose={handleClose}
      onSave={handleSave}
    >
      {timerResult?.canResume && (
        <Button
          variant="secondary"
          icon={Play}
          label={t('timer.resumeSession')}
          onPress={() => handleResume(timerResult.resumeSession)}
        />
      )}
      {timerResult?.durationWarning && <Notice message={timerResult.durationWarning} />}
      <RecordFields
        control={form.control}
        resetField={form.resetField}
        draft={draft}
        isAmountFirst={isAmountFirst}
      />
      {storedRecord && (
        // Appears together with the deferred fields above it.
        <Deferred>
          <DeleteButton
            label={t('records.delete')}
            onPress={() =>
              confirmDelete(t('records.deleteDialog', { returnObjects: true }), () =>
                deleteRecord(store, storedRecord.id),
              )
            }
          />
        </Deferred>
      )}
    </EditorScreen>
  );
}
