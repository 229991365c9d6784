import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';

export function startTimerSync(_store: AppStore, _services: Services): Unsubscribe {
  return () => {};
}
