import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizeByIdentity } from '../domain/collections/memoize';
import { getDefaultPomodoro, type Settings } from '../domain/settings/settings';
import type { PomodoroConfig } from '../domain/timer/pomodoro';
import type { TimerTarget } from '../domain/timer/timerSession';
import type { AppStore } from './appStore';

/** What the student chose on the Timer tab for the next session. Null stands for the default. */
interface TimerDraft {
  target: TimerTarget | null;
  pomodoro: PomodoroConfig | null;
}

export const EMPTY_TIMER_DRAFT: TimerDraft = { target: null, pomodoro: null };

/** Returns the draft that belongs to an app store. It is not persisted, and a start empties it. */
export const getTimerDraft = memoizeByIdentity<AppStore, StoreApi<TimerDraft>>(() =>
  createStore(() => EMPTY_TIMER_DRAFT),
);

/** Returns the lengths of the next session, or null for a stopwatch. */
export function getNextPomodoro(
  settings: Settings,
  draftPomodoro: PomodoroConfig | null,
): PomodoroConfig | null {
  return settings.timerMode === 'pomodoro' ? (draftPomodoro ?? getDefaultPomodoro(settings)) : null;
}
