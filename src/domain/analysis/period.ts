import {
  getMonthRange,
  getWeekRange,
  getYearRange,
  isInRange,
  type DateRange,
} from '../dates/dateRange';
import { addDays, addMonths, getMonth, type LocalDate, type Weekday } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';

export const PERIOD_KINDS = ['week', 'month', 'year', 'all'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];
/** The kinds that have a previous and a next period. */
export type CalendarPeriodKind = Exclude<PeriodKind, 'all'>;

export interface Period {
  kind: PeriodKind;
  range: DateRange;
}

const SUBTRACT_PERIOD: Record<CalendarPeriodKind, (date: LocalDate) => LocalDate> = {
  week: date => addDays(date, -DAYS_PER_WEEK),
  month: date => addMonths(date, -1),
  year: date => addMonths(date, -12),
};

/** Returns the week, month or year that contains `date`. */
export function getPeriodRange(
  kind: CalendarPeriodKind,
  date: LocalDate,
  weekStartsOn: Weekday,
): DateRange {
  switch (kind) {
    case 'week':
      return getWeekRange(date, weekStartsOn);
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return getYearRange(date);
  }
}

/** Returns the period before `range`, cut to the same elapsed part if `range` contains `today`. */
export function getComparisonRange(
  kind: CalendarPeriodKind,
  range: DateRange,
  today: LocalDate,
): DateRange {
  const subtractPeriod = SUBTRACT_PERIOD[kind];
  return {
    startDate: subtractPeriod(range.startDate),
    endDate: isInRange(today, range) ? subtractPeriod(today) : addDays(range.startDate, -1),
  };
}
