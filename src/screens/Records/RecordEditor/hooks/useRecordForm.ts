import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findItem } from '../../../../domain/collections/monthlyLists';
import { listRecentSubjects } from '../../../../domain/records/recentSubjects';
import {
  applyRecordForm,
  createRecordDraft,
  createRecordFormSchema,
  dropDeletedBook,
  toRecordFormInput,
  type RecordFormValues,
} from '../../../../domain/records/recordForm';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import type { StackParamList } from '../../../../navigation/types';
import { saveRecord } from '../../../../stores/recordActions';

export function useRecordForm({ recordId, prefill }: StackParamList['RecordEditor'] = {}) {
  const { t } = useTranslation();
  const { formatAmountError } = useBookFormatters();
  const store = useAppStore();
  const today = useToday();

  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [storedRecord] = useState(() =>
    recordId ? findItem(store.getState().records, recordId) : undefined,
  );
  const [draft] = useState(() => {
    const { subjects, records, books } = store.getState();
    const subjectId = listRecentSubjects(subjects, records)[0]?.id ?? '';
    return (
      storedRecord ?? createRecordDraft(dropDeletedBook({ subjectId, ...prefill }, books), today)
    );
  });

  const messages = t('records.errors', { returnObjects: true });
  const form = useForm({
    resolver: zodResolver(
      createRecordFormSchema({ draft, data: store.getState(), today, messages, formatAmountError }),
    ),
    defaultValues: toRecordFormInput(draft),
  });

  function saveForm(values: RecordFormValues) {
    saveRecord(store, applyRecordForm(draft, values, store.getState()));
  }

  return { form, draft, storedRecord, saveForm };
}
