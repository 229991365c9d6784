import type { Unsubscribe } from '../services/AppLifecycle';

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
