import { useToday } from '../context/TodayContext';
import {
  countDaysInRange,
  getYearRange,
  isInRange,
  type DateRange,
} from '../domain/dates/dateRange';
import { useLocale } from '../i18n/LocaleContext';
import type { DateFormat } from '../i18n/formatters';

const MAX_DAY_COUNT_WITHOUT_YEAR = 31;

/**
 * Returns a function that formats `Dec 28 – Jan 3`. Without `includesYear`, it omits the years of a
 * short range that ends this year.
 */
export function useRangeFormatter() {
  const { t, formatDate } = useLocale();
  const today = useToday();

  return (range: DateRange, { includesYear = false } = {}): string => {
    const endYear = getYearRange(range.endDate);
    const needsYear =
      includesYear ||
      !isInRange(today, endYear) ||
      countDaysInRange(range) > MAX_DAY_COUNT_WITHOUT_YEAR;
    if (range.startDate === range.endDate) {
      return formatDate(range.startDate, needsYear ? 'monthDayYear' : 'monthDay');
    }
    const formatDates = (format: DateFormat) => ({
      startDate: formatDate(range.startDate, format),
      endDate: formatDate(range.endDate, format),
    });
    return needsYear && isInRange(range.startDate, endYear)
      ? t('analysis.datesInYear', {
          ...formatDates('monthDay'),
          withYear: formatDates('monthDayYear'),
        })
      : t('analysis.dateRange', formatDates(needsYear ? 'monthDayYear' : 'monthDay'));
  };
}
