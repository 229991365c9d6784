import type { ProgressEntry } from '../domain/books/progressEntry';
import { findItem } from '../domain/collections/monthlyLists';
import type { LocalTime } from '../domain/dates/localTime';
import type { StudyRecord } from '../domain/records/studyRecord';
import {
  changeSessionTarget,
  extendFocus,
  moveSessionStart,
  skipBreak,
} from '../domain/timer/timerCorrections';
import { createSessionRecord, hasResult } from '../domain/timer/timerResult';
import {
  changeSessionStatus,
  createTimerSession,
  getRunningMs,
  type TimerSession,
  type TimerTarget,
} from '../domain/timer/timerSession';
import type { AppStore } from './appStore';
import { deleteRecord, saveRecord } from './recordActions';
import { EMPTY_TIMER_DRAFT, getNextPomodoro, getTimerDraft } from './timerDraft';

interface TimerSwitch {
  previousSession: TimerSession;
  /** Null if `previousSession` had less than one minute of focus. */
  record: StudyRecord | null;
}

/** Returns a running or paused session. A stopped one changes only by `reopenTimer` or `clearTimer`. */
function getActiveSession(store: AppStore): TimerSession | null {
  const session = store.getState().timerSession;
  return session?.status === 'stopped' ? null : session;
}

function updateActiveSession(
  store: AppStore,
  update: (session: TimerSession, nowMs: number) => TimerSession | null,
): void {
  const session = getActiveSession(store);
  if (session) {
    store.setState({ timerSession: update(session, Date.now()) });
  }
}

/**
 * Starts with the mode and the lengths that the Timer tab shows. Keeps an existing session, so that
 * measured time is never overwritten.
 */
export function startTimer(store: AppStore, target: TimerTarget): void {
  const { timerSession, settings } = store.getState();
  if (timerSession) {
    return;
  }
  const draft = getTimerDraft(store);
  const pomodoro = getNextPomodoro(settings, draft.getState().pomodoro);
  store.setState({ timerSession: createTimerSession(target, pomodoro, Date.now()) });
  draft.setState(EMPTY_TIMER_DRAFT);
}

/**
 * Saves the session and starts one for `target` at the same instant, in one write. If the result
 * needs Record Editor, it only stops the session and selects `target`, and returns null.
 */
export function switchTimer(store: AppStore, target: TimerTarget): TimerSwitch | null {
  const previousSession = getActiveSession(store);
  if (!previousSession) {
    return null;
  }
  const nowMs = Date.now();
  const stoppedSession = changeSessionStatus(previousSession, 'stopped', nowMs);
  const record = createSessionRecord(store.getState(), stoppedSession);
  if (record) {
    saveRecord(store, record);
  } else if (hasResult(stoppedSession)) {
    store.setState({ timerSession: stoppedSession });
    getTimerDraft(store).setState({ target, pomodoro: previousSession.pomodoro });
    return null;
  }
  store.setState({ timerSession: createTimerSession(target, previousSession.pomodoro, nowMs) });
  return { previousSession, record };
}

/**
 * The previous session goes on as if there had been no switch, so it includes the time since. It
 * keeps an amount that was confirmed meanwhile.
 */
export function undoTimerSwitch(store: AppStore, { previousSession, record }: TimerSwitch): void {
  if (!getActiveSession(store)) {
    return;
  }
  const storedRecord = record && findItem(store.getState().records, record.id);
  if (storedRecord) {
    deleteRecord(store, storedRecord.id);
  }
  const { progressEntries } =
    storedRecord?.bookId === previousSession.bookId ? storedRecord : previousSession;
  store.setState({ timerSession: { ...previousSession, progressEntries } });
}

/** Corrects the target of the session, or selects that of the next one while the timer is idle. */
export function setTimerTarget(store: AppStore, target: TimerTarget): void {
  const session = store.getState().timerSession;
  // A Pomodoro can stop while the picker is open. Its result waits, and takes the correction too.
  if (session) {
    store.setState({ timerSession: changeSessionTarget(session, target) });
  } else {
    getTimerDraft(store).setState({ target });
  }
}

/** Returns the moved session, or null if `moveSessionStart` rejects `time`. */
export function moveTimerStart(store: AppStore, time: LocalTime): TimerSession | null {
  const session = store.getState().timerSession;
  const movedSession = session && moveSessionStart(session, time, Date.now());
  if (movedSession) {
    store.setState({ timerSession: movedSession });
  }
  return movedSession;
}

/** Adds work in the session's book, which the session's record will hold, even if it has just stopped. */
export function addTimerProgress(store: AppStore, entries: readonly ProgressEntry[]): void {
  store.setState(({ timerSession: session }) => ({
    timerSession: session && {
      ...session,
      progressEntries: [...session.progressEntries, ...entries],
    },
  }));
}

export function extendTimerFocus(store: AppStore): void {
  updateActiveSession(store, extendFocus);
}

export function skipTimerBreak(store: AppStore): void {
  updateActiveSession(store, skipBreak);
}

export function pauseTimer(store: AppStore): void {
  updateActiveSession(store, (session, nowMs) => changeSessionStatus(session, 'paused', nowMs));
}

export function resumeTimer(store: AppStore): void {
  updateActiveSession(store, (session, nowMs) => changeSessionStatus(session, 'running', nowMs));
}

/**
 * Stores the running time up to `measuredAtMs` as that of the current instant, so that the session
 * goes on from it if the clock is, or has just been, set back.
 */
export function saveTimerCheckpoint(store: AppStore, measuredAtMs = Date.now()): void {
  const session = store.getState().timerSession;
  if (session?.status === 'running') {
    const nowMs = Date.now();
    const accumulatedMs = getRunningMs(session, Math.max(measuredAtMs, nowMs));
    store.setState({ timerSession: { ...session, checkpointAtMs: nowMs, accumulatedMs } });
  }
}

/** Keeps the session as a result to save, if it has one. */
export function stopTimer(store: AppStore): void {
  updateActiveSession(store, (session, nowMs) => {
    const stoppedSession = changeSessionStatus(session, 'stopped', nowMs);
    return hasResult(stoppedSession) ? stoppedSession : null;
  });
}

/** Continues a stopped session. The time since Stop counts as a pause. */
export function reopenTimer(store: AppStore): void {
  store.setState(({ timerSession }) => ({
    timerSession: timerSession && changeSessionStatus(timerSession, 'running', Date.now()),
  }));
  // Cancels a switch that was waiting for the result.
  getTimerDraft(store).setState(EMPTY_TIMER_DRAFT);
}

export function clearTimer(store: AppStore): void {
  store.setState({ timerSession: null });
}
