import { buildAppData, TODAY } from '../../../test/builders';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { buildPomodoro, buildTimerSession, getMinuteTimestamp } from '../../../test/builders/timer';
import { listPendingAlerts } from './pendingAlerts';

const NOW_MS = getMinuteTimestamp(0);
const PLUS = { entitlement: 'plusMonthly', lastEntitlementCheck: new Date(NOW_MS).toISOString() };
const PLAN_REMINDER = { startTime: '18:00', reminderOffsetMin: 10 };

it.each([
  [`${TODAY}T18:59`, `${TODAY}T19:00`],
  [`${TODAY}T19:00`, '2027-01-09T19:00'],
  [`${TODAY}T01:00`, `${TODAY}T19:00`],
  // DST starts in this night.
  ['2027-03-13T20:00', '2027-03-14T19:00'],
])('at %s, sets a 19:00 daily reminder to %s', (now, expectedTime) => {
  const data = buildAppData({ settings: { reminderEnabled: true, dayStartHour: 4 } });

  expect(listPendingAlerts(data, new Date(now).getTime())).toMatchObject([
    { fireAtMs: new Date(expectedTime).getTime() },
  ]);
});

it('has no reminder for a done plan', () => {
  const plans = [
    buildPlan({ ...PLAN_REMINDER, id: 'open' }),
    buildPlan({ ...PLAN_REMINDER, id: 'done', done: true }),
  ];

  expect(listPendingAlerts(buildAppData({ plans, settings: PLUS }), NOW_MS)).toMatchObject([
    { id: 'plan-open' },
  ]);
});

it.each([false, true])(
  'returns 50 distinct ids for the longest Pomodoro with a daily series if hasPhaseStatuses is %s',
  hasPhaseStatuses => {
    const data = buildAppData({
      timerSession: buildTimerSession({ pomodoro: buildPomodoro({ cycleCount: 12 }) }),
      planSeries: [buildPlanSeries(PLAN_REMINDER)],
      settings: { ...PLUS, reminderEnabled: true },
    });

    expect(
      new Set(listPendingAlerts(data, NOW_MS, hasPhaseStatuses).map(({ id }) => id)).size,
    ).toBe(50);
  },
);

describe('the check of a stopwatch', () => {
  const listAlerts = (overrides, minute) =>
    listPendingAlerts(
      buildAppData({ timerSession: buildTimerSession({ pomodoro: null, ...overrides }) }),
      getMinuteTimestamp(minute),
    );

  it('is due after 3 hours of running time, without pauses', () => {
    const resumedAtMinute90 = { accumulatedMs: 3_600_000, checkpointAtMs: getMinuteTimestamp(90) };

    expect(listAlerts(resumedAtMinute90, 90)).toMatchObject([
      { fireAtMs: getMinuteTimestamp(210) },
    ]);
  });

  it('is not pending during a pause', () => {
    expect(listAlerts({ status: 'paused' }, 10)).toEqual([]);
  });

  it('does not repeat', () => {
    expect(listAlerts({}, 180)).toEqual([]);
  });
});
