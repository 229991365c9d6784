import { toLocalTime } from '../dates/localTime';
import { toLocalDateTime, toStudyDate } from '../dates/studyDate';
import { MINUTES_PER_HOUR, MINUTES_PER_DAY, MS_PER_MINUTE } from '../dates/timeUnits';
import type { RecordPrefill } from '../records/newRecord';
import { getTimerProgress } from './timerProgress';
import { getRunningMs, type TimerSession } from './timerSession';

const LONG_STOPWATCH_MINUTES = 6 * MINUTES_PER_HOUR;

export function isPomodoroFinished(session: TimerSession, nowMs: number): boolean {
  return (
    session.pomodoro !== null &&
    getTimerProgress(session.pomodoro, getRunningMs(session, nowMs)).phase === null
  );
}

/** Returns the whole minutes of focus in `stoppedSession`. */
export function getResultMinutes(stoppedSession: TimerSession): number {
  const { focusMs } = getTimerProgress(stoppedSession.pomodoro, stoppedSession.accumulatedMs);
  return Math.floor(focusMs / MS_PER_MINUTE);
}

/** True if `stoppedSession` is a stopwatch that was probably left running by mistake. */
export function needsDurationCheck(stoppedSession: TimerSession): boolean {
  return !stoppedSession.pomodoro && getResultMinutes(stoppedSession) > LONG_STOPWATCH_MINUTES;
}

export function toRecordPrefill(stoppedSession: TimerSession, dayStartHour: number): RecordPrefill {
  const { subjectId, bookId, planId, progressEntries, startedAtMs } = stoppedSession;
  const date = toStudyDate(startedAtMs, dayStartHour);
  return {
    ...(subjectId !== null && { subjectId }),
    bookId,
    planId,
    progressEntries,
    date,
    startAt: toLocalDateTime(date, toLocalTime(startedAtMs), dayStartHour),
    minutes: Math.min(getResultMinutes(stoppedSession), MINUTES_PER_DAY),
    source: 'timer',
  };
}
