import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { MS_PER_SECOND } from '../domain/dates/timeUnits';
import { getTimerProgress, type TimerProgress } from '../domain/timer/timerProgress';
import { getRunningMs, type TimerSession } from '../domain/timer/timerSession';
import type { Unsubscribe } from '../services/AppLifecycle';
import { combineSubscriptions } from '../stores/subscriptions';

/** Calls `listener` at each whole second of running time, so that the display skips no second. */
function subscribeToSeconds(session: TimerSession, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function handleTick() {
    const delayMs = MS_PER_SECOND - (getRunningMs(session, Date.now()) % MS_PER_SECOND);
    timeoutId = setTimeout(handleTick, delayMs);
    listener();
  }

  handleTick();
  return () => clearTimeout(timeoutId);
}

/** Re-renders the caller each second while `session` runs and the caller's screen is focused. */
export function useTimerProgress(session: TimerSession): TimerProgress {
  const { lifecycle } = useServices();
  const isTicking = useIsFocused() && session.status === 'running';
  const subscribeToClock = useCallback(
    (listener: () => void) =>
      combineSubscriptions(
        isTicking
          ? [subscribeToSeconds(session, listener), lifecycle.subscribeToResume(listener)]
          : [],
      ),
    [session, isTicking, lifecycle],
  );
  const runningSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(getRunningMs(session, Date.now()) / MS_PER_SECOND),
  );

  return getTimerProgress(session.pomodoro, runningSeconds * MS_PER_SECOND);
}
