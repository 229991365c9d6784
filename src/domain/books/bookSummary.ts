import { groupBy, sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import type { DateRange } from '../dates/dateRange';
import { addDays, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import type { Book } from './book';
import {
  getStateAfter,
  isInProgress,
  isOpenOnDate,
  listPassProgress,
  type BookProgress,
} from './bookProgress';
import { countIncompleteDays, findQuotaDay, type QuotaDay } from './quotaDays';

/** The quota of one pass on one date. */
export interface BookQuota {
  progress: BookProgress;
  /** Absent if the date requires nothing. */
  quotaDay: QuotaDay | undefined;
  /** Present for today's quotas. */
  incompleteDayCount?: number;
}

export function getTodayQuota(progress: BookProgress, today: LocalDate): BookQuota {
  return {
    progress,
    quotaDay: findQuotaDay(progress, today, today),
    incompleteDayCount: countIncompleteDays(progress, today),
  };
}

/** Returns the books with a quota due on `today`, then the other books in progress that have an incomplete day. */
export function listTodayQuotas(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
): BookQuota[] {
  const quotas = listPassProgress(books, records)
    .filter(progress => isOpenOnDate(progress, today))
    .map(progress => getTodayQuota(progress, today));
  return [
    ...quotas.filter(({ quotaDay }) => quotaDay),
    ...quotas.filter(
      ({ progress, quotaDay, incompleteDayCount }) =>
        !quotaDay && incompleteDayCount !== 0 && isInProgress(progress),
    ),
  ];
}

/** Returns the quota on `date` of every pass that has one, including finished passes. */
export function listQuotasOnDate(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
  date: LocalDate,
  today: LocalDate,
): BookQuota[] {
  return listPassProgress(books, records)
    .filter(progress => isOpenOnDate(progress, date))
    .flatMap(progress => {
      const quotaDay = findQuotaDay(progress, date, today);
      return quotaDay ? { progress, quotaDay } : [];
    });
}

/** Returns the books that were studied in `range`, most minutes first. `units` counts the newly covered ones. */
export function listBookTotals(
  books: readonly Book[],
  records: MonthlyLists<StudyRecord>,
  { startDate, endDate }: DateRange,
): { book: Book; units: number; minutes: number }[] {
  const previousDate = addDays(startDate, -1);
  const sumIncrease = (passes: readonly BookProgress[], field: 'unitsDone' | 'minutes') =>
    sumBy(
      passes,
      progress =>
        getStateAfter(progress, endDate)[field] - getStateAfter(progress, previousDate)[field],
    );

  return Array.from(
    groupBy(listPassProgress(books, records), progress => progress.book),
    ([book, passes]) => ({
      book,
      units: sumIncrease(passes, 'unitsDone'),
      minutes: sumIncrease(passes, 'minutes'),
    }),
  )
    .filter(totals => totals.minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
}
