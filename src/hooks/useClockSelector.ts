import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import type { AppData } from '../domain/appData';
import { MS_PER_MINUTE } from '../domain/dates/timeUnits';
import type { Unsubscribe } from '../services/AppLifecycle';
import { combineSubscriptions } from '../stores/subscriptions';

/** Calls `listener` at the start of each minute, which also detects a changed clock or time zone. */
function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}

/** Like `useAppData`, for a `selector` that also depends on the time. It must return a primitive. */
export function useClockSelector<T>(selector: (data: AppData, nowMs: number) => T): T {
  const store = useAppStore();
  const { lifecycle } = useServices();
  const subscribeToChanges = useCallback(
    (listener: () => void) =>
      combineSubscriptions([
        store.subscribe(listener),
        subscribeToMinutes(listener),
        // JavaScript timers stop in the background, so a resume also reads the clock.
        lifecycle.subscribeToResume(listener),
      ]),
    [store, lifecycle],
  );

  return useSyncExternalStore(subscribeToChanges, () => selector(store.getState(), Date.now()));
}
