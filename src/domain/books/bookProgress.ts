import { sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import { addDays, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { getCurrentPass, type Book, type BookPass } from './book';
import { groupMonthsByPassId, sumThroughDate, type PassMonth } from './passMonths';
import { getLatestRule } from './quotaRules';

export const BOOK_STATUSES = ['inProgress', 'paused', 'finished'] as const;

export type BookStatus = (typeof BOOK_STATUSES)[number];

/** One pass of a book, with the figures that its records determine. */
export interface BookProgress {
  book: Book;
  pass: BookPass;
  /** Starts at 1. */
  passNumber: number;
  months: readonly PassMonth[];
  /** Includes `pass.initialUnits`, and is capped at `pass.totalUnits`. */
  unitsDone: number;
  /** The date on which `unitsDone` reached `pass.totalUnits`. */
  finishedAt: LocalDate | null;
}

function findFinishDate(pass: BookPass, months: readonly PassMonth[]): LocalDate | null {
  let remainingUnits = pass.totalUnits - pass.initialUnits;
  if (remainingUnits <= 0) {
    return pass.quotaStart;
  }
  for (const month of months) {
    if (month.units < remainingUnits) {
      remainingUnits -= month.units;
      continue;
    }
    for (const day of month.days) {
      remainingUnits -= day.units;
      if (remainingUnits <= 0) {
        return day.date;
      }
    }
  }
  return null;
}

function buildProgress(
  book: Book,
  pass: BookPass,
  months: readonly PassMonth[] = [],
): BookProgress {
  return {
    book,
    pass,
    passNumber: book.passes.indexOf(pass) + 1,
    months,
    unitsDone: Math.min(pass.totalUnits, pass.initialUnits + sumBy(months, month => month.units)),
    finishedAt: findFinishDate(pass, months),
  };
}

export function calculateBookProgress(
  book: Book,
  records: MonthlyLists<StudyRecord>,
  pass = getCurrentPass(book),
): BookProgress {
  return buildProgress(book, pass, groupMonthsByPassId(records).get(pass.id));
}

/** Returns the progress of every pass of `books`, in the order of `books` and of their passes. */
export function listPassProgress(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
): BookProgress[] {
  const monthsByPassId = groupMonthsByPassId(records);
  return books.flatMap(book =>
    book.passes.map(pass => buildProgress(book, pass, monthsByPassId.get(pass.id))),
  );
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

/** Returns `unitsDone` as it was at the end of `date`. */
export function countUnitsThrough({ pass, months }: BookProgress, date: LocalDate): number {
  return Math.min(pass.totalUnits, pass.initialUnits + sumThroughDate(months, 'units', date));
}

/** Returns `unitsDone` as it was at the start of `date`. */
export function countUnitsBefore(progress: BookProgress, date: LocalDate): number {
  return countUnitsThrough(progress, addDays(date, -1));
}

/** Returns `quotaStart`, or the date of the first record if that is earlier. */
export function getPassStartDate({ pass, months }: BookProgress): LocalDate {
  return getEarlierDate(pass.quotaStart, months[0]?.days[0]?.date);
}

/**
 * Returns the last date of the pass, or null while it is open. An earlier pass that a corrected
 * record left unfinished ends where the next pass starts.
 */
export function getPassEndDate({ book, passNumber, finishedAt }: BookProgress): LocalDate | null {
  const nextPass = book.passes[passNumber];
  return finishedAt ?? (nextPass ? addDays(nextPass.quotaStart, -1) : null);
}

export function getBookStatus({ pass, finishedAt }: BookProgress): BookStatus {
  if (finishedAt) {
    return 'finished';
  }
  return getLatestRule(pass).paused ? 'paused' : 'inProgress';
}

/** Rounds down, so that only a finished pass reads 100. */
export function getPercentDone({ pass, unitsDone }: BookProgress): number {
  return Math.floor((unitsDone * 100) / pass.totalUnits);
}
