import fc from 'fast-check';
import { buildRecordLists, TODAY, YESTERDAY } from '../../../test/builders';
import { buildDatedGoal, buildGoalRule, buildMinutesGoal } from '../../../test/builders/goals';
import { en } from '../../i18n/en';
import { getTrailingRange, listDates } from '../dates/dateRange';
import { addDays } from '../dates/localDate';
import { findTargetMinutes, GOAL_KINDS } from './goal';
import { applyGoalForm } from './goalEditing';
import { createGoalFormSchema, toGoalFormInput } from './goalForm';
import { listRecentResults } from './goalProgress';

const CONTEXT = {
  today: TODAY,
  weekStartsOn: 1,
  records: buildRecordLists(
    ['2027-01-05', '2027-01-06', YESTERDAY, TODAY].map(date => ({ date, minutes: 120 })),
  ),
};

function saveForm(
  storedGoal,
  input,
  { goals = storedGoal ? [storedGoal] : [], today = TODAY } = {},
) {
  const schema = createGoalFormSchema({ storedGoal, goals, today, messages: en.goals.errors });
  const values = schema.parse({ ...toGoalFormInput(storedGoal), ...input });
  return applyGoalForm(goals, storedGoal, values, today);
}

const listRatios = goal => listRecentResults(goal, CONTEXT, 4).map(result => result.ratio);
const listTargets = goal => listRecentResults(goal, CONTEXT, 4).map(result => result.targetMinutes);

it('keeps three days met when a 2h goal is raised to 5h on the fourth', () => {
  const [goal] = saveForm(buildMinutesGoal({ targetMinutes: 120 }), { targetMinutes: '300' });

  expect(listRatios(goal)).toEqual([1, 1, 1, 0.4]);
});

it('keeps three days met when the goal is paused on the fourth', () => {
  const [goal] = saveForm(buildMinutesGoal({ targetMinutes: 120 }), { paused: true });

  expect(listRatios(goal)).toEqual([1, 1, 1, 0]);
});

it('leaves the paused days without a target after a resume', () => {
  const [pausedGoal] = saveForm(buildMinutesGoal(), { paused: true }, { today: '2027-01-06' });
  const [goal] = saveForm(pausedGoal, { paused: false });

  expect(listTargets(goal)).toEqual([60, 0, 0, 60]);
});

it.each(['dailyMinutes', 'weeklyMinutes'])('gives a new %s goal no earlier target', kind => {
  const [goal] = saveForm(undefined, { kind, targetMinutes: '90' });

  expect(listTargets(goal)).toEqual([0, 0, 0, 90]);
});

it('applies a new weekly target from the current week', () => {
  const [goal] = saveForm(buildMinutesGoal({ kind: 'weeklyMinutes' }), { targetMinutes: '600' });

  expect(listTargets(goal)).toEqual([60, 60, 60, 600]);
});

it.each([
  [300, 300],
  [600, 0],
])(
  'scores a week of 480 minutes whose target of %i is paused midweek against %i',
  (targetMinutes, expectedTarget) => {
    const [goal] = saveForm(buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes }), {
      paused: true,
    });

    expect(listTargets(goal).at(-1)).toBe(expectedTarget);
  },
);

it('applies weekday targets on their weekdays', () => {
  const input = { hasWeekdayTargets: true, weekdayTargets: ['', '', '', '0', '', '300', ''] };
  const [goal] = saveForm(buildMinutesGoal(), input, { today: '2027-01-01' });

  expect(listTargets(goal)).toEqual([60, 0, 60, 300]);
});

it('keeps one rule for several edits on one date', () => {
  const [raisedGoal] = saveForm(buildMinutesGoal(), { targetMinutes: '900' });
  const [goal] = saveForm(raisedGoal, { targetMinutes: '90' });

  expect(goal.rules.map(rule => rule.targetMinutes)).toEqual([60, 90]);
});

it.each([
  ['daily', buildMinutesGoal()],
  ['paused weekly', buildMinutesGoal({ kind: 'weeklyMinutes', subjectId: 'math', active: false })],
  [
    'weekday',
    buildMinutesGoal({
      rules: [
        buildGoalRule({
          weekdayTargets: [
            { weekday: 6, targetMinutes: 0 },
            { weekday: 0, targetMinutes: 60 },
          ],
        }),
      ],
    }),
  ],
  ['passed', buildDatedGoal({ targetDate: YESTERDAY })],
])('leaves a %s goal equal after an untouched form', (_description, goal) => {
  expect(saveForm(goal, {})).toEqual([goal]);
});

it('keeps a change that was stored while the form was open', () => {
  const storedGoal = buildDatedGoal();
  const goals = [{ ...storedGoal, active: false }];

  expect(saveForm(storedGoal, { label: 'Finals' }, { goals })).toEqual([
    { ...storedGoal, label: 'Finals', active: false },
  ]);
});

describe.each([{ subjectId: 'math' }, { kind: 'weeklyMinutes' }])('the change %j', input => {
  it('pauses the stored goal and starts a new one today', () => {
    expect(saveForm(buildMinutesGoal(), input).map(listTargets)).toEqual([
      [60, 60, 60, 0],
      [0, 0, 0, 60],
    ]);
  });

  it('replaces a goal that was created today', () => {
    const [storedGoal] = saveForm(undefined, { targetMinutes: '60' });

    expect(saveForm(storedGoal, input)).toMatchObject([input]);
  });
});

it('changes no earlier target in any sequence of edits', () => {
  const editArbitrary = fc.record({
    elapsedDayCount: fc.nat(3),
    kind: fc.constantFrom(...GOAL_KINDS),
    subjectId: fc.constantFrom(null, 'math'),
    targetMinutes: fc.constantFrom('60', '120'),
    hasWeekdayTargets: fc.boolean(),
    weekdayTargets: fc.array(fc.constantFrom('', '0', '300'), { minLength: 7, maxLength: 7 }),
    label: fc.constant('Finals'),
    targetDate: fc.constant('2028-01-01'),
    paused: fc.boolean(),
  });
  const listEarlierTargets = (goals, today) =>
    listDates(getTrailingRange(addDays(today, -1), 30)).flatMap(date =>
      ['dailyMinutes', 'weeklyMinutes'].flatMap(kind =>
        [null, 'math'].map(subjectId => findTargetMinutes(goals, { kind, subjectId }, date)),
      ),
    );

  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      let goals = [buildMinutesGoal()];
      let today = TODAY;
      for (const { elapsedDayCount, ...input } of edits) {
        today = addDays(today, elapsedDayCount);
        const expectedTargets = listEarlierTargets(goals, today);
        goals = saveForm(goals.at(-1), input, { goals, today });
        expect(listEarlierTargets(goals, today)).toEqual(expectedTargets);
      }
    }),
  );
});
