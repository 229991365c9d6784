import { createTimerSession } from '../../src/domain/timer/timerSession';
import { createFakeServices } from '../fakes';
import { advanceClock, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { ENGLISH, MATH, TODAY } from '.';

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

/** Launches the app in Pomodoro mode with 25/5 × 2. `notifier` overrides fields of the fake. */
export function renderTimerApp({ settings, notifier, now, ...data } = {}) {
  const services = createFakeServices();
  Object.assign(services.notifier, notifier);
  return renderApp({
    services,
    now,
    data: {
      subjects: [MATH, ENGLISH],
      settings: { timerMode: 'pomodoro', pomoCycles: 2, ...settings },
      ...data,
    },
  });
}

/** Calls `renderTimerApp`, then starts the timer from Home's Math chip. */
export async function startPomodoro(options) {
  const app = await renderTimerApp(options);
  await pressButton('Start timer for Math');
  return app;
}

export function startStopwatch({ settings, ...options } = {}) {
  return startPomodoro({ ...options, settings: { ...settings, timerMode: 'stopwatch' } });
}

/** Keeps `app` in the foreground from one second before to one second after each of `minutes`. */
export async function runThroughMinutes(app, ...minutes) {
  for (const minute of minutes) {
    await app.resumeApp(getMinuteTimestamp(minute) - 1000);
    await advanceClock(2000);
  }
}
