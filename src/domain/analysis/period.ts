import {
  countDaysInRange,
  getMonthRange,
  getWeekRange,
  getYearRange,
  isInRange,
  type DateRange,
} from '../dates/dateRange';
import { addDays, addMonths, getMonth, type LocalDate, type Weekday } from '../dates/localDate';

export const PERIOD_KINDS = ['week', 'month', 'year', 'all'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** The kinds that have a previous and a next period. */
export type CalendarPeriodKind = Exclude<PeriodKind, 'all'>;

export interface Period {
  kind: PeriodKind | 'custom';
  range: DateRange;
}

export function isCalendarKind(kind: Period['kind']): kind is CalendarPeriodKind {
  return kind !== 'all' && kind !== 'custom';
}

/** Returns the day, week, month or year that contains `date`. */
export function getPeriodRange(
  unit: CalendarPeriodKind | 'day',
  date: LocalDate,
  weekStartsOn: Weekday,
): DateRange {
  switch (unit) {
    case 'day':
      return { startDate: date, endDate: date };
    case 'week':
      return getWeekRange(date, weekStartsOn);
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return getYearRange(date);
  }
}

/** Returns the date of the prior period that corresponds to `date`. */
export function subtractPeriod(date: LocalDate, { kind, range }: Period): LocalDate {
  if (kind === 'month' || kind === 'year') {
    return addMonths(date, kind === 'month' ? -1 : -12);
  }
  return addDays(date, -countDaysInRange(range));
}

/** Returns the period before `period`, cut to the same elapsed part if `period` contains `date`. */
export function getComparisonRange(period: Period, date: LocalDate): DateRange {
  const { range } = period;
  return {
    startDate: subtractPeriod(range.startDate, period),
    endDate: isInRange(date, range) ? subtractPeriod(date, period) : addDays(range.startDate, -1),
  };
}
