import type { AppData } from '../appData';
import { getTrailingRange } from '../dates/dateRange';
import { addDays } from '../dates/localDate';
import { toStudyDate, toTimestampMs } from '../dates/studyDate';
import { DAYS_PER_WEEK, MS_PER_MINUTE } from '../dates/timeUnits';
import { isPlusActive } from '../entitlement/entitlement';
import type { Plan } from './plan';
import { listVersions } from './planSeries';
import { isPlanDone, listPlans } from './planStatus';

const LOOKAHEAD_WEEK_COUNT = 53;

export interface PlanReminder {
  /** A stored plan or an occurrence; its `id` is stable. */
  plan: Plan;
  fireAtMs: number;
}

function getReminder(plan: Plan, dayStartHour: number): PlanReminder | null {
  if (plan.startTime === null || plan.reminderOffsetMin === null) {
    return null;
  }
  const startMs = toTimestampMs(plan.date, plan.startTime, dayStartHour);
  return { plan, fireAtMs: startMs - plan.reminderOffsetMin * MS_PER_MINUTE };
}

/**
 * Returns the next `maxCount` reminders after `nowMs` of plans that are not done, earliest first.
 * It searches LOOKAHEAD_WEEK_COUNT weeks, and returns none unless Plus is active.
 */
export function listPlanReminders(data: AppData, nowMs: number, maxCount: number): PlanReminder[] {
  if (!isPlusActive(data.settings, nowMs)) {
    return [];
  }
  const { dayStartHour } = data.settings;
  const today = toStudyDate(nowMs, dayStartHour);
  const planSeries = data.planSeries.filter(series =>
    listVersions(series).some(version => version.reminderOffsetMin !== null),
  );
  const reminders: PlanReminder[] = [];

  for (let weekCount = 1; weekCount <= LOOKAHEAD_WEEK_COUNT; weekCount++) {
    const week = getTrailingRange(addDays(today, weekCount * DAYS_PER_WEEK - 1), DAYS_PER_WEEK);
    reminders.push(
      ...listPlans({ ...data, planSeries }, week)
        .filter(plan => !isPlanDone(data, plan))
        .flatMap(plan => getReminder(plan, dayStartHour) ?? [])
        .filter(({ fireAtMs }) => fireAtMs > nowMs),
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
