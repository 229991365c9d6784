import { groupBy, sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import {
  countDaysInRange,
  countWeekdaysInRange,
  getTrailingRange,
  intersectRanges,
  type DateRange,
} from '../dates/dateRange';
import { getWeekday, listWeekdays, type Weekday } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import { listStudyDays } from '../records/studyTotals';
import type { Period } from './period';

const MIN_WEEK_COUNT = 4;

/**
 * Returns the dates of `period` that are in `historyRange`. A single week has nothing to average,
 * so it is extended by the weeks before it.
 */
export function getAveragingRange({ kind, range }: Period, historyRange: DateRange): DateRange {
  return intersectRanges(
    kind === 'week' ? getTrailingRange(range.endDate, MIN_WEEK_COUNT * DAYS_PER_WEEK) : range,
    historyRange,
  );
}

/** Returns the mean minutes of each weekday in `range`. A date with no record counts as 0. */
export function calculateWeekdayAverages(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): Map<Weekday, number> {
  const daysByWeekday = groupBy(listStudyDays(records, range), day => getWeekday(day.date));
  const weekdays = listWeekdays(getWeekday(range.startDate)).slice(0, countDaysInRange(range));
  return new Map(
    weekdays.map(weekday => {
      const totalMinutes = sumBy(daysByWeekday.get(weekday) ?? [], day => day.totalMinutes);
      return [weekday, totalMinutes / countWeekdaysInRange(range, [weekday])];
    }),
  );
}
