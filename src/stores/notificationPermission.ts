import type { Notifier } from '../services/Notifier';
import { logWarning } from '../services/logger';

/** Resolves to whether the permission is granted. A failed request is logged, and resolves to false. */
export async function requestNotificationPermission(
  notifier: Pick<Notifier, 'requestPermission'>,
): Promise<boolean> {
  try {
    return (await notifier.requestPermission()) === 'granted';
  } catch (error) {
    logWarning('requestPermission failed', error);
    return false;
  }
}
