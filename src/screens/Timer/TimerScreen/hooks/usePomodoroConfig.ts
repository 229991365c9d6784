import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import type { PomodoroConfig } from '../../../../domain/timer/pomodoro';
import { getNextPomodoro, getTimerDraft } from '../../../../stores/timerDraft';

/** Returns the lengths of the session, or of the next one while the timer is idle. Null is a stopwatch. */
export function usePomodoroConfig(): PomodoroConfig | null {
  const draftPomodoro = useStore(getTimerDraft(useAppStore()), draft => draft.pomodoro);
  return useAppData(
    useShallow(({ timerSession, settings }) =>
      timerSession ? timerSession.pomodoro : getNextPomodoro(settings, draftPomodoro),
    ),
  );
}
