import { getEarlierDate, getLaterDate } from './dateOrder';
import {
  addDays,
  countDaysBetween,
  getMonth,
  getWeekday,
  getYear,
  listWeekdays,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from './localDate';
import { DAYS_PER_WEEK } from './timeUnits';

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

/** Counts the dates of `range` that fall on one of `weekdays`, without visiting each date. */
export function countWeekdaysInRange(range: DateRange, weekdays: readonly Weekday[]): number {
  const dayCount = countDaysInRange(range);
  const partialWeek = listWeekdays(getWeekday(range.startDate)).slice(0, dayCount % DAYS_PER_WEEK);
  return (
    Math.floor(dayCount / DAYS_PER_WEEK) * weekdays.length +
    partialWeek.filter(weekday => weekdays.includes(weekday)).length
  );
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
  // This avoids `addMonths`, which is slow in loops. The 32nd day is always in the next month.
  const nextMonth = getMonth(addDays(startDate, 31));
  return { startDate, endDate: addDays(`${nextMonth}-01`, -1) };
}

export function getYearRange(date: LocalDate): DateRange {
  const year = getYear(date);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the dates in both ranges. If there are none, `startDate` is after `endDate`. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: getLaterDate(first.startDate, second.startDate),
    endDate: getEarlierDate(first.endDate, second.endDate),
  };
}

/** Returns the dates of `range` up to and including `today`. */
export function getElapsedRange(range: DateRange, today: LocalDate): DateRange {
  return intersectRanges(range, { ...range, endDate: today });
}

/** Returns the consecutive whole units (such as weeks or months) that overlap `range`. */
export function listUnitRanges(
  range: DateRange,
  getUnitRange: (date: LocalDate) => DateRange,
): DateRange[] {
  const unitRanges: DateRange[] = [];
  let date = range.startDate;
  while (isInRange(date, range)) {
    const unitRange = getUnitRange(date);
    unitRanges.push(unitRange);
    date = addDays(unitRange.endDate, 1);
  }
  return unitRanges;
}
