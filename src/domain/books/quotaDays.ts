import { sumBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { listDates, type DateRange } from '../dates/dateRange';
import { addDays, getMonth, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import type { BookPass } from './book';
import { countUnitsBefore, getPassEndDate, type BookProgress } from './bookProgress';
import { listDaysInRange, type PassDay } from './passMonths';
import { getScheduledUnits, summarizeSchedule } from './quotaRules';

export interface QuotaDay {
  date: LocalDate;
  /** The quota, or the units that were left at the start of `date` if those are fewer. */
  required: number;
  done: number;
  /** Today is `upcoming` until it is done. */
  state: 'upcoming' | 'done' | 'incomplete';
}

function buildQuotaDay(
  date: LocalDate,
  required: number,
  done: number,
  today: LocalDate,
): QuotaDay {
  const unmetState = date < today ? 'incomplete' : 'upcoming';
  return { date, required, done, state: done >= required ? 'done' : unmetState };
}

/**
 * Returns the dates of `range` that require units, oldest first. Dates after `today` assume that
 * each quota from `today` on is met, so they end where the book would.
 */
export function listQuotaDays(
  progress: BookProgress,
  range: DateRange,
  today: LocalDate,
): QuotaDay[] {
  const { pass, months } = progress;
  const startDate = getLaterDate(pass.quotaStart, getEarlierDate(range.startDate, today));
  const endDate = getEarlierDate(range.endDate, getPassEndDate(progress));
  const days = listDaysInRange(months, { startDate, endDate });
  const unitsByDate = new Map(days.map(day => [day.date, day.units]));
  const quotaDays: QuotaDay[] = [];
  let remainingUnits = pass.totalUnits - countUnitsBefore(progress, startDate);

  for (const date of listDates({ startDate, endDate })) {
    const required = Math.min(getScheduledUnits(pass, date), remainingUnits);
    const done = Math.min(unitsByDate.get(date) ?? 0, remainingUnits);
    remainingUnits -= date < today ? done : Math.max(done, required);
    if (required > 0 && date >= range.startDate) {
      quotaDays.push(buildQuotaDay(date, required, done, today));
    }
  }
  return quotaDays;
}

export function findQuotaDay(
  progress: BookProgress,
  date: LocalDate,
  today: LocalDate,
): QuotaDay | undefined {
  return listQuotaDays(progress, { startDate: date, endDate: date }, today)[0];
}

/**
 * Returns the next quota day after `today`, then the earlier ones, newest first. `maxAgeDays`
 * limits how far before the pass's latest date the list reaches.
 */
export function listQuotaHistory(
  progress: BookProgress,
  today: LocalDate,
  maxAgeDays?: number,
): QuotaDay[] {
  const { quotaStart } = progress.pass;
  const latestDate = getLaterDate(quotaStart, getEarlierDate(today, getPassEndDate(progress)));
  const range = {
    startDate: maxAgeDays === undefined ? quotaStart : addDays(latestDate, -maxAgeDays),
    endDate: addDays(latestDate, DAYS_PER_WEEK),
  };
  const quotaDays = listQuotaDays(progress, range, today);
  const elapsedCount = quotaDays.filter(day => day.date <= today).length;
  return quotaDays.slice(0, elapsedCount + 1).reverse();
}

/** Returns the units that `quotaDay` still needs. */
export function countMissingUnits(quotaDay: QuotaDay | undefined): number {
  return quotaDay ? Math.max(0, quotaDay.required - quotaDay.done) : 0;
}

function isQuotaMet(pass: BookPass, { date, units }: PassDay): boolean {
  const quota = getScheduledUnits(pass, date);
  return quota > 0 && units >= quota;
}

/** Returns a function that lists the dates of one month's `days` that met the full quota of `pass`. */
const getMetDateLister = memoizeByIdentity((pass: BookPass) =>
  memoizeByIdentity((days: readonly PassDay[]) =>
    days.filter(day => isQuotaMet(pass, day)).map(day => day.date),
  ),
);

/** Counts the `incomplete` quota days from the schedule and the recorded dates, without listing them. */
export function countIncompleteDays(progress: BookProgress, today: LocalDate): number {
  const { pass, months, finishedAt } = progress;
  // `finishedAt` is the only date that can be done with less than the full quota.
  const lastOpenDate = finishedAt ? addDays(finishedAt, -1) : getPassEndDate(progress);
  const endDate = getEarlierDate(addDays(today, -1), lastOpenDate);
  const endMonth = getMonth(endDate);
  const listMetDates = getMetDateLister(pass);
  const metDayCount = sumBy(months, ({ month, days }) => {
    const dates = listMetDates(days);
    return month < endMonth ? dates.length : dates.filter(date => date <= endDate).length;
  });
  return summarizeSchedule(pass, { startDate: pass.quotaStart, endDate }).dayCount - metDayCount;
}
