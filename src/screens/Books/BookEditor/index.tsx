import { FormProvider } from 'react-hook-form';
import { Card } from '../../../components/atoms/Card';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { Notice } from '../../../components/molecules/Notice';
import { SubjectPicker } from '../../../components/organisms/SubjectPicker';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { MAX_BOOK_TITLE_LENGTH } from '../../../domain/books/book';
import { applyBookForm, type BookFormValues } from '../../../domain/books/bookForm';
import { listPassDays } from '../../../domain/books/passReplay';
import { includeSessionRecord } from '../../../domain/books/sessionRecord';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteBook, deletePass, saveBook } from '../../../stores/bookActions';
import { saveNewSubject } from '../../../stores/subjectActions';
import { CoverSection } from './components/CoverSection';
import { QuotaSection } from './components/QuotaSection';
import { UnitsSection } from './components/UnitsSection';
import { useBookForm } from './hooks/useBookForm';
import { useCoverEditor } from './hooks/useCoverEditor';

export function BookEditor({ route: { params } }: StackScreenProps<'BookEditor'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const { form, draft, isDeleted } = useBookForm(params);
  const { handleSave, handleClose, confirmDelete } = useEditor({
    form,
    isDeleted,
    onSave: saveForm,
  });
  const { book, pass } = draft;
  const passNumber = book.passes.indexOf(pass) + 1;
  const isPassRemovable = useAppData(
    data => book.passes.length > 1 && listPassDays(pass, includeSessionRecord(data)).length === 0,
  );
  const subjectField = useFieldProps(form.control, 'subject');
  const coverField = useFieldProps(form.control, 'coverFileName');
  const coverEditor = useCoverEditor(coverField.onChange);

  async function saveForm(values: BookFormValues) {
    const isCoverWritten = await coverEditor.writeCover();
    if (isCoverWritten) {
      saveNewSubject(store, values.subject);
      saveBook(store, applyBookForm(store.getState().books, draft, values, today));
    }
    return isCoverWritten;
  }

  function handleDelete() {
    confirmDelete(t('books.editor.deleteDialog', { returnObjects: true }), () =>
      deleteBook(store, book.id),
    );
  }

  function handleRemovePass() {
    confirmDelete(t('books.editor.removePassDialog', { returnObjects: true }), () =>
      deletePass(store, book.id, pass.id),
    );
  }

  return (
    <EditorScreen
      title={
        params?.startsNewPass
          ? t('books.startPass', { number: passNumber })
          : t(params ? 'books.edit' : 'books.editor.newTitle')
      }
      onClose={handleClose}
      onSave={handleSave}
    >
      <FormProvider {...form}>
        {params?.startsNewPass ? (
          <Notice tone="success" message={t('books.editor.newPassHint', { title: book.title })} />
        ) : (
          <>
            <Card>
              <FormTextField
                control={form.control}
                name="title"
                label={t('books.editor.title')}
                placeholder={t('books.editor.titlePlaceholder')}
                characterLimit={MAX_BOOK_TITLE_LENGTH}
              />
              <SubjectPicker {...subjectField} />
            </Card>
            <CoverSection editor={coverEditor} />
          </>
        )}
        <UnitsSection
          hasUnitPicker={!params?.startsNewPass}
          passNumber={book.passes.length > 1 ? passNumber : undefined}
        />
        <QuotaSection draft={draft} />
      </FormProvider>
      {params && !params.startsNewPass && (
        <>
          {isPassRemovable && (
            <DeleteButton
              label={t('books.editor.removePass', { number: passNumber })}
              onPress={handleRemovePass}
            />
          )}
          <DeleteButton label={t('books.editor.delete')} onPress={handleDelete} />
        </>
      )}
    </EditorScreen>
  );
}
