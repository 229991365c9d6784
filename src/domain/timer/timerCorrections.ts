import { getHour, getMinute, getTime, type LocalTime } from '../dates/localTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates/timeUnits';
import { listPhases, type PhaseAdjustment } from './pomodoro';
import {
  changeSessionStatus,
  getRunningMs,
  getSessionProgress,
  getSessionStartAt,
  type TimerSession,
  type TimerTarget,
} from './timerSession';

export const FOCUS_EXTENSION_MINUTES = 5;

function addPhaseAdjustments(session: TimerSession, adjustments: PhaseAdjustment[]): TimerSession {
  return { ...session, phaseAdjustments: [...session.phaseAdjustments, ...adjustments] };
}

/** Changes nothing unless `session` is in a focus at `nowMs`. */
export function extendFocus(session: TimerSession, nowMs: number): TimerSession {
  const { phase } = getSessionProgress(session, nowMs);
  const deltaMs = FOCUS_EXTENSION_MINUTES * MS_PER_MINUTE;
  return phase?.kind === 'focus'
    ? addPhaseAdjustments(session, [{ phaseIndex: phase.index, deltaMs }])
    : session;
}

/** Changes nothing unless `session` is in a break at `nowMs`. */
export function skipBreak(session: TimerSession, nowMs: number): TimerSession {
  const { phase, displayMs } = getSessionProgress(session, nowMs);
  return phase?.kind === 'break'
    ? addPhaseAdjustments(session, [{ phaseIndex: phase.index, deltaMs: -displayMs }])
    : session;
}

/** `progressEntries` are units of the session's book, so a different `bookId` removes them. */
export function changeSessionTarget(
  session: TimerSession,
  { subjectId, bookId, planId }: TimerTarget,
): TimerSession {
  const progressEntries = bookId === session.bookId ? session.progressEntries : [];
  return { ...session, subjectId, bookId, planId, progressEntries };
}

/** Returns the instant of `time` that is nearest to the start of `session`, across midnight too. */
function findNearestStartMs(session: TimerSession, time: LocalTime): number {
  const toDayMinutes = (value: LocalTime) => getHour(value) * MINUTES_PER_HOUR + getMinute(value);
  const sameDayMinutes = toDayMinutes(time) - toDayMinutes(getTime(getSessionStartAt(session)));
  const offsetMinutes =
    sameDayMinutes - Math.round(sameDayMinutes / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  return (Math.floor(session.startedAtMs / MS_PER_MINUTE) + offsetMinutes) * MS_PER_MINUTE;
}

/**
 * Within the first focus, `addedMs` counts toward that focus. Beyond it, the earliest phases grow or
 * shrink instead, so that the current phase goes on and no study time turns into a break.
 */
function listStartAdjustments(
  session: TimerSession,
  runningMs: number,
  addedMs: number,
): PhaseAdjustment[] {
  const phases = listPhases(session);
  const [firstPhase] = phases;
  if (firstPhase?.index === 0 && Math.max(runningMs, runningMs + addedMs) < firstPhase.endMs) {
    return [];
  }
  if (addedMs > 0) {
    return [{ phaseIndex: 0, deltaMs: addedMs }];
  }
  const removedMs = -addedMs;
  return phases
    .filter(({ startMs }) => startMs < removedMs)
    .map(({ index, startMs, endMs }) => ({
      phaseIndex: index,
      deltaMs: startMs - Math.min(endMs, removedMs),
    }));
}

/** Returns the start time that would leave `session` with no running time at `nowMs`. */
export function getLatestStartTime(session: TimerSession, nowMs: number): LocalTime {
  const startedAtMs = session.startedAtMs + getRunningMs(session, nowMs);
  return getTime(getSessionStartAt({ ...session, startedAtMs }));
}

/** Moves the start to `time`, and the running time with it. Returns null after `getLatestStartTime`. */
export function moveSessionStart(
  session: TimerSession,
  time: LocalTime,
  nowMs: number,
): TimerSession | null {
  const startedAtMs = findNearestStartMs(session, time);
  const addedMs = session.startedAtMs - startedAtMs;
  const runningMs = getRunningMs(session, nowMs);
  const accumulatedMs = runningMs + addedMs;
  if (accumulatedMs < 0) {
    return null;
  }
  return addPhaseAdjustments(
    { ...changeSessionStatus(session, session.status, nowMs), startedAtMs, accumulatedMs },
    session.pomodoro ? listStartAdjustments(session, runningMs, addedMs) : [],
  );
}
