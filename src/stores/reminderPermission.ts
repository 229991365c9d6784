import type { AppData } from '../domain/appData';
import { listPendingAlerts } from '../domain/reminders/pendingAlerts';
import type { Notifier } from '../services/Notifier';
import { requestNotificationPermission } from './notificationPermission';

/**
 * A backup file or the phone's own backup can bring reminders to a phone that has never been asked
 * for their permission. A timer asks for it when it starts.
 */
export function requestReminderPermission(
  data: AppData,
  notifier: Pick<Notifier, 'requestPermission'>,
): void {
  if (listPendingAlerts({ ...data, timerSession: null }, Date.now()).length > 0) {
    requestNotificationPermission(notifier);
  }
}
