import { buildPomodoro, buildTimerSession, MINUTE_MS } from '../../../test/builders/timer';
import { formatTimerDigits, getTimerProgress } from './timerProgress';

describe('getTimerProgress', () => {
  it.each([
    [0, 'focus', 1, 25],
    [25, 'break', 1, 5],
    [27, 'break', 1, 3],
    [30, 'focus', 2, 25],
    [40, 'focus', 2, 15],
  ])(
    'puts minute %i of 25/5 × 2 in %s %i with %i minutes left',
    (minute, kind, cycleNumber, remainingMinutes) => {
      expect(getTimerProgress(buildTimerSession(), minute * MINUTE_MS)).toMatchObject({
        phase: { kind, cycleNumber },
        displayMs: remainingMinutes * MINUTE_MS,
      });
    },
  );

  it.each([
    [1, 25],
    [2, 55],
  ])('has no break after the last of %i cycles', (cycleCount, endMinute) => {
    const session = buildTimerSession({ pomodoro: buildPomodoro({ cycleCount }) });

    expect(getTimerProgress(session, endMinute * MINUTE_MS).phase).toBeNull();
  });

  it('returns the remaining part of the phase as the ratio', () => {
    expect(getTimerProgress(buildTimerSession(), 5 * MINUTE_MS).ratio).toBe(0.8);
  });

  it('restarts the ratio of a stopwatch each hour', () => {
    expect(getTimerProgress(buildTimerSession({ pomodoro: null }), 75 * MINUTE_MS).ratio).toBe(
      0.25,
    );
  });
});

describe('formatTimerDigits', () => {
  it.each([
    [0, '00:00'],
    [1_084_000, '18:04'],
    [3_599_999, '59:59'],
    [3_600_000, '1:00:00'],
    [93_784_000, '26:03:04'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatTimerDigits(durationMs)).toBe(expectedText);
  });
});
