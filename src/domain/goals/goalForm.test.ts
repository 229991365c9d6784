import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildDatedGoal, buildMinutesGoal } from '../../../test/builders/goals';
import { en } from '../../i18n/en';
import { createGoalFormSchema, toGoalFormInput } from './goalForm';

const messages = en.goals.errors;

function parseForm(input, context = {}) {
  const schema = createGoalFormSchema({ goals: [], today: TODAY, messages, ...context });
  return schema.safeParse({ ...toGoalFormInput(context.storedGoal), ...input });
}

it.each([
  [{ targetMinutes: '' }, 'targetRequired'],
  [{ targetMinutes: '0' }, 'dailyMinutes'],
  [{ targetMinutes: '60', hasWeekdayTargets: true, weekdayTargets: ['1441'] }, 'weekdayMinutes'],
  [{ targetMinutes: '1441' }, 'dailyMinutes'],
  [{ kind: 'weeklyMinutes', targetMinutes: '10081' }, 'weeklyMinutes'],
  [{ kind: 'dated', label: ' ', targetDate: TODAY }, 'labelLength'],
  [{ kind: 'dated', label: 'a'.repeat(41), targetDate: TODAY }, 'labelLength'],
  [{ kind: 'dated', label: 'Exam' }, 'targetDate'],
  [{ kind: 'dated', label: 'Exam', targetDate: YESTERDAY }, 'targetDate'],
])('rejects %j with the message %s', (input, messageKey) => {
  expect(parseForm(input).error.issues).toMatchObject([{ message: messages[messageKey] }]);
});

it.each(['１２００', ' 1,200 '])('parses the weekly target %j as 1200', targetMinutes => {
  expect(parseForm({ kind: 'weeklyMinutes', targetMinutes }).data.targetMinutes).toBe(1200);
});

it('omits the fields that belong to another kind', () => {
  const input = {
    kind: 'dated',
    label: 'Exam',
    targetDate: TODAY,
    targetMinutes: 'x',
    subjectId: 'math',
  };

  expect(parseForm(input).data).toEqual({
    kind: 'dated',
    label: 'Exam',
    targetDate: TODAY,
    paused: false,
  });
});

it('parses a target for each weekday that is not blank', () => {
  const input = {
    targetMinutes: '60',
    hasWeekdayTargets: true,
    weekdayTargets: ['0', '', ' ', '', '', '', '３００'],
  };

  expect(parseForm(input).data.weekdayTargets).toEqual([
    { weekday: 0, targetMinutes: 0 },
    { weekday: 6, targetMinutes: 300 },
  ]);
});

it.each([{ hasWeekdayTargets: false }, { hasWeekdayTargets: true, kind: 'weeklyMinutes' }])(
  'ignores the weekday targets with %j',
  input => {
    expect(
      parseForm({ targetMinutes: '60', weekdayTargets: ['x', '30'], ...input }).data.weekdayTargets,
    ).toEqual([]);
  },
);

it('accepts the unedited date of a passed goal', () => {
  const storedGoal = buildDatedGoal({ targetDate: YESTERDAY });

  expect(parseForm({ label: 'Mock exam' }, { storedGoal }).success).toBe(true);
});

it.each([
  ['is paused', { active: false }],
  ['has another subject', { subjectId: 'math' }],
  ['has another kind', { kind: 'weeklyMinutes' }],
])('accepts a daily goal beside one that %s', (_description, overrides) => {
  const goals = [buildMinutesGoal(overrides)];

  expect(parseForm({ targetMinutes: '90' }, { goals }).success).toBe(true);
});
