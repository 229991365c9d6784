import { sumBy } from '../collections/aggregate';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { countWeekdaysInRange, type DateRange } from '../dates/dateRange';
import { addDays, getWeekday, listWeekdays, type LocalDate } from '../dates/localDate';
import type { BookPass, QuotaRule } from './book';

export type QuotaSettings = Omit<QuotaRule, 'effectiveDate'>;

const NO_QUOTA: QuotaSettings = { dailyQuota: null, weekdays: listWeekdays(0), paused: false };

export function getLatestRule(pass: BookPass): QuotaSettings {
  return pass.quotaRules.at(-1) ?? NO_QUOTA;
}

function getActiveQuota(rule: QuotaSettings): number {
  return rule.paused ? 0 : (rule.dailyQuota ?? 0);
}

export function getRuleOnDate(pass: BookPass, date: LocalDate): QuotaSettings {
  let effectiveRule = NO_QUOTA;
  for (const rule of pass.quotaRules) {
    if (rule.effectiveDate <= date) {
      effectiveRule = rule;
    }
  }
  return effectiveRule;
}

/** Returns the quota that the rules set for `date`; 0 on a rest day or a paused day. */
export function getScheduledUnits(pass: BookPass, date: LocalDate): number {
  const rule = getRuleOnDate(pass, date);
  return rule.weekdays.includes(getWeekday(date)) ? getActiveQuota(rule) : 0;
}

/** Returns the quota of `date`, limited to the `remainingUnits` at its start. */
export function getRequiredUnits(pass: BookPass, date: LocalDate, remainingUnits: number): number {
  return Math.min(getScheduledUnits(pass, date), remainingUnits);
}

function hasSameSettings(rule: QuotaSettings, otherRule = NO_QUOTA): boolean {
  return (
    rule.dailyQuota === otherRule.dailyQuota &&
    rule.paused === otherRule.paused &&
    rule.weekdays.join() === otherRule.weekdays.join()
  );
}

/** Returns the last date, up to `maxDate` if given, on which a quota was set, changed or resumed. */
export function findQuotaChangeDate(
  { quotaRules }: BookPass,
  maxDate?: LocalDate | null,
): LocalDate | undefined {
  return quotaRules
    .filter((rule, index) => !hasSameSettings(rule, quotaRules[index - 1]))
    .filter(rule => getActiveQuota(rule) > 0 && (!maxDate || rule.effectiveDate <= maxDate))
    .at(-1)?.effectiveDate;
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

/** True if a quota took effect before `today`. */
export function hasQuotaHistory(pass: BookPass, today: LocalDate): boolean {
  return pass.quotaRules.some(rule => rule.dailyQuota !== null && rule.effectiveDate < today);
}

/** Applies `changes` from `date`, or from a later `quotaStart`. Earlier dates keep their rules. */
export function applyQuotaChange(
  pass: BookPass,
  changes: Partial<QuotaSettings>,
  date: LocalDate,
): BookPass {
  const latestRule = pass.quotaRules.at(-1);
  const settings = { ...getLatestRule(pass), ...changes };
  // A change during a pause that starts tomorrow must not bring that pause forward.
  const minDate =
    latestRule?.paused && settings.paused ? latestRule.effectiveDate : pass.quotaStart;
  const effectiveDate = getLaterDate(date, minDate);
  const earlierRules = pass.quotaRules.filter(earlier => earlier.effectiveDate < effectiveDate);
  const isRedundant = hasSameSettings(settings, earlierRules.at(-1));
  return {
    ...pass,
    quotaRules: isRedundant ? earlierRules : [...earlierRules, { ...settings, effectiveDate }],
  };
}

/**
 * Pauses the dates from `startDate` to the day before `today`, if there are any, and repeats the
 * current rule from `today`. Other dates keep their rules.
 */
export function pausePastDates(pass: BookPass, startDate: LocalDate, today: LocalDate): BookPass {
  const effectiveDate = getLaterDate(startDate, pass.quotaStart);
  if (!hasQuotaHistory(pass, today)) {
    return pass;
  }
  const todayRule = { ...getRuleOnDate(pass, today), effectiveDate: today };
  const pastRules = [
    ...pass.quotaRules.filter(rule => rule.effectiveDate < effectiveDate),
    { ...todayRule, effectiveDate, paused: true },
  ];
  const quotaRules = [
    ...pastRules.filter(rule => rule.effectiveDate < today),
    todayRule,
    ...pass.quotaRules.filter(rule => rule.effectiveDate > today),
  ];
  return { ...pass, quotaRules };
}

/** An earlier `quotaStart` extends the rule that the pass began with. A later one drops the rules before it. */
export function moveQuotaStart(pass: BookPass, quotaStart: LocalDate): BookPass {
  const firstSharedDate = getLaterDate(pass.quotaStart, quotaStart);
  const quotaRules = [
    { ...getRuleOnDate(pass, firstSharedDate), effectiveDate: quotaStart },
    ...pass.quotaRules.filter(rule => rule.effectiveDate > firstSharedDate),
  ];
  return { ...pass, quotaStart, quotaRules };
}
