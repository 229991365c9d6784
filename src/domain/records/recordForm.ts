import { z } from 'zod';
import type { AppData } from '../appData';
import {
  amountInputSchema,
  isAmountEmpty,
  parseAmountInput,
  type AmountErrorFormatter,
  type AmountTarget,
} from '../books/amountInput';
import { getCurrentPass, NO_BOOK, type Book } from '../books/book';
import { calculateBookProgress, listSelectableBooks } from '../books/bookProgress';
import { sumAmounts, toAmountEntries } from '../books/progressEntry';
import { createId, findById } from '../collections/entity';
import { listItemsOnDate, removeItem } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { getTime, localTimeSchema } from '../dates/localTime';
import { toLocalDateTime } from '../dates/studyDate';
import { createNumberInputSchema, toNumberInput } from '../input/numberInput';
import { createTextInputSchema } from '../input/textInput';
import { studyRecordSchema, type StudyRecord } from './studyRecord';

/** The editor's starting point: a stored record, or a new one that may have no duration yet. */
export type RecordDraft = Omit<StudyRecord, 'minutes'> & { minutes: number | null };
export type RecordPrefill = Partial<Omit<StudyRecord, 'id'>>;

type RecordFormMessages = Record<
  'subjectRequired' | 'futureDate' | 'minutesRange' | 'noteLength',
  string
>;

type BookData = Pick<AppData, 'books' | 'records'>;

interface RecordFormContext {
  draft: RecordDraft;
  data: BookData;
  today: LocalDate;
  messages: RecordFormMessages;
  formatAmountError: AmountErrorFormatter;
}

/**
 * Returns the pass that the form's amount counts toward, without the units of `draft` itself.
 * A book that was picked under another subject counts as no book.
 */
export function findAmountTarget(
  draft: RecordDraft,
  { subjectId, bookId, date }: Pick<StudyRecord, 'subjectId' | 'bookId' | 'date'>,
  { books, records }: BookData,
): AmountTarget | undefined {
  const book = findById(listSelectableBooks(books, records, subjectId, draft.bookId), bookId);
  if (!book) {
    return undefined;
  }
  const storedRecord = findById(listItemsOnDate(records, draft.date), draft.id);
  const otherRecords = storedRecord ? removeItem(records, storedRecord) : records;
  const pass = findById(book.passes, draft.bookPassId) ?? getCurrentPass(book);
  return { progress: calculateBookProgress(book, otherRecords, pass), date };
}

export function createRecordFormSchema({
  draft,
  data,
  today,
  messages,
  formatAmountError,
}: RecordFormContext) {
  const fields = studyRecordSchema.shape;
  return z
    .object({
      subjectId: createTextInputSchema(fields.subjectId, messages.subjectRequired),
      // A stored date can be after `today` following a change of time zone or of the day start.
      date: fields.date.refine(date => date <= today || date === draft.date, messages.futureDate),
      startTime: localTimeSchema.nullable(),
      minutes: createNumberInputSchema(fields.minutes, messages.minutesRange),
      note: createTextInputSchema(fields.note, messages.noteLength),
      planId: fields.planId,
      bookId: fields.bookId,
      amount: amountInputSchema,
    })
    .superRefine(({ amount, ...values }, context) => {
      const target = findAmountTarget(draft, values, data);
      if (target && !isAmountEmpty(amount) && parseAmountInput(amount, target) === null) {
        const message = formatAmountError(amount.mode, target);
        context.addIssue({ code: 'custom', path: ['amount'], message });
      }
    });
}

export type RecordFormInput = z.input<ReturnType<typeof createRecordFormSchema>>;
export type RecordFormValues = z.output<ReturnType<typeof createRecordFormSchema>>;

/** A `prefill.date` after `today` is replaced by `today`. */
export function createRecordDraft(prefill: RecordPrefill, today: LocalDate): RecordDraft {
  return {
    id: createId(),
    subjectId: '',
    startAt: null,
    minutes: null,
    bookId: null,
    bookPassId: null,
    progressEntries: [],
    note: '',
    planId: null,
    source: 'manual',
    ...prefill,
    date: prefill.date && prefill.date < today ? prefill.date : today,
  };
}

/** Removes the book of `prefill` if it is not among `books`. */
export function dropDeletedBook(prefill: RecordPrefill, books: readonly Book[]): RecordPrefill {
  return findById(books, prefill.bookId) ? prefill : { ...prefill, ...NO_BOOK };
}

export function toRecordFormInput(draft: RecordDraft): RecordFormInput {
  return {
    subjectId: draft.subjectId,
    date: draft.date,
    startTime: draft.startAt && getTime(draft.startAt),
    minutes: toNumberInput(draft.minutes),
    note: draft.note,
    planId: draft.planId,
    bookId: draft.bookId,
    amount: { mode: 'count', text: toNumberInput(sumAmounts(draft.progressEntries) || null) },
  };
}

function getBookFields(
  draft: RecordDraft,
  values: RecordFormValues,
  data: BookData,
): RecordPrefill {
  const target = findAmountTarget(draft, values, data);
  if (!target) {
    // A stored record keeps its reference to a book that was lost to corrupted storage.
    return values.bookId === draft.bookId ? {} : NO_BOOK;
  }
  const { book, pass } = target.progress;
  return {
    bookId: book.id,
    bookPassId: pass.id,
    progressEntries: toAmountEntries(parseAmountInput(values.amount, target)),
  };
}

/** Keeps `draft.startAt` unless its date or time was edited, so a new `dayStartHour` never moves it. */
export function applyRecordForm(
  draft: RecordDraft,
  values: RecordFormValues,
  data: AppData,
): StudyRecord {
  const { subjectId, date, startTime, minutes, note, planId } = values;
  const isStartUnchanged = date === draft.date && startTime === toRecordFormInput(draft).startTime;
  const startAt = isStartUnchanged
    ? draft.startAt
    : startTime && toLocalDateTime(date, startTime, data.settings.dayStartHour);
  const bookFields = getBookFields(draft, values, data);
  return { ...draft, ...bookFields, subjectId, date, startAt, minutes, note, planId };
}
