import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { toEpochDay, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from './studyRecord';

export interface Streaks {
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

/**
 * Counts consecutive dates with a record, up to `today`. The current streak ends on `today`, or on
 * the previous date if `today` has no record.
 */
export function calculateStreaks(records: MonthlyLists<StudyRecord>, today: LocalDate): Streaks {
  const todayEpochDay = toEpochDay(today);
  const intervals = mergeIntervals(getMonthLists(records).flatMap(listMonthIntervals));
  const currentInterval = intervals.find(
    ({ startDay, endDay }) => startDay <= todayEpochDay && endDay >= todayEpochDay - 1,
  );
  const countDays = ({ startDay, endDay }: DayInterval) =>
    Math.min(endDay, todayEpochDay) - startDay + 1;

  return {
    currentDayCount: currentInterval ? countDays(currentInterval) : 0,
    longestDayCount: Math.max(0, ...intervals.map(countDays)),
  };
}
