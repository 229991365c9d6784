import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../../../context/TodayContext';
import { getPeriodRange } from '../../../../domain/analysis/period';
import { isInRange, type DateRange } from '../../../../domain/dates/dateRange';
import { addDays, getMonth, type LocalDate } from '../../../../domain/dates/localDate';
import type { Settings } from '../../../../domain/settings/settings';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useContentWidth } from '../../../../theme';

type CalendarView = Settings['calendarView'];

/** The content width at which the longest title fits beside the title bar's buttons. */
const FULL_TITLE_MIN_WIDTH = 375;

/** Formats as `12/28` or `28/12`. */
function formatNumericDate(date: LocalDate, isMonthLast: boolean): string {
  const [, month, day] = date.split('-').map(Number);
  return isMonthLast ? `${day}/${month}` : `${month}/${day}`;
}

function usePeriodTitle(view: CalendarView, { startDate, endDate }: DateRange): string {
  const { t, formatDate } = useLocale();
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const fitsFullTitle = width / fontScale >= FULL_TITLE_MIN_WIDTH;

  if (view === 'month') {
    return fitsFullTitle
      ? formatDate(startDate, 'monthYear')
      : t('plans.calendar.shortTitle', {
          month: formatDate(startDate, 'month'),
          year: formatDate(startDate, 'year'),
        });
  }
  // A shared month is named once, on its side of the range: `Jan 18 – 24` or `18 – 24 Jan`.
  const hasOneMonth = getMonth(startDate) === getMonth(endDate);
  const isMonthLast = formatDate(endDate, 'monthDayShort').endsWith(formatDate(endDate, 'month'));
  if (!hasOneMonth && !fitsFullTitle) {
    return t('plans.week.title', {
      startDate: formatNumericDate(startDate, isMonthLast),
      endDate: formatNumericDate(endDate, isMonthLast),
    });
  }
  return t('plans.week.title', {
    startDate: formatDate(startDate, hasOneMonth && isMonthLast ? 'day' : 'monthDayShort'),
    endDate: formatDate(endDate, hasOneMonth && !isMonthLast ? 'day' : 'monthDayShort'),
  });
}

/** The month or week that Calendar shows. It follows today until the student steps to another. */
export function useVisiblePeriod(view: CalendarView) {
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const range = getPeriodRange(view, selectedDate ?? today, weekStartsOn);
  const includesToday = isInRange(today, range);

  function stepPeriod(offset: -1 | 1) {
    const adjacentDate = addDays(offset === 1 ? range.endDate : range.startDate, offset);
    const nextRange = getPeriodRange(view, adjacentDate, weekStartsOn);
    setSelectedDate(isInRange(today, nextRange) ? null : nextRange.startDate);
  }

  return {
    range,
    title: usePeriodTitle(view, range),
    includesToday,
    newPlanDate: includesToday ? today : range.startDate,
    stepPeriod,
    showToday: () => setSelectedDate(null),
  };
}
