// The `book` field of the record form.
import { z } from 'zod';
import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import { listItemsOnDate, upsertItem } from '../collections/monthlyLists';
import type { RecordDraft } from '../records/newRecord';
import { studyRecordSchema, type StudyRecord } from '../records/studyRecord';
import { findAmountError } from './amountError';
import {
  amountInputSchema,
  createBlankInput,
  getLastEntryKind,
  parseAmountInput,
  toEntryInput,
  type AmountErrorFormatter,
  type AmountInput,
} from './amountInput';
import { createAmountTarget, type AmountTarget } from './amountTarget';
import { getPassOnDate, NO_BOOK, type Book } from './book';
import { calculateBookProgress, isOpenOnDate } from './bookProgress';

/** `passId` and `amount` are null until the student edits them, and follow the other fields meanwhile. */
export const recordBookInputSchema = z.object({
  bookId: studyRecordSchema.shape.bookId,
  passId: studyRecordSchema.shape.bookPassId,
  amount: amountInputSchema.nullable(),
});

type RecordBookInput = z.infer<typeof recordBookInputSchema>;

/** `subjectId`, `date` and `startAt` are the form's current values. */
export interface RecordBookContext extends Pick<StudyRecord, 'subjectId' | 'date' | 'startAt'> {
  draft: RecordDraft;
  data: AppData;
}

export function toRecordBookInput(draft: RecordDraft): RecordBookInput {
  return { bookId: draft.bookId, passId: null, amount: null };
}

/**
 * Returns the subject's books that were not yet finished on `date`. The draft's own book stays
 * selectable in any state, unless the subject changes to another than the book's.
 */
export function listRecordBooks({ draft, data, subjectId, date }: RecordBookContext): Book[] {
  return data.books.filter(book =>
    book.id === draft.bookId
      ? subjectId === book.subjectId || subjectId === draft.subjectId
      : subjectId === book.subjectId &&
        isOpenOnDate(calculateBookProgress(book, data.records), date),
  );
}

function findStoredRecord({ draft, data }: RecordBookContext): StudyRecord | undefined {
  return findById(listItemsOnDate(data.records, draft.date), draft.id);
}

/** A stored record keeps its pass. A new one moves to the pass of its date when that is edited. */
export function findAmountTarget(
  { bookId, passId }: Pick<RecordBookInput, 'bookId' | 'passId'>,
  context: RecordBookContext,
): AmountTarget | undefined {
  const { draft, data, date, startAt } = context;
  const book = bookId === null ? undefined : findById(listRecordBooks(context), bookId);
  if (!book) {
    return undefined;
  }
  const isStored = findStoredRecord(context) !== undefined;
  const keepsPass = isStored || date === draft.date;
  const pass =
    findById(book.passes, passId) ??
    findById(book.passes, keepsPass ? draft.bookPassId : null) ??
    getPassOnDate(book, date);
  const record = { ...draft, date, startAt, minutes: draft.minutes ?? 0, progressEntries: [] };
  const storedEntries = pass.id === draft.bookPassId ? draft.progressEntries : [];
  const records = isStored ? upsertItem(data.records, record) : data.records;
  return { ...createAmountTarget(records, book, pass, record), storedEntries };
}

/** Returns what the amount field shows until it is edited. */
export function getDraftAmount(
  { progressEntries }: RecordDraft,
  target: AmountTarget,
): AmountInput {
  return progressEntries.length > 0
    ? progressEntries.map(toEntryInput)
    : [createBlankInput(getLastEntryKind(target), target)];
}

function getEntries({ amount }: RecordBookInput, draft: RecordDraft, target: AmountTarget) {
  return amount ? parseAmountInput(amount, target) : draft.progressEntries;
}

/** Reports each error of `input` with its path inside the field. */
export function validateRecordBookInput(
  input: RecordBookInput,
  context: RecordBookContext & { formatAmountError: AmountErrorFormatter },
  reportError: (path: PropertyKey[], message: string) => void,
): void {
  const target = findAmountTarget(input, context);
  if (!target) {
    return;
  }
  const error = findAmountError(getEntries(input, context.draft, target), target);
  if (error) {
    reportError(['amount'], context.formatAmountError(error, target));
  }
}

export function toRecordBookFields(
  input: RecordBookInput,
  context: RecordBookContext,
): Partial<StudyRecord> {
  const target = findAmountTarget(input, context);
  if (!target) {
    // A stored record keeps its reference to a book that is missing because of corrupted storage.
    const isBookMissing = input.bookId !== null && !findById(context.data.books, input.bookId);
    return isBookMissing && findStoredRecord(context)?.bookId === input.bookId ? {} : NO_BOOK;
  }
  const { bookId, bookPassId } = target.record;
  return { bookId, bookPassId, progressEntries: getEntries(input, context.draft, target) };
}
