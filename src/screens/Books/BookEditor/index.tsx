import { FormProvider } from 'react-hook-form';
import { Card } from '../../../components/atoms/Card';
import { DeleteButton } from '../../../components/molecules/DeleteButton';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { Notice } from '../../../components/molecules/Notice';
import { SubjectPicker } from '../../../components/organisms/SubjectPicker';
import { EditorScreen } from '../../../components/templates/EditorScreen';
import { useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { MAX_BOOK_TITLE_LENGTH } from '../../../domain/books/book';
import { applyBookForm, type BookFormValues } from '../../../domain/books/bookForm';
import { useEditor } from '../../../hooks/useEditor';
import { useFieldProps } from '../../../hooks/useFieldProps';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { deleteBook, saveBook } from '../../../stores/bookActions';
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
  const { form, draft } = useBookForm(params);
  const { handleSave, handleClose, confirmDelete } = useEditor({ form, onSave: saveForm });
  const subjectField = useFieldProps(form.control, 'subject');
  const coverField = useFieldProps(form.control, 'coverFileName');
  const coverEditor = useCoverEditor(coverField.onChange);

  async function saveForm(values: BookFormValues) {
    const isCoverWritten = await coverEditor.writeCover();
    if (isCoverWritten) {
      saveNewSubject(store, values.subject);
      saveBook(store, applyBookForm(draft, values, today));
    }
    return isCoverWritten;
  }

  function handleDelete() {
    confirmDelete(t('books.editor.deleteDialog', { returnObjects: true }), () =>
      deleteBook(store, draft.id),
    );
  }

  return (
    <EditorScreen
      title={
        params?.startsNewPass
          ? t('books.startPass', { number: draft.passes.length })
          : t(params ? 'books.edit' : 'books.editor.newTitle')
      }
      onClose={handleClose}
      onSave={handleSave}
    >
      <FormProvider {...form}>
        {params?.startsNewPass ? (
          <Notice tone="success" message={t('books.editor.newPassHint', { title: draft.title })} />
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
        <UnitsSection />
        <QuotaSection draft={draft} />
      </FormProvider>
      {params && !params.startsNewPass && (
        <DeleteButton label={t('books.editor.delete')} onPress={handleDelete} />
      )}
    </EditorScreen>
  );
}
