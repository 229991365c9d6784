import { getMonthLists, memoizeByMonth, type MonthlyLists } from '../collections/monthlyLists';
import { toEpochDay, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from './studyRecord';

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

const listMonthEpochDays = memoizeByMonth((monthRecords: readonly StudyRecord[]) =>
  Array.from(new Set(monthRecords.map(record => record.date)), toEpochDay).sort(
    (first, second) => first - second,
  ),
);

/**
 * Counts consecutive dates with a record, up to `today`. The current streak ends on `today`, or on
 * the previous date if `today` has no record.
 */
export function calculateStreaks(records: MonthlyLists<StudyRecord>, today: LocalDate): Streaks {
  const todayEpochDay = toEpochDay(today);
  const epochDays = getMonthLists(records)
    .flatMap(listMonthEpochDays)
    .filter(epochDay => epochDay <= todayEpochDay);

  let dayCount = 0;
  let longestDayCount = 0;
  let previousEpochDay = -Infinity;
  for (const epochDay of epochDays) {
    dayCount = epochDay === previousEpochDay + 1 ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    previousEpochDay = epochDay;
  }
  return { currentDayCount: previousEpochDay >= todayEpochDay - 1 ? dayCount : 0, longestDayCount };
}
