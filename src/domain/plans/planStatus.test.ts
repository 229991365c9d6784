import { buildAppData, buildStudyRecord, ENGLISH, MATH, TODAY } from '../../../test/builders';
import { buildPlan } from '../../../test/builders/plans';
import { isPlanDone, listPlanStatuses } from './planStatus';

describe('isPlanDone', () => {
  it.each([
    { minutes: 59, planId: 'plan', expected: false },
    { minutes: 60, planId: 'plan', expected: true },
    { minutes: 60, planId: null, expected: false },
  ])(
    'returns $expected for $minutes of 60 minutes with planId $planId',
    ({ expected, ...record }) => {
      const data = buildAppData({ records: [buildStudyRecord(record)] });

      expect(isPlanDone(data, buildPlan({ id: 'plan' }))).toBe(expected);
    },
  );
});

describe('listPlanStatuses', () => {
  it('sorts a time before dayStartHour after the evening, and an untimed plan last', () => {
    const plans = [null, '01:00', '22:00', '06:00'].map(startTime => buildPlan({ startTime }));

    const statuses = listPlanStatuses(
      buildAppData({ plans }),
      { startDate: TODAY, endDate: TODAY },
      4,
    );

    expect(statuses.map(({ plan }) => plan.startTime)).toEqual(['06:00', '22:00', '01:00', null]);
  });

  it('groups untitled plans by subject, whatever their ids', () => {
    const plans = [MATH, ENGLISH, MATH].map((subject, index) =>
      buildPlan({ id: `plan-${index}`, title: '', subjectId: subject.id }),
    );

    const statuses = listPlanStatuses(
      buildAppData({ plans }),
      { startDate: TODAY, endDate: TODAY },
      0,
    );

    expect(statuses.map(({ plan }) => plan.subjectId)).toEqual([ENGLISH.id, MATH.id, MATH.id]);
  });
});
