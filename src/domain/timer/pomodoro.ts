import { z } from 'zod';
import { sumBy } from '../collections/aggregate';
import { MS_PER_MINUTE } from '../dates/timeUnits';

export const POMODORO_MAXIMUMS = { focusMinutes: 180, breakMinutes: 60, cycleCount: 12 } as const;

export const pomodoroConfigSchema = z.object({
  focusMinutes: z.int().min(1).max(POMODORO_MAXIMUMS.focusMinutes),
  breakMinutes: z.int().min(1).max(POMODORO_MAXIMUMS.breakMinutes),
  cycleCount: z.int().min(1).max(POMODORO_MAXIMUMS.cycleCount),
});

/** A change to the length of the phase whose `index` is `phaseIndex`. */
export const phaseAdjustmentSchema = z.object({ phaseIndex: z.int().min(0), deltaMs: z.int() });

export type PomodoroConfig = z.infer<typeof pomodoroConfigSchema>;
export type PhaseAdjustment = z.infer<typeof phaseAdjustmentSchema>;

/** The fields of a session that determine its phases. */
export interface TimerSchedule {
  pomodoro: PomodoroConfig | null;
  phaseAdjustments: readonly PhaseAdjustment[];
}

/** `startMs` and `endMs` are offsets in running time, which excludes pauses. */
export interface PomodoroPhase {
  /** Counts focuses and breaks from 0. */
  index: number;
  kind: 'focus' | 'break';
  /** From 1. A break has the number of the focus before it. */
  cycleNumber: number;
  startMs: number;
  endMs: number;
}

/**
 * There is no break after the last focus, so one cycle is a plain countdown. A stopwatch has no
 * phases, and a phase that was shortened to nothing is omitted.
 */
export function listPhases({ pomodoro, phaseAdjustments }: TimerSchedule): PomodoroPhase[] {
  if (!pomodoro) {
    return [];
  }
  const phases: PomodoroPhase[] = [];
  for (let index = 0; index < 2 * pomodoro.cycleCount - 1; index++) {
    const kind = index % 2 === 0 ? 'focus' : 'break';
    const minutes = kind === 'focus' ? pomodoro.focusMinutes : pomodoro.breakMinutes;
    const adjustments = phaseAdjustments.filter(({ phaseIndex }) => phaseIndex === index);
    const startMs = phases.at(-1)?.endMs ?? 0;
    const endMs = startMs + minutes * MS_PER_MINUTE + sumBy(adjustments, ({ deltaMs }) => deltaMs);
    phases.push({ index, kind, cycleNumber: Math.floor(index / 2) + 1, startMs, endMs });
  }
  return phases.filter(({ startMs, endMs }) => endMs > startMs);
}
