import { buildAppData, MATH } from '../../../test/builders';
import { buildPlan } from '../../../test/builders/plans';
import { buildPomodoro, buildTimerSession, MINUTE_MS } from '../../../test/builders/timer';
import { createSessionRecord, needsDurationCheck, toRecordPrefill } from './timerResult';

/** By default, a stopwatch. */
function buildStoppedSession(runningMinutes, overrides = {}) {
  const accumulatedMs = runningMinutes * MINUTE_MS;
  return buildTimerSession({ status: 'stopped', pomodoro: null, accumulatedMs, ...overrides });
}

describe('toRecordPrefill', () => {
  it('drops an incomplete minute', () => {
    expect(toRecordPrefill(buildStoppedSession(19.75), 0).minutes).toBe(19);
  });

  it('keeps the date and the time of the zone where the session started', () => {
    const start = { startedAtMs: Date.parse('2027-06-10T10:00+09:00'), utcOffsetMinutes: 540 };

    expect(toRecordPrefill(buildStoppedSession(60, start), 0)).toMatchObject({
      date: '2027-06-10',
      startAt: '2027-06-10T10:00',
    });
  });

  it('limits the minutes to 1,440', () => {
    expect(toRecordPrefill(buildStoppedSession(3000), 0).minutes).toBe(1440);
  });

  it.each([
    ['2027-01-07T23:40', 0, '2027-01-07'],
    ['2027-01-08T01:30', 0, '2027-01-08'],
    ['2027-01-08T01:30', 4, '2027-01-07'],
  ])('dates a start at %s with a dayStartHour of %i on %s', (startAt, dayStartHour, date) => {
    const session = buildStoppedSession(60, { startedAtMs: new Date(startAt).getTime() });

    expect(toRecordPrefill(session, dayStartHour)).toMatchObject({ date, startAt });
  });
});

describe('needsDurationCheck', () => {
  it.each([
    [360, false],
    [361, true],
  ])('for a stopwatch of %i minutes is %s', (minutes, expected) => {
    expect(needsDurationCheck(buildStoppedSession(minutes))).toBe(expected);
  });

  it('is false for a long Pomodoro, which ends by itself', () => {
    const pomodoro = buildPomodoro({ focusMinutes: 180, cycleCount: 3 });

    expect(needsDurationCheck(buildStoppedSession(550, { pomodoro }))).toBe(false);
  });
});

describe('createSessionRecord', () => {
  const data = buildAppData({ subjects: [MATH], plans: [buildPlan({ id: 'integrals' })] });

  it("links the day's open plan", () => {
    expect(createSessionRecord(data, buildStoppedSession(360))).toMatchObject({
      minutes: 360,
      planId: 'integrals',
    });
  });

  it.each([
    ['has no subject', 50, { subjectId: null }],
    ['has a deleted subject', 50, { subjectId: 'deleted' }],
    ['is over six hours', 361, {}],
    ['is under one minute', 0.5, {}],
  ])('is null if the session %s', (_, minutes, overrides) => {
    expect(createSessionRecord(data, buildStoppedSession(minutes, overrides))).toBeNull();
  });
});
