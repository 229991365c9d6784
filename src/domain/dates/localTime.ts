import moment from 'moment';
import { z } from 'zod';
import { MINUTES_PER_DAY } from './timeUnits';

/** `HH:mm` on a 24-hour clock. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm` with no time zone. */
export type LocalDateTime = string;

export const localTimeSchema = z.iso.time({ precision: -1 });
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 });

/** The length of a record or a plan. */
export const durationMinutesSchema = z.int().min(1).max(MINUTES_PER_DAY);

/** Returns the wall-clock time of `timestampMs` in the device's time zone. */
export function toLocalTime(timestampMs: number): LocalTime {
  return moment(timestampMs).format('HH:mm');
}

/** Returns the offset of the device's time zone at `timestampMs`, in minutes east of UTC. */
export function getUtcOffsetMinutes(timestampMs: number): number {
  return moment(timestampMs).utcOffset();
}

export function getTime(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function getHour(time: LocalTime): number {
  return Number(time.slice(0, 2));
}

export function getMinute(time: LocalTime): number {
  return Number(time.slice(3, 5));
}
