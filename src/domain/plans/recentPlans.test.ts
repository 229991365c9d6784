import { buildAppData, ENGLISH, MATH, TODAY } from '../../../test/builders';
import { buildPlan } from '../../../test/builders/plans';
import { listRecentTemplates } from './recentPlans';

function listTemplates(...overridesList) {
  const data = buildAppData({
    subjects: [MATH, { ...ENGLISH, archived: true }],
    plans: overridesList.map(overrides => buildPlan(overrides)),
  });
  return listRecentTemplates(data, TODAY, Date.parse(TODAY));
}

describe('listRecentTemplates', () => {
  it('lists equal plans once, latest first', () => {
    expect(listTemplates({}, { title: 'Vectors' }, {})).toMatchObject([
      { title: 'Integrals' },
      { title: 'Vectors' },
    ]);
  });

  it('omits the remainder of a moved plan', () => {
    expect(
      listTemplates({ remainderPlanId: 'remainder' }, { id: 'remainder', plannedMinutes: 20 }),
    ).toMatchObject([{ plannedMinutes: 60 }]);
  });

  it.each([
    ['an archived subject', { subjectId: ENGLISH.id }],
    ['an untitled hour of a subject', { title: '' }],
    ['an occurrence', { seriesId: 'drills' }],
  ])('omits %s', (_description, overrides) => {
    expect(listTemplates(overrides)).toEqual([]);
  });

  it('drops the reminder in the free tier', () => {
    expect(listTemplates({ startTime: '19:00', reminderOffsetMin: 10 })).toMatchObject([
      { startTime: '19:00', reminderOffsetMin: null },
    ]);
  });
});
