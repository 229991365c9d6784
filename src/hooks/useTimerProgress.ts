import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { MS_PER_SECOND } from '../domain/dates/timeUnits';
import type { PomodoroConfig } from '../domain/timer/pomodoro';
import { getTimerProgress, type TimerProgress } from '../domain/timer/timerProgress';
import {
  getDisplayedRunningMs,
  getRunningMs,
  type TimerSession,
} from '../domain/timer/timerSession';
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

/**
 * Evaluates `selector` each second while `session` runs and the caller's screen is focused, and
 * re-renders the caller when its result, which must be a primitive, changes.
 */
export function useTimerSelector<T>(
  session: TimerSession | null,
  selector: (nowMs: number) => T,
): T {
  const { lifecycle } = useServices();
  const navigation = useNavigation();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      // `useIsFocused` would re-render the caller on blur, while the next screen is drawn.
      const handleTick = () => navigation.isFocused() && listener();
      return combineSubscriptions(
        session?.status === 'running'
          ? [
              subscribeToSeconds(session, handleTick),
              lifecycle.subscribeToResume(handleTick),
              navigation.addListener('focus', listener),
            ]
          : [],
      );
    },
    [session, navigation, lifecycle],
  );

  return useSyncExternalStore(subscribeToClock, () => selector(Date.now()));
}

/** Re-renders the caller each second. Without a session, returns the start of `idlePomodoro`. */
export function useTimerProgress(
  session: TimerSession | null,
  idlePomodoro: PomodoroConfig | null = null,
): TimerProgress {
  const runningMs = useTimerSelector(session, nowMs =>
    session ? getDisplayedRunningMs(session, nowMs) : 0,
  );
  return getTimerProgress(session ?? { pomodoro: idlePomodoro, phaseAdjustments: [] }, runningMs);
}
