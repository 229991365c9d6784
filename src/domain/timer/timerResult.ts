import type { AppData } from '../appData';
import { findById } from '../collections/entity';
import { addDays, type LocalDate } from '../dates/localDate';
import { getHour, getTime } from '../dates/localTime';
import { MINUTES_PER_HOUR, MINUTES_PER_DAY } from '../dates/timeUnits';
import { createRecord, type RecordPrefill } from '../records/newRecord';
import type { StudyRecord } from '../records/studyRecord';
import { getFocusMinutes, getTimerProgress } from './timerProgress';
import { getSessionProgress, getSessionStartAt, type TimerSession } from './timerSession';

const LONG_SESSION_MINUTES = 6 * MINUTES_PER_HOUR;

export function isPomodoroFinished(session: TimerSession, nowMs: number): boolean {
  return session.pomodoro !== null && getSessionProgress(session, nowMs).phase === null;
}

/** Returns the whole minutes of focus in `stoppedSession`. */
export function getResultMinutes(stoppedSession: TimerSession): number {
  return getFocusMinutes(getTimerProgress(stoppedSession, stoppedSession.accumulatedMs));
}

/** True if `stoppedSession` has a minute of focus, or work in its book. */
export function hasResult(stoppedSession: TimerSession): boolean {
  return getResultMinutes(stoppedSession) > 0 || stoppedSession.progressEntries.length > 0;
}

/** True if `stoppedSession` is a stopwatch that was probably left running by mistake. */
export function needsDurationCheck(stoppedSession: TimerSession): boolean {
  return !stoppedSession.pomodoro && getResultMinutes(stoppedSession) > LONG_SESSION_MINUTES;
}

/** Returns the study date on which all of `session` counts. */
export function getSessionDate(session: TimerSession, dayStartHour: number): LocalDate {
  const startAt = getSessionStartAt(session);
  const calendarDate = startAt.slice(0, 10);
  return getHour(getTime(startAt)) < dayStartHour ? addDays(calendarDate, -1) : calendarDate;
}

export function toRecordPrefill(stoppedSession: TimerSession, dayStartHour: number) {
  const { subjectId, bookId, planId, progressEntries } = stoppedSession;
  const minutes = Math.min(getResultMinutes(stoppedSession), MINUTES_PER_DAY);
  return {
    ...(subjectId !== null && { subjectId }),
    ...(minutes > 0 && { minutes }),
    bookId,
    planId,
    progressEntries,
    date: getSessionDate(stoppedSession, dayStartHour),
    startAt: getSessionStartAt(stoppedSession),
    source: 'timer',
  } satisfies RecordPrefill;
}

/** Returns the record of `stoppedSession`, or null if its subject or its duration needs the student. */
export function createSessionRecord(
  data: AppData,
  stoppedSession: TimerSession,
): StudyRecord | null {
  const { minutes, ...fields } = toRecordPrefill(stoppedSession, data.settings.dayStartHour);
  if (!minutes || minutes > LONG_SESSION_MINUTES || !findById(data.subjects, fields.subjectId)) {
    return null;
  }
  return createRecord(data, { ...fields, minutes }, fields.date);
}
