// A study date runs from `dayStartHour` to the same hour of the next calendar day.
import moment from 'moment';
import { addDays, LOCAL_DATE_FORMAT, type LocalDate } from './localDate';
import { getHour, type LocalDateTime, type LocalTime } from './localTime';

export const MAX_DAY_START_HOUR = 6;

/** Returns the study date that contains `timestampMs` in the device's time zone. */
export function toStudyDate(timestampMs: number, dayStartHour: number): LocalDate {
  const wallClock = moment(timestampMs);
  const calendarDate = wallClock.format(LOCAL_DATE_FORMAT);
  return wallClock.hour() < dayStartHour ? addDays(calendarDate, -1) : calendarDate;
}

/** A `time` before `dayStartHour` falls on the calendar day after `studyDate`. */
export function toLocalDateTime(
  studyDate: LocalDate,
  time: LocalTime,
  dayStartHour: number,
): LocalDateTime {
  const calendarDate = getHour(time) < dayStartHour ? addDays(studyDate, 1) : studyDate;
  return `${calendarDate}T${time}`;
}

/** Returns the instant of `time` on `studyDate` in the device's time zone. */
export function toTimestampMs(studyDate: LocalDate, time: LocalTime, dayStartHour: number): number {
  // An ISO date and time with no offset parses as local time.
  return Date.parse(toLocalDateTime(studyDate, time, dayStartHour));
}

export function getDayStartTime(dayStartHour: number): LocalTime {
  return `${String(dayStartHour).padStart(2, '0')}:00`;
}
