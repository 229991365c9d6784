import moment from 'moment';
import { z } from 'zod';
import { DAYS_PER_WEEK, MS_PER_DAY } from './timeUnits';

/** `YYYY-MM-DD` with no time zone. String order is date order. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** 0 (Sunday) to 6 (Saturday). */
export type Weekday = number;

export const localDateSchema = z.iso.date();
export const weekdaySchema = z.int().min(0).max(6);

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/**
 * Returns the number of days from 1970-01-01 to `date`. A date-only ISO string parses as UTC, so
 * DST has no effect. Day arithmetic avoids moment because it runs in loops.
 */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate - startDate` in days; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);
}

/** Returns `YYYY`. */
export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

export function listWeekdays(weekStartsOn: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (weekStartsOn + index) % DAYS_PER_WEEK,
  );
}
