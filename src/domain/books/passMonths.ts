import { groupBy, sumBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { isInRange, type DateRange } from '../dates/dateRange';
import { getMonth, type LocalDate, type LocalMonth } from '../dates/localDate';
import { sortRecordsByStart, sumRecordMinutes, type StudyRecord } from '../records/studyRecord';
import { sumAmounts } from './progressEntry';

export interface BookTotals {
  units: number;
  minutes: number;
}

/** The records of one pass on one date. */
export interface PassDay extends BookTotals {
  date: LocalDate;
  records: readonly StudyRecord[];
}

/** The records of one pass in one month. */
export interface PassMonth extends BookTotals {
  passId: string | null;
  month: LocalMonth;
  /** The dates that have a record, oldest first. */
  days: readonly PassDay[];
}

function calculateTotals(records: readonly StudyRecord[]): BookTotals {
  return {
    units: sumBy(records, record => sumAmounts(record.progressEntries)),
    minutes: sumRecordMinutes(records),
  };
}

function listPassDays(passRecords: readonly StudyRecord[]): PassDay[] {
  return Array.from(
    groupBy(passRecords, record => record.date),
    ([date, dayRecords]) => ({
      date,
      ...calculateTotals(dayRecords),
      records: sortRecordsByStart(dayRecords),
    }),
  ).sort(compareByDate);
}

const listPassMonths = memoizeByIdentity((monthRecords: readonly StudyRecord[]): PassMonth[] => {
  const month = getMonth(monthRecords[0]?.date ?? '');
  const bookRecords = monthRecords.filter(record => record.bookPassId !== null);
  return Array.from(
    groupBy(bookRecords, record => record.bookPassId),
    ([passId, passRecords]) => ({
      passId,
      month,
      ...calculateTotals(passRecords),
      days: listPassDays(passRecords),
    }),
  );
});

/** Returns the months of each pass that has a record, oldest first. */
export function groupMonthsByPassId(
  records: MonthlyLists<StudyRecord>,
): ReadonlyMap<string | null, readonly PassMonth[]> {
  return groupBy(getMonthLists(records).flatMap(listPassMonths), month => month.passId);
}

/** Sums `field` over the dates up to and including `date`. */
export function sumThroughDate(
  months: readonly PassMonth[],
  field: keyof BookTotals,
  date: LocalDate,
): number {
  const lastMonth = getMonth(date);
  let sum = 0;
  for (const passMonth of months) {
    if (passMonth.month > lastMonth) {
      break;
    }
    sum +=
      passMonth.month < lastMonth
        ? passMonth[field]
        : sumBy(passMonth.days, day => (day.date <= date ? day[field] : 0));
  }
  return sum;
}

export function listDaysInRange(months: readonly PassMonth[], range: DateRange): PassDay[] {
  const [firstMonth, lastMonth] = [getMonth(range.startDate), getMonth(range.endDate)];
  return months
    .filter(({ month }) => month >= firstMonth && month <= lastMonth)
    .flatMap(({ days }) => days.filter(day => isInRange(day.date, range)));
}

export function findPassDay(months: readonly PassMonth[], date: LocalDate): PassDay | undefined {
  return listDaysInRange(months, { startDate: date, endDate: date })[0];
}

/** Returns the last `maxCount` records, newest first. */
export function listLatestRecords(months: readonly PassMonth[], maxCount: number): StudyRecord[] {
  // Every month has at least one record.
  return months
    .slice(-maxCount)
    .flatMap(month => month.days.flatMap(day => day.records))
    .slice(-maxCount)
    .reverse();
}
