import type { LocalDate } from './localDate';

/** Returns `date` if `otherDate` is absent. */
export function getEarlierDate(date: LocalDate, otherDate?: LocalDate | null): LocalDate {
  return otherDate && otherDate < date ? otherDate : date;
}

/** Returns `date` if `otherDate` is absent. */
export function getLaterDate(date: LocalDate, otherDate?: LocalDate | null): LocalDate {
  return otherDate && otherDate > date ? otherDate : date;
}
