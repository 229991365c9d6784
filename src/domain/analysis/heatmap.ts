import { sumBy } from '../collections/aggregate';
import type { MonthlyLists } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import {
  countDaysInRange,
  getTrailingRange,
  getWeekRange,
  intersectRanges,
  listUnitRanges,
  type DateRange,
} from '../dates/dateRange';
import { countDaysBetween, type LocalDate, type Weekday } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import { clampNumber } from '../input/numberInput';
import type { StudyRecord } from '../records/studyRecord';
import { listDayTotals, type DayTotal } from '../records/studyTotals';
import type { Period } from './period';

const MIN_WEEK_COUNT = 18;
const MAX_WEEK_COUNT = 52;

export interface HeatmapWeek {
  /** The part of the week that is in the heatmap's range. */
  range: DateRange;
  /** The index of `range.startDate` in its whole week. */
  firstDayIndex: number;
  days: DayTotal[];
  totalMinutes: number;
}

/** Returns the calendar year for a year, and otherwise whole weeks up to the end of `period`. */
export function getHeatmapRange(
  { kind, range }: Period,
  today: LocalDate,
  weekStartsOn: Weekday,
): DateRange {
  if (kind === 'year') {
    return range;
  }
  const { endDate } = getWeekRange(getEarlierDate(range.endDate, today), weekStartsOn);
  const weekCount = Math.ceil(countDaysInRange({ ...range, endDate }) / DAYS_PER_WEEK);
  return getTrailingRange(
    endDate,
    clampNumber(weekCount, MIN_WEEK_COUNT, MAX_WEEK_COUNT) * DAYS_PER_WEEK,
  );
}

export function listHeatmapWeeks(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
  weekStartsOn: Weekday,
): HeatmapWeek[] {
  return listUnitRanges(range, date => getWeekRange(date, weekStartsOn)).map(wholeWeek => {
    const weekRange = intersectRanges(wholeWeek, range);
    const days = listDayTotals(records, weekRange);
    return {
      range: weekRange,
      firstDayIndex: countDaysBetween(wholeWeek.startDate, weekRange.startDate),
      days,
      totalMinutes: sumBy(days, day => day.totalMinutes),
    };
  });
}
