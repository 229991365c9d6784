import type { AppData } from '../domain/appData';
import { listPendingAlerts } from '../domain/reminders/pendingAlerts';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { toNotificationRequest, type NotificationRequest } from './notificationContent';
import { createSerialQueue } from './serialQueue';
import { combineSubscriptions } from './subscriptions';

/**
 * A notification that became due less than this long ago is being delivered, and is not cancelled.
 * The end of a Pomodoro changes the store at the instant that its last alert is due.
 */
const DELIVERY_GRACE_MS = 5000;

/** Keeps the scheduled notifications equal to `listPendingAlerts`. */
export function startNotificationSync(
  store: AppStore,
  { notifier, lifecycle }: Services,
): Unsubscribe {
  const enqueueTask = createSerialQueue();
  let scheduledById = new Map<string, NotificationRequest>();
  let reconciledData: AppData | undefined;

  function isBeingDelivered(id: string): boolean {
    const notification = scheduledById.get(id)?.notification;
    if (!notification || notification.repeatsDaily) {
      return false;
    }
    const overdueMs = Date.now() - notification.fireAtMs;
    return overdueMs >= 0 && overdueMs < DELIVERY_GRACE_MS;
  }

  async function cancelObsoleteNotifications(
    pendingIds: readonly string[],
    requests: readonly NotificationRequest[],
  ) {
    const expectedIds = new Set([
      ...requests.map(({ notification }) => notification.id),
      ...[...scheduledById.keys()].filter(isBeingDelivered),
    ]);
    scheduledById = new Map([...scheduledById].filter(([id]) => expectedIds.has(id)));

    const obsoleteIds = pendingIds.filter(id => !expectedIds.has(id));
    await Promise.all(obsoleteIds.map(id => notifier.cancelNotification(id)));
  }

  async function scheduleRequest(request: NotificationRequest) {
    const { id } = request.notification;
    try {
      await notifier.scheduleNotification(request.notification, request.options);
      scheduledById.set(id, request);
    } catch (error) {
      logWarning(`scheduleNotification failed for id ${id}`, error);
    }
  }

  function hasChanged(request: NotificationRequest): boolean {
    return JSON.stringify(request) !== JSON.stringify(scheduledById.get(request.notification.id));
  }

  async function reconcileNotifications(scope: 'changed' | 'all') {
    // Consecutive actions enqueue one task each, and the first of those reads the final state.
    if (scope === 'changed' && store.getState() === reconciledData) {
      return;
    }
    const { permission } = await notifier.getStatus();
    const pendingIds = await notifier.getPendingIds();
    const data = store.getState();
    reconciledData = data;
    const alerts = permission === 'granted' ? listPendingAlerts(data, Date.now()) : [];
    const requests = alerts.map(alert => toNotificationRequest(alert, data));

    // Cancelling first keeps the pending count within the platform's limit.
    await cancelObsoleteNotifications(pendingIds, requests);
    for (const request of requests) {
      if (scope === 'all' || !pendingIds.includes(request.notification.id) || hasChanged(request)) {
        await scheduleRequest(request);
      }
    }
  }

  function enqueueReconciliation(scope: 'changed' | 'all') {
    enqueueTask(() => reconcileNotifications(scope)).catch(error =>
      logWarning('reconcileNotifications failed', error),
    );
  }

  enqueueReconciliation('all');
  return combineSubscriptions([
    store.subscribe(() => enqueueReconciliation('changed')),
    notifier.subscribeToPermissionAnswer(() => enqueueReconciliation('all')),
    // In the background the exact-alarm permission can change, and Android's daily repeat can drift.
    lifecycle.subscribeToResume(() => enqueueReconciliation('all')),
  ]);
}
