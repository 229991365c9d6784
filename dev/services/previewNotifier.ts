import type { NotificationTopic } from '../../src/domain/reminders/notificationTopic';
import type { Notifier, NotifierStatus } from '../../src/services/Notifier';
import { createEmitter } from '../../src/services/emitter';
import { logAlert } from './alertLog';

/** `setTimeout` stores its delay in 32 bits, and fires at once for a longer one (24.8 days). */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface PreviewNotifier extends Notifier {
  /** Stands in for a change in the system settings. */
  updateStatus(changes: Partial<NotifierStatus>): void;
}

/** Delivers to the control panel's log while the page is open. A daily repeat is delivered once. */
export function createPreviewNotifier(): PreviewNotifier {
  const timeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
  const permissionResults = createEmitter();
  const presses = createEmitter<NotificationTopic>();
  let status: NotifierStatus = { permission: 'granted', canScheduleExactly: true };

  function cancelTimeout(id: string) {
    clearTimeout(timeoutIds.get(id));
    timeoutIds.delete(id);
  }

  function scheduleTimeout(id: string, fireAtMs: number, callback: () => void) {
    const delayMs = fireAtMs - Date.now();
    const handleTimeout =
      delayMs > MAX_TIMEOUT_MS ? () => scheduleTimeout(id, fireAtMs, callback) : callback;
    cancelTimeout(id);
    timeoutIds.set(id, setTimeout(handleTimeout, Math.min(delayMs, MAX_TIMEOUT_MS)));
  }

  const notifier: PreviewNotifier = {
    supportsVibrationPatterns: false,
    supportsOngoingNotification: false,

    updateStatus(changes) {
      status = { ...status, ...changes };
      permissionResults.emitEvent();
    },
    getStatus: async () => status,
    requestPermission: async () => status.permission,
    subscribeToPermissionResult: permissionResults.addListener,
    openNotificationSettings: async () => logAlert('System settings: notifications'),
    openExactAlarmSettings: async () => logAlert('System settings: exact alarms'),

    async scheduleNotification(notification, options) {
      const { id, fireAtMs } = notification;
      scheduleTimeout(id, fireAtMs, () => notifier.displayNotification(notification, options));
    },
    async displayNotification({ id, title, body, topic }, { isVibrationOnly }) {
      cancelTimeout(id);
      logAlert(`${title} (${isVibrationOnly ? 'silent' : 'sound'}): ${body}`, () =>
        presses.emitEvent(topic),
      );
    },
    setOngoingNotification: async () => {},
    getPendingIds: async () => [...timeoutIds.keys()],
    cancelNotification: async id => cancelTimeout(id),
    cancelAllNotifications: async () => [...timeoutIds.keys()].forEach(cancelTimeout),

    subscribeToPress: presses.addListener,
  };
  return notifier;
}
