import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';
import { startLanguageSync } from './languageSync';
import { combineSubscriptions } from './subscriptions';

/** Starts the subscribers that keep `services` and `store` consistent. */
export function startSubscribers(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions([startLanguageSync(store, services)]);
}
