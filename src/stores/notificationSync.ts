import type { AppData } from '../domain/appData';
import { listPendingAlerts } from '../domain/reminders/pendingAlerts';
import { getCurrentStatus } from '../domain/reminders/timerStatus';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { LocalNotification } from '../services/Notifier';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { toNotificationRequest, type NotificationRequest } from './notificationContent';
import { createSerialQueue } from './serialQueue';
import { combineSubscriptions } from './subscriptions';
import { rejectOnTimeout } from './timeout';
import { startTimerSignals } from './timerSignals';

/**
 * A notification that became due less than this long ago is being delivered, and is not cancelled.
 * The end of a Pomodoro changes the store at the instant that its last alert is due.
 */
const DELIVERY_GRACE_MS = 5000;

/** A `getStatus` call that never settles would block every later reconciliation. */
const STATUS_TIMEOUT_MS = 5000;

/** `all` also rewrites the notifications that appear to be up to date. */
type Scope = 'changed' | 'all';

/** Keeps the scheduled notifications equal to `listPendingAlerts`, and the ongoing one to `getCurrentStatus`. */
export function startNotificationSync(store: AppStore, services: Services): Unsubscribe {
  const { notifier, lifecycle } = services;
  const enqueueTask = createSerialQueue();
  let scheduledById = new Map<string, NotificationRequest>();
  let ongoingJson: string | undefined;
  let reconciledData: AppData | undefined;

  function isBeingDelivered(id: string): boolean {
    const notification = scheduledById.get(id)?.notification;
    if (!notification || notification.repeatsDaily || notification.ongoing) {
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

  async function updateOngoingNotification(notification: LocalNotification | null, scope: Scope) {
    const json = JSON.stringify(notification);
    if (scope === 'changed' && json === ongoingJson) {
      return;
    }
    try {
      await notifier.setOngoingNotification(notification);
      ongoingJson = json;
    } catch (error) {
      logWarning('setOngoingNotification failed', error);
    }
  }

  async function reconcileNotifications(scope: Scope) {
    // Consecutive actions enqueue one task each, and the first of those reads the final state.
    if (scope === 'changed' && store.getState() === reconciledData) {
      return;
    }
    const { permission, canScheduleExactly } = await rejectOnTimeout(
      notifier.getStatus(),
      STATUS_TIMEOUT_MS,
    );
    const pendingIds = await notifier.getPendingIds();
    const data = store.getState();
    reconciledData = data;
    const nowMs = Date.now();
    const hasStatus = permission === 'granted' && notifier.supportsOngoingNotification;
    // A status expires a fixed time after its delivery, so a late one would outlast its phase.
    const hasPhaseStatuses = hasStatus && canScheduleExactly;
    const status = hasStatus ? getCurrentStatus(data.timerSession, nowMs, hasPhaseStatuses) : null;
    const alerts = permission === 'granted' ? listPendingAlerts(data, nowMs, hasPhaseStatuses) : [];
    const requests = alerts.map(alert => toNotificationRequest(alert, data));

    // Cancelling first keeps the pending count within the platform's limit.
    await cancelObsoleteNotifications(pendingIds, requests);
    await updateOngoingNotification(
      status && toNotificationRequest(status, data).notification,
      scope,
    );
    for (const request of requests) {
      if (scope === 'all' || !pendingIds.includes(request.notification.id) || hasChanged(request)) {
        await scheduleRequest(request);
      }
    }
  }

  function enqueueReconciliation(scope: Scope) {
    enqueueTask(() => reconcileNotifications(scope)).catch(error =>
      logWarning('reconcileNotifications failed', error),
    );
  }

  enqueueReconciliation('all');
  return combineSubscriptions([
    startTimerSignals(store, services, request => !hasChanged(request)),
    store.subscribe(() => enqueueReconciliation('changed')),
    notifier.subscribeToPermissionResult(() => enqueueReconciliation('all')),
    // In the background the exact-alarm permission can change, and Android's daily repeat can drift.
    lifecycle.subscribeToResume(() => enqueueReconciliation('all')),
  ]);
}
