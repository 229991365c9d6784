import { sumBy } from '../collections/aggregate';
import { getLaterDate } from '../dates/dateOrder';
import { countDaysInRange } from '../dates/dateRange';
import { addDays, type LocalDate } from '../dates/localDate';
import {
  countUnitsBefore,
  countUnitsThrough,
  getBookStatus,
  getPassEndDate,
  getPassStartDate,
  isCurrentPass,
  type BookProgress,
} from './bookProgress';
import { findPassDay } from './passMonths';
import { getLatestRule, getScheduledUnits, summarizeSchedule } from './quotaRules';

const PACE_DAY_COUNT = 14;

export interface Forecast {
  unitsPerDay: number;
  finishDate: LocalDate;
}

/**
 * Projects the finish date from the pace of the last PACE_DAY_COUNT calendar days. `today` counts
 * only once it has units. Returns null for a book that is not in progress or has no recent units.
 */
export function calculateForecast(progress: BookProgress, today: LocalDate): Forecast | null {
  if (!isCurrentPass(progress) || getBookStatus(progress) !== 'inProgress') {
    return null;
  }
  const endDate = findPassDay(progress.months, today)?.units ? today : addDays(today, -1);
  const startDate = getLaterDate(addDays(endDate, 1 - PACE_DAY_COUNT), getPassStartDate(progress));
  const recentUnits = countUnitsThrough(progress, endDate) - countUnitsBefore(progress, startDate);
  if (recentUnits <= 0) {
    return null;
  }
  const dayCount = countDaysInRange({ startDate, endDate });
  const remainingUnits = progress.pass.totalUnits - progress.unitsDone;
  return {
    unitsPerDay: recentUnits / dayCount,
    finishDate: addDays(endDate, Math.ceil((remainingUnits * dayCount) / recentUnits)),
  };
}

/** Returns what `unitsDone` would be at the end of `date` if each quota had been met exactly. */
export function calculateQuotaTarget(progress: BookProgress, date: LocalDate): number {
  const { pass } = progress;
  const { units } = summarizeSchedule(pass, { startDate: pass.quotaStart, endDate: date });
  return Math.min(pass.totalUnits, countUnitsBefore(progress, pass.quotaStart) + units);
}

/**
 * Returns the units ahead of (positive) or behind (negative) the quota, or null if no quota is
 * running. Today's quota is not behind until the day ends.
 */
export function calculateQuotaBalance(progress: BookProgress, today: LocalDate): number | null {
  const { pass, unitsDone } = progress;
  if (getPassEndDate(progress) || pass.quotaStart > today || !getLatestRule(pass).dailyQuota) {
    return null;
  }
  const unitsBeforeToday = countUnitsBefore(progress, today);
  const pastBalance = unitsBeforeToday - calculateQuotaTarget(progress, addDays(today, -1));
  const todaySurplus = Math.max(0, unitsDone - unitsBeforeToday - getScheduledUnits(pass, today));
  return Math.max(pastBalance + todaySurplus, unitsDone - pass.totalUnits);
}

/** `minutesPerUnit` is null until a unit is logged; `initialUnits` took no recorded time. */
export function calculateTimeSpent({ pass, months, unitsDone }: BookProgress) {
  const minutes = sumBy(months, month => month.minutes);
  const loggedUnits = unitsDone - pass.initialUnits;
  return { minutes, minutesPerUnit: loggedUnits > 0 ? minutes / loggedUnits : null };
}
