import type { MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import { addDays, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { getCurrentPass, type Book } from './book';
import {
  getInitialState,
  listPassDays,
  type PassDay,
  type PassState,
  type ReplayedRecord,
} from './passReplay';
import { getLatestRule } from './quotaRules';

export const BOOK_STATUSES = ['inProgress', 'paused', 'finished'] as const;

export type BookStatus = (typeof BOOK_STATUSES)[number];

/** One pass of a book, with the figures that its records determine. */
export interface BookProgress extends PassState {
  book: Book;
  /** Starts at 1. */
  passNumber: number;
  /** The dates that have a record, oldest first. */
  days: readonly PassDay[];
  /** The date on which the last unit was covered, or on which the pass was marked as finished. */
  finishedAt: LocalDate | null;
}

export function calculateBookProgress(
  book: Book,
  records: MonthlyLists<StudyRecord>,
  pass = getCurrentPass(book),
): BookProgress {
  const days = listPassDays(pass, records);
  const state = days.at(-1)?.state ?? getInitialState(pass);
  const { fullCoverageDate } = state;
  return {
    ...state,
    book,
    passNumber: book.passes.indexOf(pass) + 1,
    days,
    finishedAt: fullCoverageDate
      ? getEarlierDate(fullCoverageDate, pass.earlyFinishDate)
      : pass.earlyFinishDate,
  };
}

/** Returns the progress of every pass of `books`, in the order of `books` and of their passes. */
export function listPassProgress(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
): BookProgress[] {
  return books.flatMap(book => book.passes.map(pass => calculateBookProgress(book, records, pass)));
}

export function isCurrentPass({ book, pass }: BookProgress): boolean {
  return pass === getCurrentPass(book);
}

/** Returns the progress of the current pass of each of `books`. */
export function listBookProgress(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
): BookProgress[] {
  return listPassProgress(books, records).filter(isCurrentPass);
}

/** Returns the unfinished books of `subjectId`, plus the book `selectedId` whatever its state. */
export function listSelectableBooks(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
  subjectId: string | null,
  selectedId?: string | null,
): Book[] {
  return listBookProgress(books, records)
    .filter(
      ({ book, finishedAt }) =>
        book.id === selectedId || (book.subjectId === subjectId && finishedAt === null),
    )
    .map(({ book }) => book);
}

/** Returns the last of `days` that is not after `date`, by binary search. */
function findLatestDay(days: readonly PassDay[], date: LocalDate): PassDay | undefined {
  let [startIndex, endIndex] = [0, days.length];
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const middleDay = days[middleIndex];
    if (middleDay && middleDay.date <= date) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return days[startIndex - 1];
}

export function findPassDay({ days }: BookProgress, date: LocalDate): PassDay | undefined {
  const day = findLatestDay(days, date);
  return day?.date === date ? day : undefined;
}

export function findReplayedRecord(
  progress: BookProgress,
  { id, date }: Pick<StudyRecord, 'id' | 'date'>,
): ReplayedRecord | undefined {
  return findPassDay(progress, date)?.records.find(({ record }) => record.id === id);
}

/** Returns the last `maxCount` records, newest first. */
export function listLatestRecords({ days }: BookProgress, maxCount: number): ReplayedRecord[] {
  // Every day has at least one record.
  return days
    .slice(-maxCount)
    .flatMap(day => day.records)
    .slice(-maxCount)
    .reverse();
}

/** Returns the state of the pass at the end of `date`. */
export function getStateAfter({ pass, days }: BookProgress, date: LocalDate): PassState {
  return findLatestDay(days, date)?.state ?? getInitialState(pass);
}

/** Returns the state of the pass at the start of `date`. */
export function getStateBefore(progress: BookProgress, date: LocalDate): PassState {
  return getStateAfter(progress, addDays(date, -1));
}

/** Returns `quotaStart`, or the date of the first record if that is earlier. */
export function getFirstStudyDate({ pass, days }: BookProgress): LocalDate {
  return getEarlierDate(pass.quotaStart, days[0]?.date);
}

/**
 * Returns the last date of the pass, or null while it is open. An earlier pass that a corrected
 * record left unfinished ends where the next pass starts.
 */
export function getPassEndDate({ book, passNumber, finishedAt }: BookProgress): LocalDate | null {
  const nextPass = book.passes[passNumber];
  return finishedAt ?? (nextPass ? addDays(nextPass.startDate, -1) : null);
}

/** True until the end of the date on which the pass is finished. */
export function isOpenOnDate({ finishedAt }: BookProgress, date: LocalDate): boolean {
  return finishedAt === null || finishedAt >= date;
}

export function getBookStatus({ pass, finishedAt }: BookProgress): BookStatus {
  if (finishedAt) {
    return 'finished';
  }
  return getLatestRule(pass).paused ? 'paused' : 'inProgress';
}

export function isInProgress(progress: BookProgress): boolean {
  return isCurrentPass(progress) && getBookStatus(progress) === 'inProgress';
}

/** Rounds down, so that only a finished pass reads 100. */
export function getPercentDone({ pass, unitsDone }: BookProgress): number {
  return Math.floor((unitsDone * 100) / pass.totalUnits);
}
