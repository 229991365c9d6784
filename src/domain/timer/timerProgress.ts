import { sumBy } from '../collections/aggregate';
import { MS_PER_SECOND, MS_PER_MINUTE, MS_PER_HOUR } from '../dates/timeUnits';
import { clampNumber } from '../input/numberInput';
import { listPhases, type PomodoroPhase, type TimerSchedule } from './pomodoro';

export interface TimerProgress {
  /** Null for a stopwatch, and after the last focus of a Pomodoro. */
  phase: PomodoroPhase | null;
  /** The time left in `phase`, or the running time of a stopwatch. */
  displayMs: number;
  /** The part of `phase` that is left, or the part of the current hour that a stopwatch has run. */
  ratio: number;
  focusMs: number;
}

export function getTimerProgress(schedule: TimerSchedule, runningMs: number): TimerProgress {
  if (!schedule.pomodoro) {
    const ratio = (runningMs % MS_PER_HOUR) / MS_PER_HOUR;
    return { phase: null, displayMs: runningMs, ratio, focusMs: runningMs };
  }
  const phases = listPhases(schedule);
  const focusMs = sumBy(
    phases.filter(({ kind }) => kind === 'focus'),
    ({ startMs, endMs }) => clampNumber(runningMs, startMs, endMs) - startMs,
  );
  const phase = phases.find(({ endMs }) => runningMs < endMs);
  if (!phase) {
    return { phase: null, displayMs: 0, ratio: 0, focusMs };
  }
  const displayMs = phase.endMs - runningMs;
  return { phase, displayMs, ratio: displayMs / (phase.endMs - phase.startMs), focusMs };
}

/** Rounds down, so that a record never exceeds the measured time. */
export function getFocusMinutes({ focusMs }: TimerProgress): number {
  return Math.floor(focusMs / MS_PER_MINUTE);
}

/** Formats `durationMs` as `18:04`, or as `1:18:04` from one hour. */
export function formatTimerDigits(durationMs: number): string {
  const hours = Math.floor(durationMs / MS_PER_HOUR);
  const minutes = Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const seconds = Math.floor((durationMs % MS_PER_MINUTE) / MS_PER_SECOND);
  const digits = [minutes, seconds].map(value => String(value).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${digits}` : digits;
}
