import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { getTrailingRange, listDates, type DateRange } from '../dates/dateRange';
import { addDays, type LocalDate } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import {
  findPassDay,
  getPassEndDate,
  getStateAfter,
  getStateBefore,
  type BookProgress,
} from './bookProgress';
import { getRequiredUnits, summarizeSchedule } from './quotaRules';

export interface QuotaDay {
  date: LocalDate;
  /** The quota, or the units that were left at the start of `date` if those are fewer. */
  required: number;
  /** All of the date's work, review included. */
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
  const { pass } = progress;
  const startDate = getLaterDate(pass.quotaStart, getEarlierDate(range.startDate, today));
  const endDate = getEarlierDate(range.endDate, getPassEndDate(progress));
  const quotaDays: QuotaDay[] = [];
  let remainingUnits = pass.totalUnits - getStateBefore(progress, startDate).unitsDone;

  for (const date of listDates({ startDate, endDate })) {
    const { workedUnits: done = 0, newUnits = 0 } = findPassDay(progress, date) ?? {};
    const required = getRequiredUnits(
      pass,
      date,
      date === pass.earlyFinishDate ? done : remainingUnits,
    );
    remainingUnits -= newUnits + (date < today ? 0 : Math.max(0, required - done));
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

/** Returns the first date whose quota is still open: `today`, or tomorrow once today's is done. */
export function getFirstOpenDate(progress: BookProgress, today: LocalDate): LocalDate {
  return findQuotaDay(progress, today, today)?.state === 'done' ? addDays(today, 1) : today;
}

/** Returns the results of the seven dates before the first open one; null where nothing was required. */
export function listRecentStates(
  progress: BookProgress,
  today: LocalDate,
): (QuotaDay['state'] | null)[] {
  const range = getTrailingRange(addDays(getFirstOpenDate(progress, today), -1), DAYS_PER_WEEK);
  const quotaDays = listQuotaDays(progress, range, today);
  return listDates(range).map(date => quotaDays.find(day => day.date === date)?.state ?? null);
}

/** Counts the `incomplete` quota days. Listing them would cost a step for each day of the pass. */
export function countIncompleteDays(progress: BookProgress, today: LocalDate): number {
  const { pass, finishedAt } = progress;
  // The finish date requires only what was done on it, so it is never incomplete.
  const lastOpenDate = finishedAt ? addDays(finishedAt, -1) : getPassEndDate(progress);
  const endDate = getEarlierDate(addDays(today, -1), lastOpenDate);
  const { dayCount } = summarizeSchedule(pass, { startDate: pass.quotaStart, endDate });
  return dayCount - getStateAfter(progress, endDate).doneDayCount;
}
