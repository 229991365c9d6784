import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { isInRange, type DateRange } from '../dates/dateRange';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import {
  getFirstStudyDate,
  getPassEndDate,
  getStateAfter,
  type BookProgress,
} from './bookProgress';
import { calculateForecast } from './forecast';
import { findQuotaChangeDate, summarizeSchedule } from './quotaRules';

const MAX_INTERVAL_COUNT = 40;
const MAX_FORECAST_DAY_COUNT = 365;

export const SERIES_NAMES = ['actual', 'quota', 'forecast'] as const;

type SeriesName = (typeof SERIES_NAMES)[number];

/** Cumulative units at the end of `date`; null where a series has no value. */
type ProgressPoint = { date: LocalDate } & Record<SeriesName, number | null>;

/** Returns evenly spaced dates of `range`, plus its last date and `extraDates`. */
function listSampleDates(range: DateRange, extraDates: LocalDate[]): LocalDate[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const stepDays = Math.ceil(dayCount / MAX_INTERVAL_COUNT);
  const dates = Array.from({ length: Math.ceil(dayCount / stepDays) }, (_, index) =>
    addDays(range.startDate, index * stepDays),
  );
  return [...new Set([...dates, ...extraDates, range.endDate])]
    .filter(date => isInRange(date, range))
    .sort();
}

/** Returns what `unitsDone` would be on `endDate` if each quota after `originDate` were met with new units. */
function calculateQuotaTarget(
  progress: BookProgress,
  originDate: LocalDate,
  endDate: LocalDate,
): number {
  const { pass, unitsDone } = getStateAfter(progress, originDate);
  const { units } = summarizeSchedule(pass, { startDate: addDays(originDate, 1), endDate });
  return Math.min(pass.totalUnits, unitsDone + units);
}

/** Returns the chart's points, from the day before the pass started to its real or projected end. */
export function buildProgressSeries(
  progress: BookProgress,
  today: LocalDate,
): { range: DateRange; points: ProgressPoint[] } {
  const { pass, unitsDone } = progress;
  const finishDate = calculateForecast(progress, today)?.finishDate ?? today;
  const forecastDayCount = countDaysBetween(today, finishDate);
  const firstDate = getFirstStudyDate(progress);
  const lastDate =
    getPassEndDate(progress) ?? getEarlierDate(finishDate, addDays(today, MAX_FORECAST_DAY_COUNT));
  const range = { startDate: addDays(firstDate, -1), endDate: getLaterDate(firstDate, lastDate) };

  const projectUnits = (date: LocalDate) =>
    unitsDone + ((pass.totalUnits - unitsDone) * countDaysBetween(today, date)) / forecastDayCount;

  // The quota line leaves the actual line at the latest quota change, and ends at the total.
  const changeDate = findQuotaChangeDate(pass, getPassEndDate(progress));
  const originDate = changeDate && addDays(changeDate, -1);
  const getQuotaTarget = (date: LocalDate | undefined) =>
    originDate && date && date >= originDate
      ? calculateQuotaTarget(progress, originDate, date)
      : null;

  const points = listSampleDates(range, [today, originDate ?? today]).map((date, index, dates) => ({
    date,
    actual: date <= today ? getStateAfter(progress, date).unitsDone : null,
    quota: getQuotaTarget(dates[index - 1]) === pass.totalUnits ? null : getQuotaTarget(date),
    forecast: forecastDayCount > 0 && date >= today ? Math.round(projectUnits(date)) : null,
  }));
  return { range, points };
}
