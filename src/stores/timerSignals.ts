import { listPhaseAlerts, type PendingAlert } from '../domain/reminders/pendingAlerts';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { toNotificationRequest, type NotificationRequest } from './notificationContent';
import { combineSubscriptions } from './subscriptions';
import { rejectOnTimeout } from './timeout';

/** A timeout that is later than this was suspended, and the notification has alerted meanwhile. */
const MAX_ALERT_DELAY_MS = 2000;
/** How long a phase change waits for the notifier before it vibrates directly. */
const NOTIFIER_TIMEOUT_MS = 500;

/**
 * Signals each phase change in the foreground. It adds only what the scheduled notification does
 * not give, so that the student is alerted once.
 */
export function startTimerSignals(
  store: AppStore,
  { notifier, haptics, lifecycle }: Services,
  isScheduled: (request: NotificationRequest) => boolean,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let nextAlert: PendingAlert | undefined;

  /** Displays `request` unless its trigger does so on time. Resolves to whether either vibrates. */
  async function ensureNotification(request: NotificationRequest): Promise<boolean> {
    const { notification, options } = request;
    const hasTrigger = isScheduled(request);
    const { permission, canScheduleExactly } = await notifier.getStatus();
    if (permission === 'denied') {
      return false;
    }
    if (!hasTrigger || !canScheduleExactly) {
      await notifier.displayNotification(notification, options);
    }
    const hasVibration = notifier.supportsVibrationPatterns || !options.isVibrationOnly;
    return hasVibration && !(await haptics.isRingerMuted());
  }

  async function signalPhaseChange(alert: PendingAlert) {
    const request = toNotificationRequest(alert, store.getState());
    const hasVibrated = await rejectOnTimeout(
      ensureNotification(request),
      NOTIFIER_TIMEOUT_MS,
    ).catch(error => logWarning('ensureNotification failed', error));
    if (!hasVibrated) {
      haptics.playPattern(request.options.vibrationPattern);
    }
  }

  /** Also runs on a change of the session, which at the end of a Pomodoro can precede the timeout. */
  function syncSignals() {
    const nowMs = Date.now();
    const session = lifecycle.isInForeground() ? store.getState().timerSession : null;
    if (
      nextAlert &&
      nowMs >= nextAlert.fireAtMs &&
      nowMs <= nextAlert.fireAtMs + MAX_ALERT_DELAY_MS
    ) {
      signalPhaseChange(nextAlert);
    }

    clearTimeout(timeoutId);
    [nextAlert] = session ? listPhaseAlerts(session, nowMs) : [];
    if (nextAlert) {
      timeoutId = setTimeout(syncSignals, nextAlert.fireAtMs - nowMs);
    }
  }

  syncSignals();
  return combineSubscriptions([
    store.subscribe((state, previous) => {
      if (state.timerSession !== previous.timerSession) {
        syncSignals();
      }
    }),
    lifecycle.subscribeToResume(syncSignals),
    lifecycle.subscribeToBackground(syncSignals),
    () => clearTimeout(timeoutId),
  ]);
}
