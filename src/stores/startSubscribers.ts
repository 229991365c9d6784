import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';
import { startCoverCleanup } from './coverCleanup';
import { startEntitlementSync } from './entitlementSync';
import { startLanguageSync } from './languageSync';
import { startNotificationSync } from './notificationSync';
import { startSaveRetry } from './saveRetry';
import { combineSubscriptions } from './subscriptions';
import { startTimerSync } from './timerSync';

/** Starts the subscribers that keep `services` and `store` consistent. */
export function startSubscribers(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions([
    startSaveRetry(store, services),
    startLanguageSync(store, services),
    startNotificationSync(store, services),
    startTimerSync(store, services),
    startEntitlementSync(store, services),
    startCoverCleanup(store, services),
  ]);
}
