import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import { countDaysBetween, getYear, type LocalDate, type Weekday } from '../domain/dates/localDate';
import { getHour, type LocalTime } from '../domain/dates/localTime';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '../domain/dates/timeUnits';
import type { en } from './en';

// Importing a moment locale makes it the global one.
moment.locale('en');

export type DateFormat = keyof typeof en.common.dateFormats;

const ENGLISH_DAY_FIRST_FORMATS = {
  monthDay: 'D MMM',
  monthDayShort: 'D MMM',
  monthDayYear: 'D MMM YYYY',
  weekdayMonthDay: 'ddd D MMM',
  weekdayMonthDayYear: 'ddd D MMM YYYY',
  long: 'dddd D MMMM',
} satisfies Partial<Record<DateFormat, string>>;

const HOURS_PER_MERIDIEM = 12;

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** Formats whole minutes as `2:15`, for a cell that is too narrow for units. */
export function formatCompactDuration(totalMinutes: number): string {
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(totalMinutes / MINUTES_PER_HOUR)}:${minutes}`;
}

/** A part that is not a string, or is empty, is omitted. */
type TextParts = readonly (string | false | null | undefined)[];

/** Joins `parts` as `16:10 · Calculus Drills`. */
export function formatDetails(parts: TextParts): string {
  return parts.filter(Boolean).join(' · ');
}

export interface LocaleOptions {
  language: string;
  /** True in a region that writes `5 Jan`. It affects only English. */
  isDayFirst: boolean;
  uses24HourClock: boolean;
}

export function createFormatters(
  t: TFunction,
  { language, isDayFirst, uses24HourClock }: LocaleOptions,
) {
  const isJapanese = language === 'ja';
  const dateFormats = {
    ...t('common.dateFormats', { returnObjects: true }),
    ...(language === 'en' && isDayFirst && ENGLISH_DAY_FIRST_FORMATS),
  };

  /** Formats whole minutes as `45m`, `2h 15m` or `3h`. */
  function formatDuration(totalMinutes: number): string {
    const roundedMinutes = Math.round(totalMinutes);
    const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
    const minutes = roundedMinutes % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('common.duration.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.duration.hours', { hours })
      : t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  function formatDate(date: LocalDate, format: DateFormat): string {
    // moment's own ISO parser costs more than the formatting.
    return moment.utc(Date.parse(date)).locale(language).format(dateFormats[format]);
  }

  /** Formats `date` as `Today`, `Yesterday`, `Tomorrow` or `Thu, Jan 7`, with the year if it differs. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (relativeDayKey) {
      return t(relativeDayKey);
    }
    const isSameYear = getYear(date) === getYear(today);
    return formatDate(date, isSameYear ? 'weekdayMonthDay' : 'weekdayMonthDayYear');
  }

  function formatWeekday(weekday: Weekday, format: 'weekday' | 'weekdayLong' = 'weekday'): string {
    return moment.utc().locale(language).day(weekday).format(dateFormats[format]);
  }

  function formatWithMeridiem(hour: number, minutesSuffix: string): string {
    // Japanese counts the hours of a half day from 0.
    const clockHour = hour % HOURS_PER_MERIDIEM || (isJapanese ? 0 : HOURS_PER_MERIDIEM);
    const key = hour % HOURS_PER_DAY < HOURS_PER_MERIDIEM ? 'common.timeAm' : 'common.timePm';
    return t(key, { time: clockHour + minutesSuffix });
  }

  /** Formats as `16:10` or `4:10 PM`, as the phone does. */
  function formatTime(time: LocalTime): string {
    return uses24HourClock ? time : formatWithMeridiem(getHour(time), time.slice(2));
  }

  /** Formats an axis label for `hour`, from 0 to 24, as `16` or `4 PM`. */
  function formatHour(hour: number): string {
    return uses24HourClock ? String(hour) : formatWithMeridiem(hour, isJapanese ? '時' : '');
  }

  /** Joins `parts` into one accessibility label. */
  function formatLabel(parts: TextParts): string {
    return parts.filter(Boolean).join(t('common.listSeparator'));
  }

  return {
    formatLabel,
    formatDuration,
    formatDate,
    formatRelativeDate,
    formatWeekday,
    formatTime,
    formatHour,
  };
}
