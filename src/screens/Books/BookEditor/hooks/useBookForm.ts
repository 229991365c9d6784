import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import type { AppData } from '../../../../domain/appData';
import { getCurrentPass } from '../../../../domain/books/book';
import {
  createBookDraft,
  createNextPassDraft,
  type BookDraft,
} from '../../../../domain/books/bookDraft';
import { createBookFormSchema, toBookFormInput } from '../../../../domain/books/bookForm';
import { calculateBookProgress } from '../../../../domain/books/bookProgress';
import { findById } from '../../../../domain/collections/entity';
import { getDefaultSubjectId } from '../../../../domain/records/recentSubjects';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';

function createDraft(data: AppData, params: StackParamList['BookEditor']): BookDraft {
  const { dayStartHour } = data.settings;
  const book = findById(data.books, params?.bookId);
  if (!book) {
    return createBookDraft(getDefaultSubjectId(data), Date.now(), dayStartHour);
  }
  return params?.startsNewPass
    ? createNextPassDraft(calculateBookProgress(book, data.records), Date.now(), dayStartHour)
    : { book, pass: findById(book.passes, params?.passId) ?? getCurrentPass(book) };
}

export function useBookForm(params: StackParamList['BookEditor']) {
  const { t } = useLocale();
  const store = useAppStore();
  // Read once: the screen keeps rendering during its exit transition after a save or a delete.
  const [draft] = useState(() => createDraft(store.getState(), params));
  const storedBook = useAppData(data => findById(data.books, draft.book.id));
  const storedPass = storedBook && findById(storedBook.passes, draft.pass.id);

  const form = useForm({
    resolver: zodResolver(
      createBookFormSchema(useSubjectInputSchema(), t('books.errors', { returnObjects: true })),
    ),
    defaultValues: toBookFormInput(draft),
  });

  return { form, draft, isDeleted: params && !(params.startsNewPass ? storedBook : storedPass) };
}
