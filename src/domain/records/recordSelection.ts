import { groupBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, listItemsInRange, type MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import type { DateRange } from '../dates/dateRange';
import { addDays, getYear, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from './studyRecord';

const MAX_HISTORY_YEAR_COUNT = 30;

const groupMonthBySubject = memoizeByIdentity((monthRecords: readonly StudyRecord[]) =>
  groupBy(monthRecords, record => record.subjectId),
);

/**
 * Returns the records of `subjectId`, or all `records` if it is null. The month arrays keep their
 * identity between calls, so that memoised summaries apply to them too.
 */
export function selectSubjectRecords(
  records: MonthlyLists<StudyRecord>,
  subjectId: string | null,
): MonthlyLists<StudyRecord> {
  if (subjectId === null) {
    return records;
  }
  return Object.fromEntries(
    Object.entries(records).map(([month, monthRecords]) => [
      month,
      groupMonthBySubject(monthRecords).get(subjectId) ?? [],
    ]),
  );
}

/**
 * Returns the dates that Analysis can cover. A record outside them comes from a wrong clock or, if
 * it is dated after `today`, from a change of time zone or of the day start.
 */
export function getPlausibleRange(today: LocalDate): DateRange {
  return { startDate: `${Number(getYear(today)) - MAX_HISTORY_YEAR_COUNT}-01-01`, endDate: today };
}

/** Returns the range from the first plausible record, if there is one, to `today`. */
export function getHistoryRange(records: MonthlyLists<StudyRecord>, today: LocalDate): DateRange {
  const [firstMonthRecords = []] = getMonthLists(records, getPlausibleRange(today));
  return {
    startDate: firstMonthRecords.reduce((min, { date }) => getEarlierDate(min, date), today),
    endDate: today,
  };
}

/** Returns the date of each record outside `getPlausibleRange`, in ascending order. */
export function listImplausibleDates(
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
): LocalDate[] {
  const { startDate } = getPlausibleRange(today);
  return [
    { startDate: '0000-01-01', endDate: addDays(startDate, -1) },
    { startDate: addDays(today, 1), endDate: '9999-12-31' },
  ]
    .flatMap(range => listItemsInRange(records, range))
    .map(record => record.date)
    .sort();
}
