import fc from 'fast-check';
import { buildTimerSession, getMinuteTimestamp, MINUTE_MS } from '../../../test/builders/timer';
import { sumBy } from '../collections/aggregate';
import { getTimerProgress } from './timerProgress';
import {
  changeSessionStatus,
  getRunningMs,
  listPhaseChanges,
  timerSessionSchema,
} from './timerSession';

describe('listPhaseChanges', () => {
  it('excludes a change that occurs exactly at nowMs', () => {
    expect(listPhaseChanges(buildTimerSession(), getMinuteTimestamp(25))).toMatchObject([
      { occursAtMs: getMinuteTimestamp(30), nextPhase: { kind: 'focus', cycleNumber: 2 } },
      { occursAtMs: getMinuteTimestamp(55), nextPhase: null },
    ]);
  });

  it.each([{ status: 'paused' }, { status: 'stopped' }, { pomodoro: null }])(
    'is empty for a session with %j',
    overrides => {
      expect(listPhaseChanges(buildTimerSession(overrides), getMinuteTimestamp(1))).toEqual([]);
    },
  );
});

describe('after any sequence of pauses and restarts', () => {
  const pomodoroArbitrary = fc.record({
    focusMinutes: fc.integer({ min: 1, max: 180 }),
    breakMinutes: fc.integer({ min: 1, max: 60 }),
    cycleCount: fc.integer({ min: 1, max: 12 }),
  });

  function createStepsArbitrary(minDurationMs) {
    return fc.array(
      fc.record({
        status: fc.constantFrom('running', 'paused'),
        durationMs: fc.integer({ min: minDurationMs, max: 240 * MINUTE_MS }),
      }),
    );
  }

  /** Each step sets its status, reloads the session as a restart does, and moves the clock. */
  function runSteps(pomodoro, steps) {
    let session = buildTimerSession({ pomodoro });
    let nowMs = session.startedAtMs;
    for (const { status, durationMs } of steps) {
      const storedText = JSON.stringify(changeSessionStatus(session, status, nowMs));
      session = timerSessionSchema.parse(JSON.parse(storedText));
      nowMs += durationMs;
    }
    return getTimerProgress(session, getRunningMs(session, nowMs));
  }

  const sumRunningMs = steps =>
    sumBy(steps, step => (step.status === 'running' ? step.durationMs : 0));

  it('focus time does not exceed running time', () => {
    fc.assert(
      fc.property(pomodoroArbitrary, createStepsArbitrary(0), (pomodoro, steps) => {
        expect(runSteps(pomodoro, steps).focusMs).toBeLessThanOrEqual(sumRunningMs(steps));
      }),
    );
  });

  it('focus time does not exceed focus minutes × cycles', () => {
    fc.assert(
      fc.property(pomodoroArbitrary, createStepsArbitrary(0), (pomodoro, steps) => {
        const maxFocusMs = pomodoro.focusMinutes * pomodoro.cycleCount * MINUTE_MS;
        expect(runSteps(pomodoro, steps).focusMs).toBeLessThanOrEqual(maxFocusMs);
      }),
    );
  });

  it('the focus time of a stopwatch equals its running time', () => {
    fc.assert(
      fc.property(createStepsArbitrary(0), steps => {
        expect(runSteps(null, steps).focusMs).toBe(sumRunningMs(steps));
      }),
    );
  });

  it('no time is negative, even if the clock moves backwards', () => {
    fc.assert(
      fc.property(
        fc.option(pomodoroArbitrary),
        createStepsArbitrary(-240 * MINUTE_MS),
        (pomodoro, steps) => {
          const { focusMs, displayMs } = runSteps(pomodoro, steps);
          expect(Math.min(focusMs, displayMs)).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });
});
