import type { AppData } from '../appData';
import { addDays } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import { toStudyDate, toTimestampMs } from '../dates/studyDate';
import { MS_PER_HOUR } from '../dates/timeUnits';
import type { Plan } from '../plans/plan';
import { listPlanReminders } from '../plans/planReminders';
import type { PomodoroPhase } from '../timer/pomodoro';
import { getOriginMs, listPhaseChanges, type TimerSession } from '../timer/timerSession';
import { listUpcomingStatuses, type TimerStatus } from './timerStatus';

/** Android's limit; iOS allows 64. */
const MAX_PENDING_COUNT = 50;

/** The running time after which a stopwatch asks whether the student is still studying. */
export const STOPWATCH_CHECK_MS = 3 * MS_PER_HOUR;

/** A notification without its text. `id` stays the same when `fireAtMs` moves. */
export type PendingAlert = { id: string; fireAtMs: number } & (
  | { kind: 'phaseChange'; session: TimerSession; nextPhase: PomodoroPhase | null }
  | { kind: 'stopwatchCheck' }
  | { kind: 'dailyReminder' }
  | { kind: 'planReminder'; plan: Plan }
  | TimerStatus
);

export function listPhaseAlerts(session: TimerSession, nowMs: number): PendingAlert[] {
  return listPhaseChanges(session, nowMs).map(({ occursAtMs, nextPhase }) => ({
    kind: 'phaseChange',
    id: `timer-${session.startedAtMs}-${nextPhase?.index ?? 'end'}`,
    fireAtMs: occursAtMs,
    session,
    nextPhase,
  }));
}

function listTimerAlerts(
  session: TimerSession | null,
  nowMs: number,
  hasPhaseStatuses: boolean,
): PendingAlert[] {
  if (session?.status !== 'running') {
    return [];
  }
  if (session.pomodoro) {
    const statuses = hasPhaseStatuses ? listUpcomingStatuses(session, nowMs) : [];
    return [...listPhaseAlerts(session, nowMs), ...statuses];
  }
  const fireAtMs = getOriginMs(session) + STOPWATCH_CHECK_MS;
  const id = `timer-${session.startedAtMs}-check`;
  return fireAtMs > nowMs ? [{ kind: 'stopwatchCheck', id, fireAtMs }] : [];
}

function createDailyAlert(time: LocalTime, nowMs: number): PendingAlert {
  const calendarDate = toStudyDate(nowMs, 0);
  const todayMs = toTimestampMs(calendarDate, time, 0);
  const fireAtMs = todayMs > nowMs ? todayMs : toTimestampMs(addDays(calendarDate, 1), time, 0);
  return { kind: 'dailyReminder', id: 'daily-reminder', fireAtMs };
}

/**
 * Returns what should be scheduled at `nowMs`. `hasPhaseStatuses` adds the ongoing notification of
 * each later Pomodoro phase. Plan reminders get the slots that the others leave.
 */
export function listPendingAlerts(
  data: AppData,
  nowMs: number,
  hasPhaseStatuses = false,
): PendingAlert[] {
  const { reminderEnabled, reminderTime } = data.settings;
  const priorityAlerts = [
    ...listTimerAlerts(data.timerSession, nowMs, hasPhaseStatuses),
    ...(reminderEnabled ? [createDailyAlert(reminderTime, nowMs)] : []),
  ];
  const planAlerts = listPlanReminders(data, nowMs, MAX_PENDING_COUNT - priorityAlerts.length).map(
    ({ plan, fireAtMs }): PendingAlert => ({
      kind: 'planReminder',
      id: `plan-${plan.id}`,
      fireAtMs,
      plan,
    }),
  );
  return [...priorityAlerts, ...planAlerts];
}
