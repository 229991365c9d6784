import type { ProgressEntry } from '../domain/books/progressEntry';
import type { PomodoroConfig } from '../domain/timer/pomodoro';
import { getResultMinutes } from '../domain/timer/timerResult';
import {
  changeSessionStatus,
  createTimerSession,
  type TimerSession,
  type TimerTarget,
} from '../domain/timer/timerSession';
import type { AppStore } from './appStore';

/** Applies `update` to a running or paused session. A stopped one changes only by `clearTimer`. */
function updateActiveSession(
  store: AppStore,
  update: (session: TimerSession) => TimerSession | null,
): void {
  const session = store.getState().timerSession;
  if (session && session.status !== 'stopped') {
    store.setState({ timerSession: update(session) });
  }
}

/** Keeps an existing session, so that measured time is never overwritten. */
export function startTimer(
  store: AppStore,
  target: TimerTarget,
  pomodoro: PomodoroConfig | null,
): void {
  store.setState(({ timerSession }) => ({
    timerSession: timerSession ?? createTimerSession(target, pomodoro, Date.now()),
  }));
}

export function setTimerTarget(store: AppStore, { subjectId, bookId, planId }: TimerTarget): void {
  updateActiveSession(store, session => ({ ...session, subjectId, bookId, planId }));
}

/** Adds work in the session's book, which the session's record will hold. */
export function addTimerProgress(store: AppStore, entries: readonly ProgressEntry[]): void {
  updateActiveSession(store, session => ({
    ...session,
    progressEntries: [...session.progressEntries, ...entries],
  }));
}

export function pauseTimer(store: AppStore): void {
  updateActiveSession(store, session => changeSessionStatus(session, 'paused', Date.now()));
}

export function resumeTimer(store: AppStore): void {
  updateActiveSession(store, session => changeSessionStatus(session, 'running', Date.now()));
}

/** Keeps the session as a result to save, unless it has less than one minute of focus. */
export function stopTimer(store: AppStore): void {
  updateActiveSession(store, session => {
    const stoppedSession = changeSessionStatus(session, 'stopped', Date.now());
    return getResultMinutes(stoppedSession) > 0 ? stoppedSession : null;
  });
}

export function clearTimer(store: AppStore): void {
  store.setState({ timerSession: null });
}
