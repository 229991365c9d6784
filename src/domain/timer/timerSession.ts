import { z } from 'zod';
import { progressEntrySchema } from '../books/progressEntry';
import { idSchema } from '../collections/entity';
import { getUtcOffsetMinutes, type LocalDateTime } from '../dates/localTime';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../dates/timeUnits';
import {
  listPhases,
  phaseAdjustmentSchema,
  pomodoroConfigSchema,
  type PomodoroConfig,
  type PomodoroPhase,
} from './pomodoro';
import { getTimerProgress, type TimerProgress } from './timerProgress';

/** What a timed session is recorded against. Without a subject, Record Editor asks for one. */
const timerTargetSchema = z.object({
  subjectId: idSchema.nullable(),
  bookId: idSchema.nullable(),
  planId: idSchema.nullable(),
});

/** A tick does not change it: the phase and the time derive from it and the clock. */
export const timerSessionSchema = timerTargetSchema.extend({
  /** Null for a stopwatch. */
  pomodoro: pomodoroConfigSchema.nullable(),
  phaseAdjustments: z.array(phaseAdjustmentSchema),
  /** Work in the session's book that was logged while it ran. */
  progressEntries: z.array(progressEntrySchema),
  startedAtMs: z.int(),
  /** The zone in which the session started, in minutes east of UTC. */
  utcOffsetMinutes: z.number(),
  /** A stopped session is a result that is neither saved nor discarded yet. */
  status: z.enum(['running', 'paused', 'stopped']),
  /** The instant at which `accumulatedMs` was last brought up to date. */
  checkpointAtMs: z.int(),
  /** The running time before `checkpointAtMs`. */
  accumulatedMs: z.int().min(0),
});

export type TimerTarget = z.infer<typeof timerTargetSchema>;
export type TimerSession = z.infer<typeof timerSessionSchema>;

interface PhaseChange {
  occursAtMs: number;
  /** Null at the end of the last focus. */
  nextPhase: PomodoroPhase | null;
}

export function createTimerSession(
  target: TimerTarget,
  pomodoro: PomodoroConfig | null,
  nowMs: number,
): TimerSession {
  return {
    ...target,
    pomodoro,
    phaseAdjustments: [],
    progressEntries: [],
    startedAtMs: nowMs,
    utcOffsetMinutes: getUtcOffsetMinutes(nowMs),
    status: 'running',
    checkpointAtMs: nowMs,
    accumulatedMs: 0,
  };
}

/** Includes breaks and excludes pauses. A `nowMs` before `checkpointAtMs` adds nothing. */
export function getRunningMs(session: TimerSession, nowMs: number): number {
  const currentRunMs = session.status === 'running' ? nowMs - session.checkpointAtMs : 0;
  return session.accumulatedMs + Math.max(0, currentRunMs);
}

export function getSessionProgress(session: TimerSession, nowMs: number): TimerProgress {
  return getTimerProgress(session, getRunningMs(session, nowMs));
}

/** Rounds the running time down to a whole second, so that every display shows the same digits. */
export function getDisplayedRunningMs(session: TimerSession, nowMs: number): number {
  return Math.floor(getRunningMs(session, nowMs) / MS_PER_SECOND) * MS_PER_SECOND;
}

/** Returns the instant at which `runningSession` would have started if it had never paused. */
export function getOriginMs(runningSession: TimerSession): number {
  return runningSession.checkpointAtMs - runningSession.accumulatedMs;
}

/** Returns the wall-clock start in the zone where the session started, wherever the device is now. */
export function getSessionStartAt({ startedAtMs, utcOffsetMinutes }: TimerSession): LocalDateTime {
  return new Date(startedAtMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 16);
}

/** Also sets the checkpoint, so that a clock that is set back cannot undo the time before `nowMs`. */
export function changeSessionStatus(
  session: TimerSession,
  status: TimerSession['status'],
  nowMs: number,
): TimerSession {
  const accumulatedMs = getRunningMs(session, nowMs);
  return { ...session, status, checkpointAtMs: nowMs, accumulatedMs };
}

/** Returns the phase changes after `nowMs`, earliest first. Only a running Pomodoro has any. */
export function listPhaseChanges(session: TimerSession, nowMs: number): PhaseChange[] {
  if (session.status !== 'running') {
    return [];
  }
  return listPhases(session)
    .filter(({ endMs }) => endMs > getRunningMs(session, nowMs))
    .map(({ endMs }, index, phases) => ({
      occursAtMs: getOriginMs(session) + endMs,
      nextPhase: phases[index + 1] ?? null,
    }));
}
