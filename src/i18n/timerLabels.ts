import type { TFunction } from 'i18next';
import type { PomodoroConfig, PomodoroPhase } from '../domain/timer/pomodoro';

/** Returns `Stopwatch`, `Countdown`, `Focus 2 of 4`, `Break 2 of 3`, or the text for the end. */
export function formatPhase(
  t: TFunction,
  pomodoro: PomodoroConfig | null,
  phase: PomodoroPhase | null,
): string {
  if (!pomodoro) {
    return t('timer.modes.stopwatch');
  }
  if (!phase) {
    return t('timer.phases.finished');
  }
  const { cycleCount } = pomodoro;
  if (cycleCount === 1) {
    return t('timer.phases.countdown');
  }
  return t(`timer.phases.${phase.kind}`, {
    cycleNumber: phase.cycleNumber,
    cycleCount,
    breakCount: cycleCount - 1,
  });
}
