import { groupBy, sumBy } from '../collections/aggregate';
import { getMonthLists, memoizeByMonth, type MonthlyLists } from '../collections/monthlyLists';
import { getMonth, getWeekday, type LocalDate, type Weekday } from '../dates/localDate';
import { sortRecordsByStart, sumRecordMinutes, type StudyRecord } from '../records/studyRecord';

export interface BookTotals {
  units: number;
  minutes: number;
}

/** The records of one pass on one date. */
export interface PassDay extends BookTotals {
  date: LocalDate;
  weekday: Weekday;
  records: readonly StudyRecord[];
}

/** The records of one pass in one month. */
export interface PassMonth extends BookTotals {
  passId: string | null;
  /** The dates that have a record, oldest first. */
  days: readonly PassDay[];
}

function calculateTotals(records: readonly StudyRecord[]): BookTotals {
  return {
    units: sumBy(records, record => record.unitsDone ?? 0),
    minutes: sumRecordMinutes(records),
  };
}

function listPassDays(passRecords: readonly StudyRecord[]): PassDay[] {
  return Array.from(
    groupBy(passRecords, record => record.date),
    ([date, dayRecords]) => ({
      date,
      weekday: getWeekday(date),
      ...calculateTotals(dayRecords),
      records: sortRecordsByStart(dayRecords),
    }),
  ).sort((first, second) => (first.date < second.date ? -1 : 1));
}

const listPassMonths = memoizeByMonth((monthRecords: readonly StudyRecord[]): PassMonth[] => {
  const bookRecords = monthRecords.filter(record => record.bookPassId !== null);
  return Array.from(
    groupBy(bookRecords, record => record.bookPassId),
    ([passId, passRecords]) => ({
      passId,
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
  return sumBy(months, month => {
    const lastDay = month.days.at(-1);
    return lastDay && lastDay.date <= date
      ? month[field]
      : sumBy(month.days, day => (day.date <= date ? day[field] : 0));
  });
}

export function findPassDay(months: readonly PassMonth[], date: LocalDate): PassDay | undefined {
  const month = getMonth(date);
  return months
    .find(({ days }) => days[0]?.date.startsWith(month))
    ?.days.find(day => day.date === date);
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
