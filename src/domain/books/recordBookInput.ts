// The `book` field of the record form.
import { z } from 'zod';
import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import { listItemsOnDate, removeItem } from '../collections/monthlyLists';
import { toNumberInput } from '../input/numberInput';
import type { RecordDraft } from '../records/newRecord';
import { studyRecordSchema, type StudyRecord } from '../records/studyRecord';
import {
  amountInputSchema,
  isAmountEmpty,
  parseAmountInput,
  type AmountErrorFormatter,
  type AmountTarget,
} from './amountInput';
import { getPassOnDate, NO_BOOK, type Book } from './book';
import { calculateBookProgress, listSelectableBooks } from './bookProgress';
import { sumAmounts, toAmountEntries } from './progressEntry';

export const recordBookInputSchema = z.object({
  bookId: studyRecordSchema.shape.bookId,
  amount: amountInputSchema,
});

export type RecordBookInput = z.infer<typeof recordBookInputSchema>;

/** `subjectId`, `date` and `startAt` are the form's current values. */
export interface RecordBookContext extends Pick<StudyRecord, 'subjectId' | 'date' | 'startAt'> {
  draft: RecordDraft;
  data: AppData;
}

export function toRecordBookInput({
  draft,
}: Pick<RecordBookContext, 'draft' | 'data'>): RecordBookInput {
  return {
    bookId: draft.bookId,
    amount: { mode: 'count', text: toNumberInput(sumAmounts(draft.progressEntries) || null) },
  };
}

/** The draft's own book stays selectable in any state, unless the subject changes to another than the book's. */
export function listRecordBooks({ draft, data, subjectId }: RecordBookContext): Book[] {
  return listSelectableBooks(data.books, data.records, subjectId, draft.bookId).filter(
    book => book.subjectId === subjectId || subjectId === draft.subjectId,
  );
}

/** Returns the pass that the amount counts toward, without the units of the draft itself. */
export function findAmountTarget(
  { bookId }: RecordBookInput,
  context: RecordBookContext,
): AmountTarget | undefined {
  const {
    draft,
    data: { records },
    date,
  } = context;
  const book = findById(listRecordBooks(context), bookId);
  if (!book) {
    return undefined;
  }
  const storedRecord = findById(listItemsOnDate(records, draft.date), draft.id);
  const otherRecords = storedRecord ? removeItem(records, storedRecord) : records;
  const pass = findById(book.passes, draft.bookPassId) ?? getPassOnDate(book, date);
  return { progress: calculateBookProgress(book, otherRecords, pass), date };
}

/** Reports each error of `input` with its path inside the field. */
export function validateRecordBookInput(
  input: RecordBookInput,
  context: RecordBookContext & { formatAmountError: AmountErrorFormatter },
  reportError: (path: PropertyKey[], message: string) => void,
): void {
  const { amount } = input;
  const target = findAmountTarget(input, context);
  if (target && !isAmountEmpty(amount) && parseAmountInput(amount, target) === null) {
    reportError(['amount'], context.formatAmountError(amount.mode, target));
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
    return isBookMissing ? {} : NO_BOOK;
  }
  const { book, pass } = target.progress;
  return {
    bookId: book.id,
    bookPassId: pass.id,
    progressEntries: toAmountEntries(parseAmountInput(input.amount, target)),
  };
}
