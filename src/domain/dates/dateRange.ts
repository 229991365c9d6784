import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from './localDate';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Returns 0 if `startDate` is after `endDate`. */
export function countDaysInRange(range: DateRange): number {
  return Math.max(0, countDaysBetween(range.startDate, range.endDate) + 1);
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDaysInRange(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}

export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getWeekRange(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const dayIndex = (getWeekday(date) - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -dayIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(month: LocalMonth): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}
