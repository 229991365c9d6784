import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import {
  appendPass,
  createBookDraft,
  createBookFormSchema,
  toBookFormInput,
} from '../../../../domain/books/bookForm';
import { findById } from '../../../../domain/collections/entity';
import { listRecentSubjects } from '../../../../domain/records/recentSubjects';
import type { StackParamList } from '../../../../navigation/types';

export function useBookForm(params: StackParamList['BookEditor']) {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();

  // Read once: the screen keeps rendering during its exit transition after a save or a delete.
  const [draft] = useState(() => {
    const { books, subjects, records } = store.getState();
    const storedBook = findById(books, params?.bookId);
    if (!storedBook) {
      return createBookDraft(listRecentSubjects(subjects, records)[0]?.id ?? '', today);
    }
    return params?.startsNewPass ? appendPass(storedBook, today) : storedBook;
  });

  const form = useForm({
    resolver: zodResolver(createBookFormSchema(t('books.errors', { returnObjects: true }))),
    defaultValues: toBookFormInput(draft, today),
  });

  return { form, draft };
}
