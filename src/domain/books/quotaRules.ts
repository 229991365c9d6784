import { sumBy } from '../collections/aggregate';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { countWeekdaysInRange, type DateRange } from '../dates/dateRange';
import {
  addDays,
  getWeekday,
  listWeekdays,
  type LocalDate,
  type Weekday,
} from '../dates/localDate';
import type { BookPass, QuotaRule } from './book';

type QuotaSettings = Omit<QuotaRule, 'effectiveDate'>;

const NO_QUOTA: QuotaSettings = { dailyQuota: null, weekdays: listWeekdays(0), paused: false };

export function getLatestRule(pass: BookPass): QuotaSettings {
  return pass.quotaRules.at(-1) ?? NO_QUOTA;
}

function getActiveQuota(rule: QuotaSettings): number {
  return rule.paused ? 0 : (rule.dailyQuota ?? 0);
}

/** Returns the quota that the rules set for `date`; 0 on a rest day or a paused day. */
export function getScheduledUnits(pass: BookPass, date: LocalDate): number {
  let effectiveRule = NO_QUOTA;
  for (const rule of pass.quotaRules) {
    if (rule.effectiveDate <= date) {
      effectiveRule = rule;
    }
  }
  return effectiveRule.weekdays.includes(getWeekday(date)) ? getActiveQuota(effectiveRule) : 0;
}

/** Counts the dates of `range` that have a quota, and sums their quotas, without visiting each date. */
export function summarizeSchedule({ quotaRules }: BookPass, range: DateRange) {
  const periods = quotaRules.map((rule, index) => {
    const nextRule = quotaRules[index + 1];
    const ruleRange = {
      startDate: getLaterDate(range.startDate, rule.effectiveDate),
      endDate: getEarlierDate(range.endDate, nextRule && addDays(nextRule.effectiveDate, -1)),
    };
    const quota = getActiveQuota(rule);
    return { quota, dayCount: quota > 0 ? countWeekdaysInRange(ruleRange, rule.weekdays) : 0 };
  });
  return {
    dayCount: sumBy(periods, period => period.dayCount),
    units: sumBy(periods, period => period.dayCount * period.quota),
  };
}

/** True if `pass` has a quota now or had one earlier. */
export function hasAnyQuota(pass: BookPass): boolean {
  return pass.quotaRules.some(rule => rule.dailyQuota !== null);
}

/** True if a quota took effect before `today`. `quotaStart` is then fixed. */
export function hasQuotaHistory(pass: BookPass, today: LocalDate): boolean {
  return pass.quotaRules.some(rule => rule.dailyQuota !== null && rule.effectiveDate < today);
}

/** Applies `changes` from `today`, or from a later `quotaStart`. Earlier dates keep their rules. */
export function applyQuotaChange(
  pass: BookPass,
  changes: Partial<QuotaSettings>,
  today: LocalDate,
): BookPass {
  const effectiveDate = getLaterDate(today, pass.quotaStart);
  const rule = { ...getLatestRule(pass), ...changes, effectiveDate };
  const earlierRules = pass.quotaRules.filter(earlier => earlier.effectiveDate < effectiveDate);
  const previous = earlierRules.at(-1);
  const isRedundant =
    previous?.dailyQuota === rule.dailyQuota &&
    previous.paused === rule.paused &&
    previous.weekdays.join() === rule.weekdays.join();
  return { ...pass, quotaRules: isRedundant ? earlierRules : [...earlierRules, rule] };
}

/** Returns the smallest quota that covers `remainingUnits` in `range`, or null if no date of it has a quota. */
export function suggestDailyQuota(
  remainingUnits: number,
  range: DateRange,
  weekdays: readonly Weekday[],
): number | null {
  const dayCount = countWeekdaysInRange(range, weekdays);
  return dayCount > 0 ? Math.ceil(remainingUnits / dayCount) : null;
}
