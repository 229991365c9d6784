import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import {
  appendPass,
  createBookDraft,
  createBookFormSchema,
  toBookFormInput,
} from '../../../../domain/books/bookForm';
import { findById } from '../../../../domain/collections/entity';
import { getDefaultSubjectId } from '../../../../domain/records/recentSubjects';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';

export function useBookForm(params: StackParamList['BookEditor']) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();

  // Read once: the screen keeps rendering during its exit transition after a save or a delete.
  const [draft] = useState(() => {
    const data = store.getState();
    const storedBook = findById(data.books, params?.bookId);
    if (!storedBook) {
      return createBookDraft(getDefaultSubjectId(data), today);
    }
    return params?.startsNewPass ? appendPass(storedBook, today) : storedBook;
  });

  const form = useForm({
    resolver: zodResolver(
      createBookFormSchema(useSubjectInputSchema(), t('books.errors', { returnObjects: true })),
    ),
    defaultValues: toBookFormInput(draft, today),
  });

  return { form, draft };
}
