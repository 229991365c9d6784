import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import type { AppData } from '../../../../domain/appData';
import { addRecordEntries } from '../../../../domain/books/amountTarget';
import type { Book } from '../../../../domain/books/book';
import {
  createProgressFormSchema,
  getDefaultProgressValues,
  resolveProgressForm,
  type ProgressFormContext,
  type ProgressFormValues,
} from '../../../../domain/books/progressForm';
import { SESSION_RECORD_ID } from '../../../../domain/books/sessionRecord';
import { findById } from '../../../../domain/collections/entity';
import { findItem } from '../../../../domain/collections/monthlyLists';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDayLimitError } from '../../../../i18n/recordFormatters';
import type { StackParamList } from '../../../../navigation/types';
import { saveRecord } from '../../../../stores/recordActions';
import { addTimerProgress } from '../../../../stores/timerActions';

export function useProgressForm(initialBook: Book, params: StackParamList['LogProgress']) {
  const locale = useLocale();
  const { formatAmountError } = useBookFormatters();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const currentData = useAppData(data => data);
  // Keeps the form as it was saved during its exit transition.
  const [savedContext, setSavedContext] = useState<ProgressFormContext>();

  const createFormContext = (data: AppData): ProgressFormContext => ({
    data,
    book: findById(data.books, initialBook.id) ?? initialBook,
    timedRecord: params.recordId ? findItem(data.records, params.recordId) : undefined,
    today,
  });
  const context = savedContext ?? createFormContext(currentData);
  const [defaultValues] = useState(() => getDefaultProgressValues(context, params));

  const form = useForm<ProgressFormValues>({
    resolver: zodResolver(
      createProgressFormSchema(context, {
        minutesRange: locale.t('records.errors.minutesRange'),
        formatAmountError,
        formatDayLimitError: minutes => formatDayLimitError(locale, minutes),
      }),
    ),
    defaultValues,
  });

  function saveForm(values: ProgressFormValues) {
    const { target, entries } = resolveProgressForm(createFormContext(store.getState()), values);
    setSavedContext(context);
    if (target.record.id === SESSION_RECORD_ID) {
      addTimerProgress(store, entries);
      showToast({ message: locale.t('books.log.addedToTimer') });
    } else {
      saveRecord(store, addRecordEntries(target.record, entries));
    }
  }

  const isDeleted = params.recordId
    ? context.timedRecord?.bookId !== initialBook.id
    : !findById(currentData.books, initialBook.id);

  return { form, context, isDeleted, saveForm };
}
