import fc from 'fast-check';
import { buildTimerSession, getMinuteTimestamp, MINUTE_MS } from '../../../test/builders/timer';
import { toLocalTime } from '../dates/localTime';
import { changeSessionTarget, extendFocus, moveSessionStart, skipBreak } from './timerCorrections';
import { getSessionProgress, getSessionStartAt } from './timerSession';

const STOPWATCH = buildTimerSession({ pomodoro: null });

function getProgressAtMinute(session, minute) {
  const { phase, displayMs, focusMs } = getSessionProgress(session, getMinuteTimestamp(minute));
  return {
    phaseIndex: phase?.index,
    displayMinutes: displayMs / MINUTE_MS,
    focusMinutes: focusMs / MINUTE_MS,
  };
}

describe('extendFocus', () => {
  it('adds 5 minutes each time', () => {
    const nowMs = getMinuteTimestamp(20);
    const session = extendFocus(extendFocus(buildTimerSession(), nowMs), nowMs);

    expect(getProgressAtMinute(session, 20).displayMinutes).toBe(15);
  });

  it('does not extend a break', () => {
    expect(extendFocus(buildTimerSession(), getMinuteTimestamp(25)).phaseAdjustments).toEqual([]);
  });
});

describe('skipBreak', () => {
  it.each([25, 27])('starts the next focus at minute %i', minute => {
    const session = skipBreak(buildTimerSession(), getMinuteTimestamp(minute));

    expect(getProgressAtMinute(session, minute)).toEqual({
      phaseIndex: 2,
      displayMinutes: 25,
      focusMinutes: 25,
    });
  });

  it('does not skip a focus', () => {
    expect(skipBreak(buildTimerSession(), getMinuteTimestamp(30)).phaseAdjustments).toEqual([]);
  });
});

describe('changeSessionTarget', () => {
  const progressEntries = [{ kind: 'amount', unitCount: 4 }];
  const session = buildTimerSession({ bookId: 'calculus', progressEntries });

  it.each([
    ['calculus', progressEntries],
    ['algebra', []],
    [null, []],
  ])('for bookId %s leaves the entries %j', (bookId, expectedEntries) => {
    const target = { subjectId: 'math', bookId, planId: null };

    expect(changeSessionTarget(session, target).progressEntries).toEqual(expectedEntries);
  });
});

describe('moveSessionStart', () => {
  it.each([
    ['11:45', 35],
    ['12:05', 15],
    ['12:20', 0],
  ])('to %s gives a stopwatch %i minutes at 12:20', (time, expectedMinutes) => {
    const session = moveSessionStart(STOPWATCH, time, getMinuteTimestamp(20));

    expect(getProgressAtMinute(session, 20).focusMinutes).toBe(expectedMinutes);
  });

  it('rejects a start in the future', () => {
    expect(moveSessionStart(STOPWATCH, '12:21', getMinuteTimestamp(20))).toBeNull();
  });

  it('keeps a paused session paused', () => {
    const pausedSession = { ...STOPWATCH, status: 'paused', accumulatedMs: 10 * MINUTE_MS };
    const session = moveSessionStart(pausedSession, '11:45', getMinuteTimestamp(20));

    expect(getProgressAtMinute(session, 60).focusMinutes).toBe(25);
  });

  it.each([
    ['2027-01-08T00:10', '23:50', '2027-01-07T23:50'],
    ['2027-01-07T23:50', '00:10', '2027-01-08T00:10'],
  ])('moves %s to %s across midnight', (startAt, time, expectedStartAt) => {
    const startedAtMs = new Date(startAt).getTime();
    const session = { ...STOPWATCH, startedAtMs, checkpointAtMs: startedAtMs };

    expect(getSessionStartAt(moveSessionStart(session, time, startedAtMs + 30 * MINUTE_MS))).toBe(
      expectedStartAt,
    );
  });

  it.each([
    ['counts toward the first focus', 5, '11:50', 0, 10, 15],
    ['lengthens a first focus that it would overrun', 20, '11:45', 0, 5, 35],
    ['keeps a later phase when it is earlier', 40, '11:45', 2, 15, 50],
    ['keeps a later phase when it is later', 40, '12:28', 2, 15, 10],
  ])('of a Pomodoro %s', (_, minute, time, phaseIndex, displayMinutes, focusMinutes) => {
    const session = moveSessionStart(buildTimerSession(), time, getMinuteTimestamp(minute));

    expect(getProgressAtMinute(session, minute)).toEqual({
      phaseIndex,
      displayMinutes,
      focusMinutes,
    });
  });

  it('adds every minute of an earlier start to the focus time of a Pomodoro', () => {
    fc.assert(
      fc.property(fc.nat(54), fc.integer({ min: 1, max: 600 }), (minute, addedMinutes) => {
        const time = toLocalTime(getMinuteTimestamp(-addedMinutes));
        const session = moveSessionStart(buildTimerSession(), time, getMinuteTimestamp(minute));

        expect(getProgressAtMinute(session, minute).focusMinutes).toBe(
          getProgressAtMinute(buildTimerSession(), minute).focusMinutes + addedMinutes,
        );
      }),
    );
  });
});
