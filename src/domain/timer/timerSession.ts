import { z } from 'zod';
import { progressEntrySchema } from '../books/progressEntry';
import { idSchema } from '../collections/entity';
import { getUtcOffsetMinutes } from '../dates/localTime';
import {
  listPhases,
  pomodoroConfigSchema,
  type PomodoroConfig,
  type PomodoroPhase,
} from './pomodoro';

/** What a timed session is recorded against. Without a subject, Record Editor asks for one. */
const timerTargetSchema = z.object({
  subjectId: idSchema.nullable(),
  bookId: idSchema.nullable(),
  planId: idSchema.nullable(),
});

/** Changes only on a user action or at the end. The phase and the time derive from it and the clock. */
export const timerSessionSchema = timerTargetSchema.extend({
  /** Null for a stopwatch. */
  pomodoro: pomodoroConfigSchema.nullable(),
  /** Changes to the length of single Pomodoro phases. `phaseIndex` counts focuses and breaks from 0. */
  phaseAdjustments: z.array(z.object({ phaseIndex: z.int().min(0), deltaMs: z.int() })),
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

export interface PhaseChange {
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

export function changeSessionStatus(
  session: TimerSession,
  status: TimerSession['status'],
  nowMs: number,
): TimerSession {
  const accumulatedMs = getRunningMs(session, nowMs);
  return { ...session, status, checkpointAtMs: nowMs, accumulatedMs };
}

/** The book and the plan belong to the previous subject, so a different `subjectId` clears them. */
export function changeTargetSubject(target: TimerTarget, subjectId: string): TimerTarget {
  return subjectId === target.subjectId ? target : { subjectId, bookId: null, planId: null };
}

/** Returns the phase changes after `nowMs`, earliest first. Only a running Pomodoro has any. */
export function listPhaseChanges(session: TimerSession, nowMs: number): PhaseChange[] {
  if (!session.pomodoro || session.status !== 'running') {
    return [];
  }
  const originMs = session.checkpointAtMs - session.accumulatedMs;
  return listPhases(session.pomodoro)
    .filter(({ endMs }) => endMs > getRunningMs(session, nowMs))
    .map(({ endMs }, index, phases) => ({
      occursAtMs: originMs + endMs,
      nextPhase: phases[index + 1] ?? null,
    }));
}
