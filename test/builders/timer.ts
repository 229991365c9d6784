import { createTimerSession } from '../../src/domain/timer/timerSession';
import { MATH, TODAY } from '.';

export const MINUTE_MS = 60_000;

/** Returns the instant `minutes` after noon on TODAY, which is when the built sessions start. */
export function getMinuteTimestamp(minutes) {
  return new Date(`${TODAY}T12:00`).getTime() + minutes * MINUTE_MS;
}

export function buildPomodoro(overrides = {}) {
  return { focusMinutes: 25, breakMinutes: 5, cycleCount: 2, ...overrides };
}

/** By default, a running 25/5 × 2 Pomodoro in Math. */
export function buildTimerSession(overrides = {}) {
  const target = { subjectId: MATH.id, bookId: null, planId: null };
  return { ...createTimerSession(target, buildPomodoro(), getMinuteTimestamp(0)), ...overrides };
}
