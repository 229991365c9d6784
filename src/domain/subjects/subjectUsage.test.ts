import { buildAppData, buildStudyRecord, ENGLISH, TODAY, YESTERDAY } from '../../../test/builders';
import { buildBook } from '../../../test/builders/books';
import { buildMinutesGoal } from '../../../test/builders/goals';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { buildTestResult } from '../../../test/builders/scores';
import { buildTimerSession } from '../../../test/builders/timer';
import { getArchiveEffects, isSubjectReferenced } from './subjectUsage';

const subjectId = ENGLISH.id;

describe.each([
  ['a record', { records: [buildStudyRecord({ subjectId })] }],
  ['a plan', { plans: [buildPlan({ subjectId })] }],
  ['a series', { planSeries: [buildPlanSeries({ subjectId })] }],
  [
    'an earlier version of a series',
    { planSeries: [buildPlanSeries({ earlierVersions: [buildPlanSeries({ subjectId })] })] },
  ],
  ['a book', { books: [buildBook({ subjectId })] }],
  ['a paused goal', { goals: [buildMinutesGoal({ subjectId, active: false })] }],
  ['a test result', { testResults: [buildTestResult({ subjectId })] }],
  ['the timer', { timerSession: buildTimerSession({ subjectId }) }],
])('%s', (_description, data) => {
  it('references its own subject', () => {
    expect(isSubjectReferenced(buildAppData(data), subjectId)).toBe(true);
  });

  it('references no other subject', () => {
    expect(isSubjectReferenced(buildAppData(data), 'physics')).toBe(false);
  });
});

describe('getArchiveEffects', () => {
  const reminder = { subjectId, startTime: '19:00', reminderOffsetMin: 10 };

  it('lists only the active goals of the subject', () => {
    const goals = [
      buildMinutesGoal({ subjectId }),
      buildMinutesGoal({ subjectId, active: false }),
      buildMinutesGoal(),
    ];

    expect(getArchiveEffects(buildAppData({ goals }), subjectId, TODAY).goals).toEqual([goals[0]]);
  });

  it('lists only the plans and series of the subject that can still remind', () => {
    const data = buildAppData({
      planSeries: [
        buildPlanSeries({ ...reminder, title: 'Endless', untilDate: null }),
        buildPlanSeries({ ...reminder, untilDate: YESTERDAY }),
      ],
      plans: [
        buildPlan({ ...reminder, title: 'Upcoming', date: TODAY }),
        buildPlan({ ...reminder, date: YESTERDAY }),
        buildPlan({ ...reminder, done: true }),
        buildPlan({ ...reminder, reminderOffsetMin: null }),
        buildPlan({ ...reminder, subjectId: 'math' }),
      ],
    });

    const { remindedPlans } = getArchiveEffects(data, subjectId, TODAY);

    expect(remindedPlans.map(plan => plan.title)).toEqual(['Endless', 'Upcoming']);
  });
});
