import { isPomodoroFinished } from '../domain/timer/timerResult';
import { listPhaseChanges } from '../domain/timer/timerSession';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';
import { combineSubscriptions } from './subscriptions';
import { saveTimerCheckpoint, stopTimer } from './timerActions';

const CLOCK_CHECK_INTERVAL_MS = 1000;

/** Calls `listener` with the clock's previous reading when it is set back while the app is open. */
function subscribeToClockRollback(listener: (previousMs: number) => void): Unsubscribe {
  let lastReadingMs = Date.now();
  const intervalId = setInterval(() => {
    const previousMs = lastReadingMs;
    lastReadingMs = Date.now();
    if (lastReadingMs < previousMs) {
      listener(previousMs);
    }
  }, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Stores the session's checkpoints, stops a finished Pomodoro, and owns keep-awake. */
export function startTimerSync(store: AppStore, { keepAwake, lifecycle }: Services): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromClock: Unsubscribe | undefined;

  function syncTimer() {
    const nowMs = Date.now();
    const { timerSession: session, settings } = store.getState();
    const isRunning = session?.status === 'running';
    keepAwake.setKeepAwake(settings.silentMode && isRunning);

    unsubscribeFromClock?.();
    unsubscribeFromClock = isRunning
      ? subscribeToClockRollback(previousMs => saveTimerCheckpoint(store, previousMs))
      : undefined;

    clearTimeout(timeoutId);
    const lastChange = session && listPhaseChanges(session, nowMs).at(-1);
    if (lastChange) {
      timeoutId = setTimeout(syncTimer, lastChange.occursAtMs - nowMs);
    } else if (session && isPomodoroFinished(session, nowMs)) {
      stopTimer(store);
    }
  }

  function handleForeground() {
    saveTimerCheckpoint(store);
    syncTimer();
  }

  const unsubscribe = combineSubscriptions([
    store.subscribe((state, previous) => {
      if (state.timerSession !== previous.timerSession || state.settings !== previous.settings) {
        syncTimer();
      }
    }),
    lifecycle.subscribeToResume(handleForeground),
    lifecycle.subscribeToBackground(() => saveTimerCheckpoint(store)),
    () => clearTimeout(timeoutId),
    () => unsubscribeFromClock?.(),
  ]);
  // After subscribing, so that stopping a Pomodoro that ended before the launch releases keep-awake.
  handleForeground();
  return unsubscribe;
}
