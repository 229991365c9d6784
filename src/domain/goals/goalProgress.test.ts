import { buildRecordLists, ENGLISH, TODAY, YESTERDAY } from '../../../test/builders';
import { buildMinutesGoal } from '../../../test/builders/goals';
import { calculateGoalProgress, listRecentResults } from './goalProgress';

const CONTEXT = {
  today: TODAY,
  weekStartsOn: 1,
  records: buildRecordLists([
    { minutes: 30 },
    { minutes: 15, subjectId: ENGLISH.id },
    { minutes: 60, date: YESTERDAY },
    { minutes: 200, date: '2027-01-03' },
  ]),
};

it.each([
  ['dailyMinutes', null, 45],
  ['dailyMinutes', 'math', 30],
  ['weeklyMinutes', null, 105],
  ['weeklyMinutes', 'math', 90],
])('counts a %s goal with subjectId %s as %i minutes', (kind, subjectId, expectedMinutes) => {
  const goal = buildMinutesGoal({ kind, subjectId });

  expect(calculateGoalProgress(goal, CONTEXT).doneMinutes).toBe(expectedMinutes);
});

it('divides the remainder of a weekly goal over the remaining days, rounding up', () => {
  const goal = buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes: 205 });

  expect(calculateGoalProgress(goal, CONTEXT)).toMatchObject({
    remainingMinutes: 100,
    remainingDayCount: 3,
    requiredDailyMinutes: 34,
  });
});

it('has no remainder when the goal is exceeded', () => {
  const goal = buildMinutesGoal({ targetMinutes: 10 });

  expect(calculateGoalProgress(goal, CONTEXT).remainingMinutes).toBe(0);
});

it.each([
  ['dailyMinutes', [0, 60, 45]],
  ['weeklyMinutes', [0, 200, 105]],
])('lists the recent results of a %s goal, oldest first', (kind, expectedMinutes) => {
  const results = listRecentResults(buildMinutesGoal({ kind }), CONTEXT, 3);

  expect(results.map(result => result.doneMinutes)).toEqual(expectedMinutes);
});
