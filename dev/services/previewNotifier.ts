import type { NotificationTopic } from '../../src/domain/reminders/notificationTopic';
import type { Notifier, NotifierStatus } from '../../src/services/Notifier';
import { createEmitter } from '../../src/services/emitter';
import { logAlert } from './alertLog';

interface PreviewNotifier extends Notifier {
  /** Stands in for a change in the system settings. */
  updateStatus(changes: Partial<NotifierStatus>): void;
}

/** Delivers to the control panel's log while the page is open. A daily repeat is delivered once. */
export function createPreviewNotifier(): PreviewNotifier {
  const timeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
  const permissionAnswers = createEmitter();
  const presses = createEmitter<NotificationTopic>();
  let status: NotifierStatus = { permission: 'granted', canScheduleExactly: true };

  function cancelTimeout(id: string) {
    clearTimeout(timeoutIds.get(id));
    timeoutIds.delete(id);
  }

  const notifier: PreviewNotifier = {
    supportsVibrationPatterns: false,

    updateStatus(changes) {
      status = { ...status, ...changes };
      permissionAnswers.emitEvent();
    },
    getStatus: async () => status,
    requestPermission: async () => status.permission,
    subscribeToPermissionAnswer: permissionAnswers.addListener,
    openNotificationSettings: async () => logAlert('System settings: notifications'),
    openExactAlarmSettings: async () => logAlert('System settings: exact alarms'),

    async scheduleNotification(notification, options) {
      const { id, fireAtMs } = notification;
      cancelTimeout(id);
      timeoutIds.set(
        id,
        setTimeout(
          () => notifier.displayNotification(notification, options),
          fireAtMs - Date.now(),
        ),
      );
    },
    async displayNotification({ id, title, body, topic }, { isVibrationOnly }) {
      cancelTimeout(id);
      logAlert(`${title} (${isVibrationOnly ? 'silent' : 'sound'}): ${body}`, () =>
        presses.emitEvent(topic),
      );
    },
    getPendingIds: async () => [...timeoutIds.keys()],
    cancelNotification: async id => cancelTimeout(id),
    cancelAllNotifications: async () => [...timeoutIds.keys()].forEach(cancelTimeout),

    subscribeToPress: presses.addListener,
  };
  return notifier;
}
