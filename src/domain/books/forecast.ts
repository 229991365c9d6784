import { getLaterDate } from '../dates/dateOrder';
import { listDates } from '../dates/dateRange';
import { addDays, getWeekday, type LocalDate, type Weekday } from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/timeUnits';
import {
  findPassDay,
  getFirstStudyDate,
  getStateAfter,
  getStateBefore,
  isInProgress,
  type BookProgress,
} from './bookProgress';
import { countMissingUnits, findQuotaDay } from './quotaDays';
import {
  findQuotaChangeDate,
  getLatestRule,
  getRuleOnDate,
  getScheduledUnits,
  summarizeSchedule,
} from './quotaRules';

const PACE_DAY_COUNT = 14;
/** Keeps the year of a forecast within the four digits of a `LocalDate`. */
const MAX_WEEK_COUNT = 300_000;

export interface Forecast {
  /** New units per study day: a date that is neither a rest day nor paused without new units. */
  unitsPerDay: number;
  finishDate: LocalDate;
}

function isStudyDay(progress: BookProgress, date: LocalDate): boolean {
  const { paused, weekdays } = getRuleOnDate(progress.pass, date);
  const isSkipped = paused && !findPassDay(progress, date)?.newUnits;
  return !isSkipped && weekdays.includes(getWeekday(date));
}

/** Returns the `dayCount`th date after `date` that falls on one of `weekdays`. */
function addStudyDays(date: LocalDate, dayCount: number, weekdays: readonly Weekday[]) {
  const firstWeek = listDates({
    startDate: addDays(date, 1),
    endDate: addDays(date, DAYS_PER_WEEK),
  }).filter(candidate => weekdays.includes(getWeekday(candidate)));
  const weekCount = Math.min(MAX_WEEK_COUNT, Math.floor((dayCount - 1) / firstWeek.length));
  const firstWeekDate = firstWeek[(dayCount - 1) % firstWeek.length];
  return firstWeekDate && addDays(firstWeekDate, weekCount * DAYS_PER_WEEK);
}

/** Projects from the PACE_DAY_COUNT dates that end on `endDate`. Returns null if they have no new unit. */
function projectFinish(progress: BookProgress, endDate: LocalDate): Forecast | null {
  const { pass, unitsDone } = getStateAfter(progress, endDate);
  const startDate = getLaterDate(addDays(endDate, 1 - PACE_DAY_COUNT), getFirstStudyDate(progress));
  const recentUnits = unitsDone - getStateBefore(progress, startDate).unitsDone;
  if (recentUnits <= 0) {
    return null;
  }
  const studyDates = listDates({ startDate, endDate }).filter(date => isStudyDay(progress, date));
  const dayCount = Math.max(1, studyDates.length);
  const remainingDayCount = Math.ceil(((pass.totalUnits - unitsDone) * dayCount) / recentUnits);
  const finishDate = addStudyDays(endDate, remainingDayCount, getLatestRule(pass).weekdays);
  return finishDate ? { unitsPerDay: recentUnits / dayCount, finishDate } : null;
}

/**
 * Returns null for a pass that is not in progress or has no recent new units. A partly done `today`
 * would understate the pace, so it counts only if no earlier date gives one.
 */
export function calculateForecast(progress: BookProgress, today: LocalDate): Forecast | null {
  if (!isInProgress(progress)) {
    return null;
  }
  const isTodayDone =
    findPassDay(progress, today)?.workedUnits &&
    countMissingUnits(findQuotaDay(progress, today, today)) === 0;
  return (
    projectFinish(progress, isTodayDone ? today : addDays(today, -1)) ??
    projectFinish(progress, today)
  );
}

/**
 * Returns the units of work ahead of (positive) or behind (negative) the quotas since the latest
 * quota change, or null if no quota is running. Today's quota is not behind until the day ends.
 */
export function calculateQuotaBalance(progress: BookProgress, today: LocalDate): number | null {
  const { pass, unitsDone } = progress;
  const startDate = findQuotaChangeDate(pass);
  if (
    !isInProgress(progress) ||
    !getLatestRule(pass).dailyQuota ||
    !startDate ||
    startDate > today
  ) {
    return null;
  }
  const pastBalance =
    getStateBefore(progress, today).workedUnits -
    getStateBefore(progress, startDate).workedUnits -
    summarizeSchedule(pass, { startDate, endDate: addDays(today, -1) }).units;
  const todayUnits = findPassDay(progress, today)?.workedUnits ?? 0;
  const todaySurplus = Math.max(0, todayUnits - getScheduledUnits(pass, today));
  return Math.max(pastBalance + todaySurplus, unitsDone - pass.totalUnits);
}
