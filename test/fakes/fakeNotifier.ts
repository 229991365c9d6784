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
  const ongoingById = new Map();
  const permissionResults = createEmitter();
  const presses = createEmitter();

  /** As on Android, the timeout runs from the delivery, so a delay postpones the removal. */
  function showOngoingNotification(notification, delayMs) {
    const { chronometer } = notification.ongoing;
    const removeAtMs =
      chronometer?.direction === 'down' ? chronometer.zeroAtMs + delayMs : Infinity;
    ongoingById.set(notification.id, { notification, removeAtMs });
  }

  function assertSupported(notification) {
    if (notification?.ongoing && !notifier.supportsOngoingNotification) {
      throw new Error(
        `Notification ${notification.id} is ongoing, but supportsOngoingNotification is false`,
      );
    }
  }

  function deliverDueNotifications() {
    for (const [id, { notification, deliverAtMs }] of pendingById) {
      if (deliverAtMs <= Date.now() && !notification.repeatsDaily) {
        pendingById.delete(id);
        if (notification.ongoing) {
          showOngoingNotification(notification, deliverAtMs - notification.fireAtMs);
        } else {
          delivered.push(notification);
        }
      }
    }
  }

  const notifier = {
    permission: 'granted',
    /** If set, the next `requestPermission` changes `permission` to it. */
    promptResult: null,
    canScheduleExactly: true,
    supportsVibrationPatterns: false,
    supportsOngoingNotification: false,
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
    listOngoing() {
      deliverDueNotifications();
      return [...ongoingById.values()]
        .filter(({ removeAtMs }) => removeAtMs > Date.now())
        .map(({ notification }) => notification);
    },
    pressNotification: presses.emitEvent,

    getStatus: async () => ({
      permission: notifier.permission,
      canScheduleExactly: notifier.canScheduleExactly,
    }),
    async requestPermission() {
      // The result arrives after the reconciliation that the same tap started.
      if (notifier.promptResult) {
        await new Promise(resolve => setTimeout(resolve));
        notifier.permission = notifier.promptResult;
        notifier.promptResult = null;
        permissionResults.emitEvent();
      }
      return notifier.permission;
    },
    subscribeToPermissionResult: permissionResults.addListener,
    openNotificationSettings: jest.fn(async () => {}),
    openExactAlarmSettings: jest.fn(async () => {}),

    async scheduleNotification(notification, options) {
      const { id, fireAtMs } = notification;
      assertSupported(notification);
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
    async setOngoingNotification(notification) {
      assertSupported(notification);
      deliverDueNotifications();
      ongoingById.clear();
      if (notification) {
        showOngoingNotification(notification, 0);
      }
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
