import type { AppData } from '../appData';
import { listItemsInRange } from '../collections/monthlyLists';
import { getTrailingRange } from '../dates/dateRange';
import { addDays } from '../dates/localDate';
import { getHour, type LocalTime } from '../dates/localTime';
import { toStudyDate, toTimestampMs } from '../dates/studyDate';
import { DAYS_PER_WEEK, MS_PER_MINUTE } from '../dates/timeUnits';
import { isPlusActive } from '../entitlement/entitlement';
import { isSubjectArchived } from '../subjects/subject';
import type { Plan, PlanTemplate } from './plan';
import { editPlan } from './planEdits';
import { endsBefore, listVersions } from './planSeries';
import { isPlanDone, listPlans, type PlanData } from './planStatus';

const LOOKAHEAD_WEEK_COUNT = 53;

interface PlanReminder {
  /** A stored plan or an occurrence; its `id` is stable. */
  plan: Plan;
  fireAtMs: number;
}

type PlanTiming = Pick<Plan, 'date' | 'startTime' | 'reminderOffsetMin'>;

/** Returns null for a plan without a reminder. */
export function getReminderMs(
  { date, startTime, reminderOffsetMin }: PlanTiming,
  dayStartHour: number,
): number | null {
  return startTime === null || reminderOffsetMin === null
    ? null
    : toTimestampMs(date, startTime, dayStartHour) - reminderOffsetMin * MS_PER_MINUTE;
}

export function hasReminderPassed(plan: PlanTiming, dayStartHour: number, nowMs: number): boolean {
  return (getReminderMs(plan, dayStartHour) ?? Infinity) <= nowMs;
}

/** True if the reminder time of `plan` has passed, and its start has not. */
export function canFallBackToStart(plan: PlanTiming, dayStartHour: number, nowMs: number): boolean {
  return (
    hasReminderPassed(plan, dayStartHour, nowMs) &&
    !hasReminderPassed({ ...plan, reminderOffsetMin: 0 }, dayStartHour, nowMs)
  );
}

/**
 * Moves to its plan's start each reminder that the edit from `previousData` to `editedData` set to
 * a past time. An unchanged reminder has already fired, and must not fire again.
 */
export function applyReminderFallbacks(
  previousData: AppData,
  editedData: PlanData,
  nowMs: number,
): PlanData {
  const { dayStartHour } = previousData.settings;
  const today = toStudyDate(nowMs, dayStartHour);
  const range = { startDate: today, endDate: addDays(today, 1) };
  const previousTimes = new Map(
    listPlans(previousData, range).map(plan => [plan.id, getReminderMs(plan, dayStartHour)]),
  );
  return listPlans(editedData, range)
    .filter(plan => getReminderMs(plan, dayStartHour) !== previousTimes.get(plan.id))
    .filter(plan => canFallBackToStart(plan, dayStartHour, nowMs))
    .reduce((data, plan) => editPlan(data, plan, { reminderOffsetMin: 0 }), editedData);
}

function hasActiveReminder({ subjects }: AppData, template: PlanTemplate): boolean {
  return template.reminderOffsetMin !== null && !isSubjectArchived(subjects, template.subjectId);
}

/**
 * Returns the next `maxCount` reminders after `nowMs` of plans that are not done, earliest first.
 * It searches LOOKAHEAD_WEEK_COUNT weeks, skips archived subjects, and returns none without Plus.
 */
export function listPlanReminders(data: AppData, nowMs: number, maxCount: number): PlanReminder[] {
  if (!isPlusActive(data.settings, nowMs)) {
    return [];
  }
  const { dayStartHour } = data.settings;
  const today = toStudyDate(nowMs, dayStartHour);
  const planSeries = data.planSeries.filter(series =>
    listVersions(series).some(version => hasActiveReminder(data, version)),
  );
  const reminders: PlanReminder[] = [];

  for (let weekCount = 1; weekCount <= LOOKAHEAD_WEEK_COUNT; weekCount++) {
    const week = getTrailingRange(addDays(today, weekCount * DAYS_PER_WEEK - 1), DAYS_PER_WEEK);
    reminders.push(
      ...listPlans({ ...data, planSeries }, week)
        .filter(plan => hasActiveReminder(data, plan) && !isPlanDone(data, plan))
        .flatMap(plan => {
          const fireAtMs = getReminderMs(plan, dayStartHour);
          return fireAtMs !== null && fireAtMs > nowMs ? { plan, fireAtMs } : [];
        }),
    );
    reminders.sort((first, second) => first.fireAtMs - second.fireAtMs);

    // An offset is at most one day, so no later plan's reminder precedes the week's last date.
    const lastReminder = reminders[maxCount - 1];
    if (lastReminder && toStudyDate(lastReminder.fireAtMs, dayStartHour) < week.endDate) {
      break;
    }
  }
  return reminders.slice(0, maxCount);
}

/**
 * Returns the distinct start times, ascending, of the upcoming plans whose reminder moves by one
 * calendar day if the day starts at `newHour`.
 */
export function listShiftedStartTimes(data: AppData, newHour: number, nowMs: number): LocalTime[] {
  if (!isPlusActive(data.settings, nowMs)) {
    return [];
  }
  const { dayStartHour } = data.settings;
  const laterHour = Math.max(dayStartHour, newHour);
  const startDate = toStudyDate(nowMs, laterHour);
  const endDate = addDays(startDate, LOOKAHEAD_WEEK_COUNT * DAYS_PER_WEEK);
  const isShifted = ({ startTime }: PlanTemplate) =>
    startTime !== null &&
    getHour(startTime) >= Math.min(dayStartHour, newHour) &&
    getHour(startTime) < laterHour;

  const plans = listItemsInRange(data.plans, { startDate, endDate })
    .filter(isShifted)
    .filter(plan => !isPlanDone(data, plan) && !hasReminderPassed(plan, laterHour, nowMs));
  const versions = data.planSeries
    .flatMap(listVersions)
    .filter(version => isShifted(version) && !endsBefore(version, startDate));
  const startTimes = [...plans, ...versions]
    .filter(template => hasActiveReminder(data, template))
    .flatMap(({ startTime }) => startTime ?? []);
  return [...new Set(startTimes)].sort();
}
