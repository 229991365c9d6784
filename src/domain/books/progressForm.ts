import { z } from 'zod';
import type { AppData } from '../appData';
import type { LocalDate } from '../dates/localDate';
import { parseNumberInput, toNumberInput } from '../input/numberInput';
import { createRecord } from '../records/newRecord';
import { studyRecordSchema, type StudyRecord } from '../records/studyRecord';
import {
  amountInputSchema,
  parseAmountInput,
  type AmountErrorFormatter,
  type AmountInput,
  type AmountTarget,
} from './amountInput';
import type { BookProgress } from './bookProgress';
import { findPassDay } from './passMonths';
import { sumAmounts, toAmountEntries } from './progressEntry';
import { countMissingUnits, findQuotaDay } from './quotaDays';

interface ProgressFormContext {
  progress: BookProgress;
  minutesMessage: string;
  formatAmountError: AmountErrorFormatter;
}

const progressFormSchema = z.object({
  date: studyRecordSchema.shape.date,
  amount: amountInputSchema,
  /** Creates a record even if `date` already has one for the pass. */
  isSeparateRecord: z.boolean(),
  /** Used only for a new record. */
  minutes: z.string(),
});

export type ProgressFormValues = z.infer<typeof progressFormSchema>;

/** Returns the last record of the pass on `date`. */
export function findExistingRecord({ progress, date }: AmountTarget): StudyRecord | undefined {
  return findPassDay(progress.months, date)?.records.at(-1);
}

function findRecordToExtend(
  progress: BookProgress,
  { date, isSeparateRecord }: ProgressFormValues,
) {
  return isSeparateRecord ? undefined : findExistingRecord({ progress, date });
}

export function createProgressFormSchema({
  progress,
  minutesMessage,
  formatAmountError,
}: ProgressFormContext) {
  return progressFormSchema.superRefine((values, context) => {
    const target = { progress, date: values.date };
    if (parseAmountInput(values.amount, target) === null) {
      const message = formatAmountError(values.amount.mode, target);
      context.addIssue({ code: 'custom', path: ['amount'], message });
    }
    const minutes = studyRecordSchema.shape.minutes.safeParse(parseNumberInput(values.minutes));
    if (!minutes.success && !findRecordToExtend(progress, values)) {
      context.addIssue({ code: 'custom', path: ['minutes'], message: minutesMessage });
    }
  });
}

/** Returns the units that the quota on `date` still needs; blank if it needs none. */
export function getDefaultAmount({ progress, date }: AmountTarget, today: LocalDate): AmountInput {
  const missingUnits = countMissingUnits(findQuotaDay(progress, date, today));
  return { mode: 'count', text: toNumberInput(missingUnits || null) };
}

/** Returns the date's record with the amount added, or a new record. */
export function applyProgressForm(
  data: AppData,
  progress: BookProgress,
  values: ProgressFormValues,
  today: LocalDate,
): StudyRecord {
  const { book, pass } = progress;
  const { date } = values;
  const record =
    findRecordToExtend(progress, values) ??
    createRecord(
      data,
      {
        subjectId: book.subjectId,
        bookId: book.id,
        bookPassId: pass.id,
        date,
        minutes: parseNumberInput(values.minutes),
      },
      today,
    );
  const addedUnits = parseAmountInput(values.amount, { progress, date }) ?? 0;
  return {
    ...record,
    progressEntries: toAmountEntries(sumAmounts(record.progressEntries) + addedUnits),
  };
}
