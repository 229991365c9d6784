import { getLaterDate } from '../dates/dateOrder';
import { countWeekdaysInRange } from '../dates/dateRange';
import { addDays, type LocalDate } from '../dates/localDate';
import { getStateBefore, isInProgress, type BookProgress } from './bookProgress';
import { getFirstOpenDate } from './quotaDays';
import { getLatestRule } from './quotaRules';

/**
 * Returns the smallest quota from `date` on that finishes the pass by its finish-by date, or null
 * if no unit or no quota day is left.
 */
export function suggestDailyQuota(progress: BookProgress, date: LocalDate): number | null {
  const { pass, finishedAt } = progress;
  const endDate = pass.finishByDate;
  if (endDate === null || finishedAt) {
    return null;
  }
  const firstDate = getLaterDate(date, pass.quotaStart);
  // Starting a day later gives the lower quota once `firstDate` has more than its share.
  const quotas = [firstDate, addDays(firstDate, 1)].flatMap(startDate => {
    const dayCount = countWeekdaysInRange({ startDate, endDate }, getLatestRule(pass).weekdays);
    const remainingUnits = pass.totalUnits - getStateBefore(progress, startDate).unitsDone;
    return dayCount > 0 ? Math.ceil(remainingUnits / dayCount) : [];
  });
  return quotas.length > 0 ? Math.min(...quotas) : null;
}

/** Returns the quota that the finish-by date needs, if that is higher than the current one. */
export function findCatchUpQuota(progress: BookProgress, today: LocalDate): number | null {
  const quota = suggestDailyQuota(progress, getFirstOpenDate(progress, today)) ?? 0;
  return isInProgress(progress) && quota > (getLatestRule(progress.pass).dailyQuota ?? 0)
    ? quota
    : null;
}
