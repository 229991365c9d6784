import { z } from 'zod';
import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import { parseNumberInput, toNumberInput } from '../input/numberInput';
import { createRecord } from '../records/newRecord';
import { countAvailableMinutes } from '../records/recordChecks';
import { studyRecordSchema, type StudyRecord } from '../records/studyRecord';
import { findAmountError } from './amountError';
import {
  amountInputSchema,
  parseAmountInput,
  suggestAmountInput,
  type AmountErrorFormatter,
} from './amountInput';
import { createAmountTarget, listRecentRecords } from './amountTarget';
import { getPassOnDate, type Book } from './book';
import { calculateBookProgress, findPassDay } from './bookProgress';
import { findSessionRecord, includeSessionRecord } from './sessionRecord';

export interface ProgressFormContext {
  data: AppData;
  book: Book;
  /** If set, the form asks only for the amount of this record. */
  timedRecord?: StudyRecord;
  today: LocalDate;
}

interface ProgressFormMessages {
  minutesRange: string;
  formatAmountError: AmountErrorFormatter;
  formatDayLimitError(availableMinutes: number): string;
}

/** `passId` and `amount` are null until the student edits them, and follow `date` meanwhile. */
const progressFormSchema = z.object({
  date: studyRecordSchema.shape.date,
  passId: studyRecordSchema.shape.bookPassId,
  amount: amountInputSchema.nullable(),
  /** Creates a record even if `date` already has a session of the pass. */
  isSeparateRecord: z.boolean(),
  /** Used only for a new record. */
  minutes: z.string(),
});

export type ProgressFormValues = z.infer<typeof progressFormSchema>;

export function getDefaultProgressValues(
  { data, book, timedRecord, today }: ProgressFormContext,
  prefill: { date?: LocalDate; passId?: string } = {},
): ProgressFormValues {
  const sessionRecord = findSessionRecord(data);
  const sessionDate = sessionRecord?.bookId === book.id ? sessionRecord.date : undefined;
  const date = timedRecord?.date ?? prefill.date ?? sessionDate ?? today;
  const passId = timedRecord?.bookPassId ?? prefill.passId ?? null;
  return {
    date,
    passId: passId === getPassOnDate(book, date).id ? null : passId,
    amount: null,
    isSeparateRecord: false,
    minutes: toNumberInput(listRecentRecords(book, data.records)[0]?.record.minutes),
  };
}

/** Determines the entries that `values` state, and the record that they are added to. */
export function resolveProgressForm(
  { data, book, timedRecord, today }: ProgressFormContext,
  values: ProgressFormValues,
) {
  const { date } = values;
  const pass = findById(book.passes, values.passId) ?? getPassOnDate(book, date);
  const sessionRecord = findSessionRecord(data);
  const existingRecord =
    timedRecord ??
    (sessionRecord?.bookPassId === pass.id && sessionRecord.date === date
      ? sessionRecord
      : findPassDay(calculateBookProgress(book, data.records, pass), date)?.records.at(-1)?.record);
  const isNewRecord = !existingRecord || values.isSeparateRecord;
  const bookFields = { subjectId: book.subjectId, bookId: book.id, bookPassId: pass.id };
  const record = isNewRecord
    ? createRecord(data, { ...bookFields, date, minutes: parseNumberInput(values.minutes) }, today)
    : existingRecord;
  const target = createAmountTarget(includeSessionRecord(data), book, pass, record);
  const amount = values.amount ?? suggestAmountInput(target);
  return { target, amount, entries: parseAmountInput(amount, target), existingRecord, isNewRecord };
}

export function createProgressFormSchema(
  formContext: ProgressFormContext,
  messages: ProgressFormMessages,
) {
  return progressFormSchema.superRefine((values, context) => {
    const reportError = (field: keyof ProgressFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { target, entries, isNewRecord } = resolveProgressForm(formContext, values);

    // A blank confirmation of a timed record keeps its minutes, as skipping does.
    const amountError =
      entries.length === 0 && !formContext.timedRecord
        ? ({ code: 'required' } as const)
        : findAmountError(entries, target);
    if (amountError) {
      reportError('amount', messages.formatAmountError(amountError, target));
    }
    if (!isNewRecord) {
      return;
    }
    const availableMinutes = countAvailableMinutes(formContext.data.records, target.record);
    if (!studyRecordSchema.shape.minutes.safeParse(target.record.minutes).success) {
      reportError('minutes', messages.minutesRange);
    } else if (target.record.minutes > availableMinutes) {
      reportError('minutes', messages.formatDayLimitError(availableMinutes));
    }
  });
}
