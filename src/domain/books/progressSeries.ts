import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { isInRange, type DateRange } from '../dates/dateRange';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import {
  countUnitsThrough,
  getPassEndDate,
  getPassStartDate,
  type BookProgress,
} from './bookProgress';
import { calculateForecast, calculateQuotaTarget } from './forecast';
import { hasAnyQuota } from './quotaRules';

const MAX_INTERVAL_COUNT = 40;
const MAX_FORECAST_DAY_COUNT = 365;

export const SERIES_NAMES = ['actual', 'quota', 'forecast'] as const;

export type SeriesName = (typeof SERIES_NAMES)[number];

/** Cumulative units at the end of `date`; null where a series has no value. */
export type ProgressPoint = { date: LocalDate } & Record<SeriesName, number | null>;

/** Returns evenly spaced dates of `range`, plus its last date and `today`. */
function listSampleDates(range: DateRange, today: LocalDate): LocalDate[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const stepDays = Math.ceil(dayCount / MAX_INTERVAL_COUNT);
  const dates = Array.from({ length: Math.ceil(dayCount / stepDays) }, (_, index) =>
    addDays(range.startDate, index * stepDays),
  );
  return [...new Set([...dates, today, range.endDate])]
    .filter(date => isInRange(date, range))
    .sort();
}

/** Returns the chart's points, from the day before the pass started to its real or projected end. */
export function buildProgressSeries(
  progress: BookProgress,
  today: LocalDate,
): { range: DateRange; points: ProgressPoint[] } {
  const { pass, unitsDone } = progress;
  const finishDate = calculateForecast(progress, today)?.finishDate ?? today;
  const forecastDayCount = countDaysBetween(today, finishDate);
  const firstDate = getPassStartDate(progress);
  const lastDate =
    getPassEndDate(progress) ?? getEarlierDate(finishDate, addDays(today, MAX_FORECAST_DAY_COUNT));
  const range = { startDate: addDays(firstDate, -1), endDate: getLaterDate(firstDate, lastDate) };

  const projectUnits = (date: LocalDate) =>
    unitsDone + ((pass.totalUnits - unitsDone) * countDaysBetween(today, date)) / forecastDayCount;

  /** The quota line runs from the day before `quotaStart` to the first sample at the total. */
  const isOnQuotaLine = (date: LocalDate, previousDate = date) =>
    hasAnyQuota(pass) &&
    date >= addDays(pass.quotaStart, -1) &&
    calculateQuotaTarget(progress, previousDate) < pass.totalUnits;

  const points = listSampleDates(range, today).map((date, index, dates) => ({
    date,
    actual: date <= today ? countUnitsThrough(progress, date) : null,
    quota: isOnQuotaLine(date, dates[index - 1]) ? calculateQuotaTarget(progress, date) : null,
    forecast: forecastDayCount > 0 && date >= today ? Math.round(projectUnits(date)) : null,
  }));
  return { range, points };
}
