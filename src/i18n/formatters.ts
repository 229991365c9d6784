import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, getYear, type LocalDate, type Weekday } from '../domain/dates/localDate';
import { MINUTES_PER_HOUR } from '../domain/dates/timeUnits';
import type { en } from './en';

// Importing a moment locale makes it the global one.
moment.locale('en');

export type DateFormat = keyof typeof en.common.dateFormats;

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

export function createFormatters(t: TFunction, language: string) {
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
    return moment
      .utc(date)
      .locale(language)
      .format(t(`common.dateFormats.${format}`));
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
    return moment
      .utc()
      .locale(language)
      .day(weekday)
      .format(t(`common.dateFormats.${format}`));
  }

  /** Joins `parts` into one accessibility label. */
  function formatLabel(parts: TextParts): string {
    return parts.filter(Boolean).join(t('common.listSeparator'));
  }

  return { formatLabel, formatDuration, formatDate, formatRelativeDate, formatWeekday };
}

export function useFormatters() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);
}
