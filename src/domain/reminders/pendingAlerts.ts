import type { AppData } from '../appData';
import { addDays } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import { toStudyDate, toTimestampMs } from '../dates/studyDate';
import type { Plan } from '../plans/plan';
import { listPlanReminders } from '../plans/planReminders';
import type { PomodoroConfig, PomodoroPhase } from '../timer/pomodoro';
import { listPhaseChanges, type TimerSession } from '../timer/timerSession';

/** Android's limit; iOS allows 64. */
const MAX_PENDING_COUNT = 50;

/** A notification without its text. `id` stays the same when `fireAtMs` moves. */
export type PendingAlert = { id: string; fireAtMs: number } & (
  | { kind: 'timer'; pomodoro: PomodoroConfig; nextPhase: PomodoroPhase | null }
  | { kind: 'dailyReminder' }
  | { kind: 'planReminder'; plan: Plan }
);

export function listTimerAlerts(session: TimerSession | null, nowMs: number): PendingAlert[] {
  if (!session?.pomodoro) {
    return [];
  }
  const { pomodoro, startedAtMs } = session;
  return listPhaseChanges(session, nowMs).map(({ occursAtMs, nextPhase }) => ({
    kind: 'timer',
    id: `timer-${startedAtMs}-${nextPhase?.startMs ?? 'end'}`,
    fireAtMs: occursAtMs,
    pomodoro,
    nextPhase,
  }));
}

function createDailyAlert(time: LocalTime, nowMs: number): PendingAlert {
  const calendarDate = toStudyDate(nowMs, 0);
  const todayMs = toTimestampMs(calendarDate, time, 0);
  const fireAtMs = todayMs > nowMs ? todayMs : toTimestampMs(addDays(calendarDate, 1), time, 0);
  return { kind: 'dailyReminder', id: 'daily-reminder', fireAtMs };
}

/** Returns what should be scheduled at `nowMs`. Plan reminders get the slots that the others leave. */
export function listPendingAlerts(data: AppData, nowMs: number): PendingAlert[] {
  const { reminderEnabled, reminderTime } = data.settings;
  const priorityAlerts = [
    ...listTimerAlerts(data.timerSession, nowMs),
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
