import { buildAppData, TODAY, YESTERDAY } from '../../../test/builders';
import { buildDatedGoal } from '../../../test/builders/goals';
import { buildTest, buildTestResult } from '../../../test/builders/scores';
import { listCountdowns, listNearestCountdowns } from './countdowns';

function listNearestLabels(data) {
  return listNearestCountdowns(listCountdowns(buildAppData(data)), TODAY).map(({ label }) => label);
}

it('lists every goal and test of the nearest date', () => {
  const goals = [buildDatedGoal({ label: 'Finals', targetDate: '2027-03-01' }), buildDatedGoal()];
  const tests = [buildTest({ name: 'Interview', date: '2027-02-15' })];

  expect(listNearestLabels({ goals, tests })).toEqual(['Entrance exam', 'Interview']);
});

it.each([{ targetDate: YESTERDAY }, { active: false }])('omits a goal with %j', overrides => {
  expect(listNearestLabels({ goals: [buildDatedGoal(overrides)] })).toEqual([]);
});

it('omits a test of today that has a score', () => {
  const test = buildTest({ date: TODAY });

  expect(
    listNearestLabels({ tests: [test], testResults: [buildTestResult({ testId: test.id })] }),
  ).toEqual([]);
});

it('lists a goal and a test with the same label once', () => {
  const tests = [buildTest({ name: 'Entrance exam', date: '2027-02-15' })];

  expect(listNearestLabels({ goals: [buildDatedGoal()], tests })).toEqual(['Entrance exam']);
});
