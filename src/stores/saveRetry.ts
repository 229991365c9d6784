import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';
import { combineSubscriptions } from './subscriptions';

const RETRY_INTERVAL_MS = 5000;

/** Repeats a failed save until it succeeds, and once more before the background stops the timer. */
export function startSaveRetry({ persistence }: AppStore, { lifecycle }: Services): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Runs after each save, because each one sets the status. */
  function scheduleRetry() {
    clearTimeout(timeoutId);
    if (persistence.status.getState().hasSaveFailed) {
      timeoutId = setTimeout(persistence.saveChanges, RETRY_INTERVAL_MS);
    }
  }

  scheduleRetry();
  return combineSubscriptions([
    persistence.status.subscribe(scheduleRetry),
    lifecycle.subscribeToBackground(persistence.saveChanges),
    () => clearTimeout(timeoutId),
  ]);
}
