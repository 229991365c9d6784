import { addToTotal } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { selectItemsInRange } from '../collections/selectItemsInRange';
import type { DateRange } from '../dates/dateRange';
import { getHour, getMinute, getTime } from '../dates/localTime';
import { MINUTES_PER_HOUR, HOURS_PER_DAY } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';

interface TimeOfDayTotals {
  /** Keyed by wall-clock hour, 0 to 23. Hours with no time are absent. */
  minutesByHour: Map<number, number>;
  /** The number of records that are left out because they have no `startAt`. */
  untimedRecordCount: number;
}

function distributeOverHours(records: readonly StudyRecord[]): TimeOfDayTotals {
  const totals: TimeOfDayTotals = { minutesByHour: new Map(), untimedRecordCount: 0 };
  for (const { startAt, minutes } of records) {
    if (startAt === null) {
      totals.untimedRecordCount += 1;
      continue;
    }
    const startTime = getTime(startAt);
    const startHour = getHour(startTime);
    const startMinute = startHour * MINUTES_PER_HOUR + getMinute(startTime);
    const endMinute = startMinute + minutes;
    for (let hour = startHour; hour * MINUTES_PER_HOUR < endMinute; hour++) {
      const overlapMinutes =
        Math.min(endMinute, (hour + 1) * MINUTES_PER_HOUR) -
        Math.max(startMinute, hour * MINUTES_PER_HOUR);
      addToTotal(totals.minutesByHour, hour % HOURS_PER_DAY, overlapMinutes);
    }
  }
  return totals;
}

const distributeMonth = memoizeByIdentity(distributeOverHours);

/** Distributes each record in `range` over the hours that it covers, wrapping at midnight. */
export function calculateTimeOfDay(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): TimeOfDayTotals {
  const totals = distributeOverHours([]);
  for (const month of getMonthLists(selectItemsInRange(records, range)).map(distributeMonth)) {
    totals.untimedRecordCount += month.untimedRecordCount;
    month.minutesByHour.forEach((minutes, hour) => addToTotal(totals.minutesByHour, hour, minutes));
  }
  return totals;
}

/** Returns the 24 wall-clock hours of a study date, in order. */
export function listDayHours(dayStartHour: number): number[] {
  return Array.from(
    { length: HOURS_PER_DAY },
    (_, index) => (dayStartHour + index) % HOURS_PER_DAY,
  );
}
