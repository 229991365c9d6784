import Play from 'lucide-react-native/icons/play';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Deferred } from '../../../components/atoms/Deferred';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { Notice } from '../../../components/molecules/Notice';
import { SubjectPicker } from '../../../components/organisms/SubjectPicker';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppStore } from '../../../context/StoreContext';
import { MAX_NOTE_LENGTH } from '../../../domain/records/studyRecord';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteRecord } from '../../../stores/recordActions';
import { BookSection } from './components/BookSection';
import { DateSection } from './components/DateSection';
import { DurationSection } from './components/DurationSection';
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
      // Both actions share one write, so a kill can neither lose the result nor offer it twice.
      saveForm(values);
      timerResult?.handleSaved(values);
    },
    discardGuard: timerResult?.discardGuard,
  });
  const subjectField = useFieldProps(form.control, 'subject');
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
      <FormProvider {...form}>
        {isAmountFirst && <BookSection draft={draft} />}
        <Card>
          <SubjectPicker {...subjectField} />
        </Card>
        <DurationSection />
        <Deferred>
          <DateSection draft={draft} />
          {!isAmountFirst && <BookSection draft={draft} />}
          <Card>
            <FormTextField
              control={form.control}
              name="note"
              label={t('records.note')}
              placeholder={t('records.notePlaceholder')}
              characterLimit={MAX_NOTE_LENGTH}
              multiline
            />
          </Card>
          {storedRecord && (
            <DeleteButton
              label={t('records.delete')}
              onPress={() =>
                confirmDelete(t('records.deleteDialog', { returnObjects: true }), () =>
                  deleteRecord(store, storedRecord.id),
                )
              }
            />
          )}
        </Deferred>
      </FormProvider>
    </EditorScreen>
  );
}
