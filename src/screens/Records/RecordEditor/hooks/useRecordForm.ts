import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getChangedFields } from '../../../../domain/collections/entity';
import { findItem } from '../../../../domain/collections/monthlyLists';
import { createRecordDraft, type RecordDraft } from '../../../../domain/records/newRecord';
import {
  applyRecordForm,
  createRecordFormSchema,
  toRecordFormInput,
  type RecordFormInput,
  type RecordFormValues,
} from '../../../../domain/records/recordForm';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDayLimitError } from '../../../../i18n/recordFormatters';
import type { StackParamList } from '../../../../navigation/types';
import { saveRecord } from '../../../../stores/recordActions';
import { saveNewSubject } from '../../../../stores/subjectActions';

export function useRecordForm({ recordId, prefill = {} }: StackParamList['RecordEditor'] = {}) {
  const locale = useLocale();
  const { formatAmountError } = useBookFormatters();
  const subjectSchema = useSubjectInputSchema();
  const store = useAppStore();
  const today = useToday();

  const currentRecord = useAppData(data =>
    recordId ? findItem(data.records, recordId) : undefined,
  );
  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [storedRecord] = useState(currentRecord);
  const [draft] = useState(
    () => storedRecord ?? createRecordDraft(store.getState(), prefill, today),
  );

  /** Each validation reads the data and the clock anew, because the editor can stay open for hours. */
  const createSchema = () =>
    createRecordFormSchema({
      draft,
      data: store.getState(),
      nowMs: Date.now(),
      subjectSchema,
      messages: locale.t('records.errors', { returnObjects: true }),
      formatAmountError,
      formatDayLimitError: minutes => formatDayLimitError(locale, minutes),
    });
  const form = useForm<RecordFormInput, unknown, RecordFormValues>({
    resolver: (...parameters) => zodResolver(createSchema())(...parameters),
    defaultValues: toRecordFormInput(draft),
  });

  function saveForm(values: RecordFormValues) {
    const record = applyRecordForm(draft, values, store.getState());
    saveNewSubject(store, values.subject);
    saveRecord(
      store,
      storedRecord && currentRecord
        ? { ...currentRecord, ...getChangedFields(storedRecord, record) }
        : record,
    );
  }

  return { form, draft, storedRecord, isDeleted: storedRecord && !currentRecord, saveForm };
}

/** What a part of the form needs. Unlike `FormProvider`'s value, each of these keeps its identity. */
export interface RecordSectionProps extends Pick<
  UseFormReturn<RecordFormInput, unknown, RecordFormValues>,
  'control' | 'resetField'
> {
  draft: RecordDraft;
}
