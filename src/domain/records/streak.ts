import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import type { DateRange } from '../dates/dateRange';
import { toEpochDay, type LocalDate } from '../dates/localDate';
import { getPlausibleRange } from './recordSelection';
import type { StudyRecord } from './studyRecord';

interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

/** Consecutive epoch days; both ends are inclusive. */
interface DayInterval {
  startDay: number;
  endDay: number;
}

/** Joins adjacent elements of `intervals`, which must be disjoint and in ascending order. */
function mergeIntervals(intervals: readonly DayInterval[]): DayInterval[] {
  const merged: DayInterval[] = [];
  for (const { startDay, endDay } of intervals) {
    const previous = merged.at(-1);
    if (previous?.endDay === startDay - 1) {
      previous.endDay = endDay;
    } else {
      merged.push({ startDay, endDay });
    }
  }
  return merged;
}

const listMonthIntervals = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
  const epochDays = [...new Set(monthRecords.map(record => record.date))].sort().map(toEpochDay);
  return mergeIntervals(epochDays.map(epochDay => ({ startDay: epochDay, endDay: epochDay })));
});

/** Returns the runs of consecutive dates with a record, cut to `range`, oldest first. */
function listIntervals(records: MonthlyLists<StudyRecord>, range: DateRange): DayInterval[] {
  const [firstDay, lastDay] = [toEpochDay(range.startDate), toEpochDay(range.endDate)];
  return mergeIntervals(getMonthLists(records, range).flatMap(listMonthIntervals))
    .map(({ startDay, endDay }) => ({
      startDay: Math.max(startDay, firstDay),
      endDay: Math.min(endDay, lastDay),
    }))
    .filter(({ startDay, endDay }) => startDay <= endDay);
}

/**
 * Counts consecutive dates with a record, from `startDate` to `endDate`. The current streak ends on
 * `endDate`, or on the previous date if `endDate` has no record.
 */
export function calculateStreaks(
  records: MonthlyLists<StudyRecord>,
  endDate: LocalDate,
  startDate = getPlausibleRange(endDate).startDate,
): Streaks {
  const intervals = listIntervals(records, { startDate, endDate });
  const lastInterval = intervals.at(-1);
  const countDays = ({ startDay, endDay }: DayInterval) => endDay - startDay + 1;

  return {
    currentDayCount:
      lastInterval && lastInterval.endDay >= toEpochDay(endDate) - 1 ? countDays(lastInterval) : 0,
    longestDayCount: Math.max(0, ...intervals.map(countDays)),
  };
}
