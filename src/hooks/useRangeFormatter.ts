import { useTranslation } from 'react-i18next';
import { useToday } from '../context/TodayContext';
import {
  countDaysInRange,
  getYearRange,
  isInRange,
  type DateRange,
} from '../domain/dates/dateRange';
import { useFormatters } from '../i18n/formatters';

const MAX_DAY_COUNT_WITHOUT_YEAR = 140;

/** Returns a function that formats `Dec 28 – Jan 3`, with years unless the range is short and ends this year. */
export function useRangeFormatter(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  return range => {
    const isRecent =
      isInRange(range.endDate, getYearRange(today)) &&
      countDaysInRange(range) <= MAX_DAY_COUNT_WITHOUT_YEAR;
    const format = isRecent ? 'monthDay' : 'monthDayYear';
    const startDate = formatDate(range.startDate, format);
    const endDate = formatDate(range.endDate, format);
    return startDate === endDate ? startDate : t('analysis.dateRange', { startDate, endDate });
  };
}
