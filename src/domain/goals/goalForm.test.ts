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
  [{ targetMinutes: '' }, 'dailyMinutes'],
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

it('clears the fields that belong to another kind', () => {
  const input = {
    kind: 'dated',
    label: 'Exam',
    targetDate: TODAY,
    targetMinutes: 'x',
    subjectId: 'math',
  };

  expect(parseForm(input).data).toMatchObject({ targetMinutes: null, subjectId: null });
});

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
