import { z } from 'zod';
import { MS_PER_MINUTE } from '../dates/timeUnits';

export const POMODORO_MAXIMUMS = { focusMinutes: 180, breakMinutes: 60, cycleCount: 12 } as const;

export const pomodoroConfigSchema = z.object({
  focusMinutes: z.int().min(1).max(POMODORO_MAXIMUMS.focusMinutes),
  breakMinutes: z.int().min(1).max(POMODORO_MAXIMUMS.breakMinutes),
  cycleCount: z.int().min(1).max(POMODORO_MAXIMUMS.cycleCount),
});

export type PomodoroConfig = z.infer<typeof pomodoroConfigSchema>;

/** `startMs` and `endMs` are offsets in running time, which excludes pauses. */
export interface PomodoroPhase {
  kind: 'focus' | 'break';
  /** From 1. A break has the number of the focus before it. */
  cycleNumber: number;
  startMs: number;
  endMs: number;
}

/** There is no break after the last focus, so one cycle is a plain countdown. */
export function listPhases(config: PomodoroConfig): PomodoroPhase[] {
  const focusMs = config.focusMinutes * MS_PER_MINUTE;
  const cycleMs = focusMs + config.breakMinutes * MS_PER_MINUTE;

  return Array.from({ length: config.cycleCount }, (_, index): PomodoroPhase[] => {
    const cycleNumber = index + 1;
    const startMs = index * cycleMs;
    return [
      { kind: 'focus', cycleNumber, startMs, endMs: startMs + focusMs },
      { kind: 'break', cycleNumber, startMs: startMs + focusMs, endMs: startMs + cycleMs },
    ];
  })
    .flat()
    .slice(0, -1);
}
