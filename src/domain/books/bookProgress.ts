import { sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import type { DateRange } from '../dates/dateRange';
import { addDays, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { getCurrentPass, type Book, type BookPass } from './book';
import { groupMonthsByPassId, type PassMonth } from './passMonths';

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
  const loggedUnits = sumBy(months, ({ units, days }) => {
    const lastDay = days[days.length - 1];
    return lastDay && lastDay.date <= date
      ? units
      : sumBy(days, day => (day.date <= date ? day.units : 0));
  });
  return Math.min(pass.totalUnits, pass.initialUnits + loggedUnits);
}

/** Returns the increase of `unitsDone` during `range`. */
export function countUnitsInRange(progress: BookProgress, range: DateRange): number {
  return (
    countUnitsThrough(progress, range.endDate) -
    countUnitsThrough(progress, addDays(range.startDate, -1))
  );
}

/** Rounds down, so that only a finished pass reads 100. */
export function getPercentDone({ pass, unitsDone }: BookProgress): number {
  return Math.floor((unitsDone * 100) / pass.totalUnits);
}
