import { buildAppData, buildStudyRecord, TODAY } from '../../../test/builders';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { calculateCompletionRate } from './completionRate';

const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

const calculateWeekRate = (data, subjectId = null) =>
  calculateCompletionRate(buildAppData(data), WEEK, TODAY, subjectId);

describe('calculateCompletionRate', () => {
  it('returns null if every plan is after today', () => {
    expect(
      calculateWeekRate({ plans: [buildPlan({ date: '2027-01-09', done: true })] }),
    ).toBeNull();
  });

  it('counts the generated occurrences up to today as open', () => {
    const planSeries = [buildPlanSeries({ exceptions: [TODAY] })];
    const plans = [buildPlan({ seriesId: 'drills', done: true })];

    expect(calculateWeekRate({ planSeries, plans })).toBe(0.2);
  });

  it('counts a plan that its records complete', () => {
    const records = [buildStudyRecord({ minutes: 60, planId: 'plan' })];

    expect(calculateWeekRate({ plans: [buildPlan({ id: 'plan' })], records })).toBe(1);
  });

  it('reopens a plan when only its records change', () => {
    const data = buildAppData({
      plans: [buildPlan({ id: 'plan' })],
      records: [buildStudyRecord({ minutes: 60, planId: 'plan' })],
    });
    calculateCompletionRate(data, WEEK, TODAY, null);

    expect(calculateCompletionRate({ ...data, records: {} }, WEEK, TODAY, null)).toBe(0);
  });

  it('counts only the selected subject', () => {
    const plans = [buildPlan({ subjectId: 'english', done: true }), buildPlan()];

    expect(calculateWeekRate({ plans, planSeries: [buildPlanSeries()] }, 'english')).toBe(1);
  });
});
