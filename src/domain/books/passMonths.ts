import { groupBy, sumBy } from '../collections/aggregate';
import { getMonthLists, memoizeByMonth, type MonthlyLists } from '../collections/monthlyLists';
import { getWeekday, type LocalDate, type Weekday } from '../dates/localDate';
import { sortRecordsByStart, sumRecordMinutes, type StudyRecord } from '../records/studyRecord';

/** The records of one pass on one date. */
export interface PassDay {
  date: LocalDate;
  weekday: Weekday;
  units: number;
  records: readonly StudyRecord[];
}

/** The records of one pass in one month. */
export interface PassMonth {
  passId: string | null;
  units: number;
  minutes: number;
  /** The dates that have a record, oldest first. */
  days: readonly PassDay[];
}

function sumRecordUnits(records: readonly StudyRecord[]): number {
  return sumBy(records, record => record.unitsDone ?? 0);
}

function listPassDays(passRecords: readonly StudyRecord[]): PassDay[] {
  return Array.from(
    groupBy(passRecords, record => record.date),
    ([date, dayRecords]) => ({
      date,
      weekday: getWeekday(date),
      units: sumRecordUnits(dayRecords),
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
      units: sumRecordUnits(passRecords),
      minutes: sumRecordMinutes(passRecords),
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
