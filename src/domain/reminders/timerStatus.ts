import { listPhases, type PomodoroPhase } from '../timer/pomodoro';
import {
  getOriginMs,
  getSessionProgress,
  listPhaseChanges,
  type TimerSession,
} from '../timer/timerSession';

/** A live time that counts up from, or down to, the instant `zeroAtMs`. */
export interface Chronometer {
  direction: 'up' | 'down';
  zeroAtMs: number;
}

/** The ongoing notification without its text. It holds from `fireAtMs` until its countdown ends. */
export interface TimerStatus {
  kind: 'timerStatus';
  /** Differs for each phase and state, because an id has one pending trigger and one timeout. */
  id: string;
  fireAtMs: number;
  session: TimerSession;
  /** Null if the status covers the whole session. */
  phase: PomodoroPhase | null;
  /** Null while the session is paused. */
  chronometer: Chronometer | null;
}

function createStatus(
  session: TimerSession,
  name: string,
  chronometer: Chronometer | null,
): TimerStatus {
  const id = `timer-status-${name}`;
  return {
    kind: 'timerStatus',
    id,
    fireAtMs: getOriginMs(session),
    session,
    phase: null,
    chronometer,
  };
}

function createCountdown(session: TimerSession, { endMs }: PomodoroPhase): Chronometer {
  return { direction: 'down', zeroAtMs: getOriginMs(session) + endMs };
}

function createPhaseStatus(session: TimerSession, phase: PomodoroPhase): TimerStatus {
  return {
    ...createStatus(session, `phase-${phase.index}`, createCountdown(session, phase)),
    fireAtMs: getOriginMs(session) + phase.startMs,
    phase,
  };
}

/**
 * Returns the status to show at `nowMs`, if any. Without `hasPhaseStatuses`, a Pomodoro counts down
 * to its end, which stays true through every phase change.
 */
export function getCurrentStatus(
  session: TimerSession | null,
  nowMs: number,
  hasPhaseStatuses: boolean,
): TimerStatus | null {
  if (!session || session.status === 'stopped') {
    return null;
  }
  if (session.status === 'paused') {
    return createStatus(session, 'paused', null);
  }
  const lastPhase = listPhases(session).at(-1);
  if (!lastPhase) {
    return createStatus(session, 'stopwatch', { direction: 'up', zeroAtMs: getOriginMs(session) });
  }
  const { phase } = getSessionProgress(session, nowMs);
  if (!phase) {
    return null;
  }
  return hasPhaseStatuses
    ? createPhaseStatus(session, phase)
    : createStatus(session, 'pomodoro', createCountdown(session, lastPhase));
}

/** Returns the status of each phase that starts after `nowMs`. */
export function listUpcomingStatuses(session: TimerSession, nowMs: number): TimerStatus[] {
  return listPhaseChanges(session, nowMs).flatMap(({ nextPhase }) =>
    nextPhase ? createPhaseStatus(session, nextPhase) : [],
  );
}
