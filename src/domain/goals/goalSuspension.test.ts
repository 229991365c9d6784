import { MATH } from '../../../test/builders';
import { buildMinutesGoal } from '../../../test/builders/goals';
import { listDates } from '../dates/dateRange';
import { getTargetMinutes } from './goal';
import { syncGoalSuspensions } from './goalSuspension';

const DATES = listDates({ startDate: '2027-01-04', endDate: '2027-01-08' });
const GOAL = buildMinutesGoal({ subjectId: MATH.id });

const syncGoal = (goal, archived, today) =>
  syncGoalSuspensions({ goals: [goal], subjects: [{ ...MATH, archived }] }, today)[0];
const archiveSubject = (goal, today) => syncGoal(goal, true, today);
const restoreSubject = (goal, today) => syncGoal(goal, false, today);
const listTargets = goal => DATES.map(date => getTargetMinutes(goal, date));

it('has no target from the archive date', () => {
  expect(listTargets(archiveSubject(GOAL, '2027-01-05'))).toEqual([60, 0, 0, 0, 0]);
});

it('has its target again from the restore date', () => {
  const goal = restoreSubject(archiveSubject(GOAL, '2027-01-05'), '2027-01-07');

  expect(listTargets(goal)).toEqual([60, 0, 0, 60, 60]);
});

it('keeps every target after a restore on the archive date', () => {
  const goal = restoreSubject(archiveSubject(GOAL, '2027-01-05'), '2027-01-05');

  expect(listTargets(goal)).toEqual([60, 60, 60, 60, 60]);
});

it('leaves a paused goal paused after a restore', () => {
  const pausedGoal = buildMinutesGoal({ subjectId: MATH.id, active: false });
  const goal = restoreSubject(archiveSubject(pausedGoal, '2027-01-05'), '2027-01-07');

  expect(listTargets(goal)).toEqual([0, 0, 0, 0, 0]);
});

it('leaves a goal for all subjects unchanged', () => {
  const goal = buildMinutesGoal();

  expect(archiveSubject(goal, '2027-01-05')).toBe(goal);
});
