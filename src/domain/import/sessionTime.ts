import { addDays } from '../dates/localDate';
import { getTime } from '../dates/localTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import type { DateOrder } from './dateText';
import { memoizeByValue } from './memoizeByValue';
import { countMinutesBetween, createTimestampParser, EMPTY_TIMESTAMP } from './timestampText';

/** `minutes` is rounded, but can be outside the limits of a record. */
export type SessionTime = Pick<StudyRecord, 'date' | 'startAt' | 'minutes'>;

const EPOCH_DATE = '1970-01-01';

/**
 * The reader combines the time cells of a row, any of which can be empty, and returns null if they
 * are unreadable. `durationMinutes` overrides end minus start, which includes pauses.
 */
export function createSessionTimeReader(dateOrder: DateOrder, dayStartHour: number) {
  const parseTimestamp = createTimestampParser(dateOrder);
  const parseDateCell = memoizeByValue(parseTimestamp);
  const toDate = memoizeByValue((epochDay: number) => addDays(EPOCH_DATE, epochDay));
  const toTime = memoizeByValue((minute: number) =>
    getTime(new Date(minute * MS_PER_MINUTE).toISOString()),
  );

  return (
    dateCell: string,
    startCell: string,
    endCell: string,
    durationMinutes: number | null,
  ): SessionTime | null => {
    const date = parseDateCell(dateCell);
    // A date column can hold timestamps. A spreadsheet writes a plain date as its midnight.
    const isDateStart = startCell === '' && Boolean(date?.timeMinutes);
    const start = isDateStart ? date : parseTimestamp(startCell);
    const needsEnd = durationMinutes === null || start?.timeMinutes === null;
    const end = needsEnd ? parseTimestamp(endCell) : EMPTY_TIMESTAMP;
    if (!date || !start || !end) {
      return null;
    }
    const exactMinutes = durationMinutes ?? countMinutesBetween(start, end) ?? NaN;
    const calendarDay = start.epochDay ?? date.epochDay ?? end.epochDay;
    if (calendarDay === null || !(exactMinutes >= 0)) {
      return null;
    }
    const minutes = Math.round(exactMinutes);
    const writtenDay = isDateStart ? null : date.epochDay;
    let startMinute = NaN;
    if (start.timeMinutes !== null) {
      startMinute = calendarDay * MINUTES_PER_DAY + start.timeMinutes;
    } else if (end.timeMinutes !== null) {
      startMinute = (end.epochDay ?? calendarDay) * MINUTES_PER_DAY + end.timeMinutes - minutes;
    }
    const startDay = Math.floor(startMinute / MINUTES_PER_DAY);
    // A timestamp far from the date column tells when the row was entered, not when it started.
    const hasStart = Math.abs(startDay - (writtenDay ?? calendarDay)) <= 1;
    if (!hasStart) {
      return { date: toDate(writtenDay ?? calendarDay), startAt: null, minutes };
    }
    const studyDay = Math.floor((startMinute - dayStartHour * MINUTES_PER_HOUR) / MINUTES_PER_DAY);
    const startAt = `${toDate(startDay)}T${toTime(Math.floor(startMinute) % MINUTES_PER_DAY)}`;
    return { date: toDate(writtenDay ?? studyDay), startAt, minutes };
  };
}
