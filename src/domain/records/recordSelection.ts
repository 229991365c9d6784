import { groupBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import type { DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import type { StudyRecord } from './studyRecord';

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
 * Returns the smallest range that contains `today` and every record. A record can be dated after
 * `today` following a change of time zone or of the day start.
 */
export function getHistoryRange(records: MonthlyLists<StudyRecord>, today: LocalDate): DateRange {
  const monthLists = getMonthLists(records);
  const outerRecords = [...monthLists.slice(0, 1), ...monthLists.slice(-1)].flat();
  return {
    startDate: outerRecords.reduce((min, { date }) => getEarlierDate(min, date), today),
    endDate: outerRecords.reduce((max, { date }) => getLaterDate(max, date), today),
  };
}
