import { buildAppData, buildStudyRecord, buildSubject, TODAY } from '../../../test/builders';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { listPlanReminders, listShiftedStartTimes } from './planReminders';

const NOW = new Date(`${TODAY}T12:00`);
const PLUS_SETTINGS = { entitlement: 'plusMonthly', lastEntitlementCheck: NOW.toISOString() };
const REMINDER = { startTime: '19:00', reminderOffsetMin: 10 };

function listFireTimes(data, maxCount = 50) {
  const appData = buildAppData({ settings: PLUS_SETTINGS, ...data });
  return listPlanReminders(appData, NOW.getTime(), maxCount).map(
    ({ fireAtMs }) => new Date(fireAtMs),
  );
}

describe('listPlanReminders', () => {
  it('subtracts the offset from the start time', () => {
    expect(listFireTimes({ plans: [buildPlan(REMINDER)] })).toEqual([new Date('2027-01-08T18:50')]);
  });

  it('returns the earliest maxCount reminders of plans and series', () => {
    const plans = [buildPlan({ ...REMINDER, date: '2027-01-09', startTime: '08:00' })];

    expect(listFireTimes({ plans, planSeries: [buildPlanSeries(REMINDER)] }, 3)).toEqual([
      new Date('2027-01-08T18:50'),
      new Date('2027-01-09T07:50'),
      new Date('2027-01-09T18:50'),
    ]);
  });

  it("finds a later week's plan whose offset makes it the earliest", () => {
    const plans = [
      buildPlan({ ...REMINDER, date: '2027-01-14' }),
      buildPlan({ date: '2027-01-15', startTime: '09:00', reminderOffsetMin: 1440 }),
    ];

    expect(listFireTimes({ plans }, 1)).toEqual([new Date('2027-01-14T09:00')]);
  });

  it('finds a plan one year ahead', () => {
    const plans = [buildPlan({ ...REMINDER, date: '2028-01-08' })];

    expect(listFireTimes({ plans })).toEqual([new Date('2028-01-08T18:50')]);
  });

  it('puts a time before dayStartHour on the next calendar day', () => {
    const plans = [buildPlan({ ...REMINDER, startTime: '01:00' })];
    const settings = { ...PLUS_SETTINGS, dayStartHour: 4 };

    expect(listFireTimes({ plans, settings })).toEqual([new Date('2027-01-09T00:50')]);
  });

  it.each([
    [
      'a reminder time that has passed',
      { plans: [buildPlan({ ...REMINDER, startTime: '12:10' })] },
    ],
    ['a done plan', { plans: [buildPlan({ ...REMINDER, done: true })] }],
    [
      'a plan that its records complete',
      {
        plans: [buildPlan({ ...REMINDER, id: 'plan' })],
        records: [buildStudyRecord({ minutes: 60, planId: 'plan' })],
      },
    ],
    [
      'a deleted occurrence',
      { planSeries: [buildPlanSeries({ ...REMINDER, untilDate: TODAY, exceptions: [TODAY] })] },
    ],
    [
      'an archived subject',
      {
        subjects: [buildSubject({ archived: true })],
        plans: [buildPlan(REMINDER)],
        planSeries: [buildPlanSeries(REMINDER)],
      },
    ],
    ['the free tier', { plans: [buildPlan(REMINDER)], settings: {} }],
  ])('returns none for %s', (_description, data) => {
    expect(listFireTimes(data)).toEqual([]);
  });
});

describe('listShiftedStartTimes', () => {
  const plans = [
    buildPlan({ ...REMINDER, date: '2027-01-09', startTime: '05:30' }),
    buildPlan({ ...REMINDER, date: '2027-01-07', startTime: '05:00' }),
    buildPlan({ date: '2027-01-09', startTime: '05:15' }),
  ];
  const planSeries = [buildPlanSeries({ ...REMINDER, startTime: '01:00' })];

  it.each([
    [0, 1, []],
    [0, 5, ['01:00']],
    [0, 6, ['01:00', '05:30']],
    [6, 4, ['05:30']],
  ])('from hour %i to hour %i returns %j', (dayStartHour, newHour, expected) => {
    const data = buildAppData({ plans, planSeries, settings: { ...PLUS_SETTINGS, dayStartHour } });

    expect(listShiftedStartTimes(data, newHour, NOW.getTime())).toEqual(expected);
  });
});
