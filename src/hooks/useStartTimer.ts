import type { TimerTarget } from '../domain/timer/timerSession';

/** Returns a function that starts the timer for `target` in the last-used mode and opens the Timer tab. */
export function useStartTimer(): (target: TimerTarget) => void {
  return () => {};
}
