import { screen } from '@testing-library/react-native';
import { ENGLISH, MATH } from '../builders';
import { getMinuteTimestamp, MINUTE_MS } from '../builders/timer';
import { createFakeServices } from '../fakes';
import { advanceClock, pressButton, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';

/** Launches the app in Pomodoro mode with 25/5 × 2. `notifier` and `haptics` override fields of the fakes. */
export function renderTimerApp({ settings, notifier, haptics, now, ...data } = {}) {
  const services = createFakeServices();
  Object.assign(services.notifier, notifier);
  Object.assign(services.haptics, haptics);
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

export async function pressAtMinute(app, minute, buttonName) {
  await app.resumeApp(getMinuteTimestamp(minute));
  await pressButton(buttonName);
}

export const stopAtMinute = (app, minute) => pressAtMinute(app, minute, 'Stop');

/** Calls `startStopwatch` with `options`, and stops after `minutes`, which opens Record Editor. */
export async function openStopwatchResult(minutes, options) {
  const app = await startStopwatch(options);
  await stopAtMinute(app, minutes);
  return app;
}

/** Returns when each pending notification is due, in minutes after noon. */
export function listPendingMinutes({ services }) {
  return services.notifier
    .listPending()
    .map(({ fireAtMs }) => (fireAtMs - getMinuteTimestamp(0)) / MINUTE_MS);
}

export const getDigits = () => screen.getByRole('timer');
export const getDurationField = () => screen.getByLabelText('Duration in minutes');

export async function selectSheetOption(fieldLabel, optionName) {
  await selectRowOption(fieldLabel, optionName);
  await pressButton('Done');
}
