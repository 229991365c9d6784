import { toEpochDay } from '../dates/localDate';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  SECONDS_PER_MINUTE,
} from '../dates/timeUnits';
import { normalizeText } from '../input/textInput';
import { parseDate, type DateOrder } from './dateText';
import { memoizeByValue } from './memoizeByValue';

/** A date, a wall-clock time, or both. */
interface Timestamp {
  epochDay: number | null;
  /** From midnight of `epochDay`, with seconds as a fraction. It can fall outside that day. */
  timeMinutes: number | null;
  /** East of UTC; 0 if the text names no offset. */
  utcOffsetMinutes: number;
}

export const EMPTY_TIMESTAMP: Timestamp = {
  epochDay: null,
  timeMinutes: null,
  utcOffsetMinutes: 0,
};

const HOURS_PER_MERIDIEM = 12;
/** Japanese writes 1:30 at night as 25:30. */
const MAX_HOUR = 29;

/** The hour of `9:05`, `午後9時` or `9 pm`. */
const TIME_START = /(午前|午後)? ?\d\d?([:時]| ?[ap]\.?m)/;
/** Java's format, which Forest uses, has the year after the time. */
const TRAILING_YEAR = / \d{4}$/;

/**
 * Captures the date, the time, the seconds, the zone and a trailing year of an app's timestamp or
 * time. It is faster than `splitTimestamp`, and without the seconds the other parts repeat.
 */
const EXPORTED_TIMESTAMP =
  /^(?:([\w ./-]{10})[T ])?(\d\d:\d\d)(?::([0-5]\d(?:\.\d+)?))?( ?[A-Z+-]\S*|)( \d{4}|)$/;

const SERIAL_NUMBER = /^[45]\d{4}(\.\d+)?$/;
const EPOCH_SERIAL_NUMBER = 25_569;

const TIME = new RegExp(
  [
    /^(午前|午後)? ?(\d\d?)(?:[:時]([0-5]?\d))?(?:[:分]([0-5]?\d(?:\.\d+)?))?[時分秒]?/,
    / ?(?:([ap])\.?m\.?)?/,
    / ?(z|[a-z]{3,4})?(?:([+-])(\d\d?):?(\d\d)?)?$/,
  ]
    .map(pattern => pattern.source)
    .join(''),
);

/** Either part can be empty. */
export function splitTimestamp(cell: string): { dateText: string; timeText: string } {
  const text = normalizeText(cell);
  const startIndex = text.search(TIME_START);
  if (startIndex === -1) {
    return { dateText: text, timeText: '' };
  }
  const endIndex = TRAILING_YEAR.exec(text)?.index ?? text.length;
  return {
    dateText: text.slice(0, startIndex) + text.slice(endIndex),
    timeText: text.slice(startIndex, endIndex),
  };
}

function parseTime(text: string) {
  const [match, prefix, hours, minutes = 0, seconds = 0, suffix, zone, sign, ...offset] =
    TIME.exec(normalizeText(text)) ?? [];
  if (!match || Number(hours) > MAX_HOUR) {
    return null;
  }
  const meridiem = prefix ?? suffix;
  const meridiemHour = meridiem === 'p' || meridiem === '午後' ? HOURS_PER_MERIDIEM : 0;
  const hour = meridiem ? (Number(hours) % HOURS_PER_MERIDIEM) + meridiemHour : Number(hours);
  const offsetMinutes = Number(offset[0] ?? 0) * MINUTES_PER_HOUR + Number(offset[1] ?? 0);
  return {
    timeMinutes: hour * MINUTES_PER_HOUR + Number(minutes) + Number(seconds) / SECONDS_PER_MINUTE,
    utcOffsetMinutes: sign === '-' ? -offsetMinutes : offsetMinutes,
    isUtc: !sign && (zone === 'z' || zone === 'utc'),
  };
}

/** A spreadsheet writes a date cell without a date format as days since 1899-12-30. */
function parseSerialNumber(text: string): Timestamp | null {
  if (!SERIAL_NUMBER.test(text)) {
    return null;
  }
  const days = Number(text) - EPOCH_SERIAL_NUMBER;
  const timeMinutes = Math.round((days % 1) * MINUTES_PER_DAY) || null;
  return { ...EMPTY_TIMESTAMP, epochDay: Math.floor(days), timeMinutes };
}

function toDeviceZone(epochDay: number, utcTimeMinutes: number): Timestamp {
  const instant = new Date((epochDay * MINUTES_PER_DAY + utcTimeMinutes) * MS_PER_MINUTE);
  const utcOffsetMinutes = -instant.getTimezoneOffset();
  return { epochDay, timeMinutes: utcTimeMinutes + utcOffsetMinutes, utcOffsetMinutes };
}

/**
 * The parser returns null for an unreadable cell; one without a digit, such as `-`, is empty. It
 * converts a UTC time to the device's zone, and keeps any other as written.
 */
export function createTimestampParser(dateOrder: DateOrder): (cell: string) => Timestamp | null {
  const getTime = memoizeByValue(parseTime);
  const getEpochDay = memoizeByValue((text: string) => {
    const date = parseDate(text, dateOrder);
    return date === null ? null : toEpochDay(date);
  });

  function parseParts(dateText: string, timeText: string, seconds: number): Timestamp | null {
    const epochDay = getEpochDay(dateText);
    if (epochDay === null && /\d/.test(dateText)) {
      return parseSerialNumber(dateText);
    }
    if (timeText === '') {
      return { ...EMPTY_TIMESTAMP, epochDay };
    }
    const time = getTime(timeText);
    if (!time) {
      return null;
    }
    const timeMinutes = time.timeMinutes + seconds / SECONDS_PER_MINUTE;
    return time.isUtc && epochDay !== null
      ? toDeviceZone(epochDay, timeMinutes)
      : { epochDay, timeMinutes, utcOffsetMinutes: time.utcOffsetMinutes };
  }

  return cell => {
    if (cell === '') {
      return EMPTY_TIMESTAMP;
    }
    const match = EXPORTED_TIMESTAMP.exec(cell);
    if (match) {
      return parseParts(
        `${match[1] ?? ''}${match[5]}`,
        `${match[2]}${match[4]}`,
        Number(match[3] ?? 0),
      );
    }
    const { dateText, timeText } = splitTimestamp(cell);
    return parseParts(dateText, timeText, 0);
  };
}

/**
 * Without both dates, an `end` before `start` is on the next day, unless that is 12 hours or more
 * later, as from 11:30 to 1:00 on a 12-hour clock. Returns null then, and without both times.
 */
export function countMinutesBetween(start: Timestamp, end: Timestamp): number | null {
  if (start.timeMinutes === null || end.timeMinutes === null) {
    return null;
  }
  const minutes = end.timeMinutes - start.timeMinutes;
  if (start.epochDay === null || end.epochDay === null) {
    const isAmbiguous = minutes < 0 && minutes >= -HOURS_PER_MERIDIEM * MINUTES_PER_HOUR;
    return isAmbiguous ? null : (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }
  const offsetChange = end.utcOffsetMinutes - start.utcOffsetMinutes;
  return (end.epochDay - start.epochDay) * MINUTES_PER_DAY + minutes - offsetChange;
}
