import { createEmitter } from '../../src/services/emitter';

/** Android's limit, the lower of the two platforms. */
const MAX_PENDING_COUNT = 50;
const EXACT_DELAY_MS = 100;
const INEXACT_DELAY_MS = 10 * 60_000;

/**
 * Delivers by the clock, also while the app is in the background or killed. Each element of
 * `listPending()` and `listDelivered()` is a notification merged with its alert options.
 */
export function createFakeNotifier() {
  const pendingById = new Map();
  const delivered = [];
  const permissionAnswers = createEmitter();
  const presses = createEmitter();

  function deliverDueNotifications() {
    for (const [id, { notification, deliverAtMs }] of pendingById) {
      if (deliverAtMs <= Date.now() && !notification.repeatsDaily) {
        pendingById.delete(id);
        delivered.push(notification);
      }
    }
  }

  const notifier = {
    permission: 'granted',
    /** If set, the next `requestPermission` changes `permission` to it. */
    promptAnswer: null,
    canScheduleExactly: true,
    supportsVibrationPatterns: false,
    shouldFailScheduling: false,
    /** The topic of the press that launches the app. */
    launchTopic: null,

    listPending() {
      deliverDueNotifications();
      return [...pendingById.values()]
        .map(({ notification }) => notification)
        .sort((first, second) => first.fireAtMs - second.fireAtMs);
    },
    listDelivered() {
      deliverDueNotifications();
      return delivered;
    },
    pressNotification: presses.emitEvent,

    getStatus: async () => ({
      permission: notifier.permission,
      canScheduleExactly: notifier.canScheduleExactly,
    }),
    async requestPermission() {
      // The answer arrives after the reconciliation that the same tap started.
      if (notifier.promptAnswer) {
        await new Promise(resolve => setTimeout(resolve));
        notifier.permission = notifier.promptAnswer;
        notifier.promptAnswer = null;
        permissionAnswers.emitEvent();
      }
      return notifier.permission;
    },
    subscribeToPermissionAnswer: permissionAnswers.addListener,
    openNotificationSettings: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),

    async scheduleNotification(notification, options) {
      const { id, fireAtMs } = notification;
      if (notifier.shouldFailScheduling) {
        throw new Error('The call was rejected because shouldFailScheduling is true');
      }
      if (fireAtMs <= Date.now()) {
        throw new RangeError(`fireAtMs (${fireAtMs}) must be after now (${Date.now()})`);
      }
      if (notifier.listPending().length >= MAX_PENDING_COUNT && !pendingById.has(id)) {
        throw new RangeError(`Notification ${id} exceeds the limit of ${MAX_PENDING_COUNT}`);
      }
      pendingById.set(id, {
        notification: { ...notification, ...options },
        deliverAtMs: fireAtMs + (notifier.canScheduleExactly ? EXACT_DELAY_MS : INEXACT_DELAY_MS),
      });
    },
    async displayNotification(notification, options) {
      await notifier.cancelNotification(notification.id);
      delivered.push({ ...notification, ...options });
    },
    getPendingIds: async () => notifier.listPending().map(({ id }) => id),
    async cancelNotification(id) {
      deliverDueNotifications();
      pendingById.delete(id);
    },
    async cancelAllNotifications() {
      deliverDueNotifications();
      pendingById.clear();
    },

    subscribeToPress(listener) {
      const unsubscribe = presses.addListener(listener);
      if (notifier.launchTopic) {
        listener(notifier.launchTopic);
      }
      return unsubscribe;
    },
  };
  return notifier;
}
