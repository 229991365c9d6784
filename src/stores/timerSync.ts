import { listTimerAlerts, type PendingAlert } from '../domain/reminders/pendingAlerts';
import { isPomodoroFinished } from '../domain/timer/timerResult';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { toNotificationRequest } from './notificationContent';
import { combineSubscriptions } from './subscriptions';
import { stopTimer } from './timerActions';

/** A timeout that is later than this was suspended in the background, where the notification alerted. */
const MAX_ALERT_DELAY_MS = 2000;

/** Signals phase changes in the foreground, stops a finished Pomodoro, and owns keep-awake. */
export function startTimerSync(
  store: AppStore,
  { notifier, haptics, keepAwake, lifecycle }: Services,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Adds only what the scheduled notification does not give, so that `alert` is signalled once. */
  async function signalPhaseChange(alert: PendingAlert) {
    const { notification, options } = toNotificationRequest(alert, store.getState());
    const { permission, canScheduleExactly } = await notifier.getStatus();

    if (
      permission === 'denied' ||
      (options.isVibrationOnly && !notifier.supportsVibrationPatterns)
    ) {
      haptics.playPattern(options.vibrationPattern);
    } else if (!canScheduleExactly) {
      await notifier.displayNotification(notification, options);
    }
  }

  function handleTimeout(alert: PendingAlert) {
    const nowMs = Date.now();
    // Negative if the clock was set backwards; `syncTimer` then waits for the same alert again.
    const delayMs = nowMs - alert.fireAtMs;
    if (delayMs >= 0 && delayMs <= MAX_ALERT_DELAY_MS && lifecycle.isInForeground()) {
      signalPhaseChange(alert).catch(error => logWarning('signalPhaseChange failed', error));
    }
    syncTimer(nowMs);
  }

  function syncTimer(nowMs: number) {
    const { timerSession: session, settings } = store.getState();
    keepAwake.setKeepAwake(settings.silentMode && session?.status === 'running');

    clearTimeout(timeoutId);
    const [nextAlert] = listTimerAlerts(session, nowMs);
    if (nextAlert) {
      timeoutId = setTimeout(() => handleTimeout(nextAlert), nextAlert.fireAtMs - nowMs);
    } else if (session && isPomodoroFinished(session, nowMs)) {
      stopTimer(store);
    }
  }

  syncTimer(Date.now());
  return combineSubscriptions([
    store.subscribe((state, previous) => {
      if (state.timerSession !== previous.timerSession || state.settings !== previous.settings) {
        syncTimer(Date.now());
      }
    }),
    lifecycle.subscribeToResume(() => syncTimer(Date.now())),
    () => clearTimeout(timeoutId),
  ]);
}
