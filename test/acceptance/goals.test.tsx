import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH, TODAY, YESTERDAY } from '../builders';
import { buildDatedGoal, buildMinutesGoal } from '../builders/goals';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { renderApp } from '../renderApp';

function openHome(goals) {
  return renderApp({
    data: { subjects: [MATH], records: [buildStudyRecord({ minutes: 15 })], goals },
  });
}

async function openGoalEditor(goals, buttonName) {
  const app = await openHome(goals);
  await pressButton('Goals');
  await pressButton(buttonName);
  return app;
}

describe('Home', () => {
  it.each([
    [60, "1-day streak · 45m to today's goal"],
    [15, "1-day streak · Today's goal reached"],
  ])('summarises 15 minutes against a daily goal of %i', async (targetMinutes, expectedText) => {
    await openHome([buildMinutesGoal({ targetMinutes })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says how much a day a weekly goal still needs', async () => {
    await openHome([buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes: 300 })]);

    expect(screen.getByText('4h 45m to go · 1h 35m a day')).toBeOnTheScreen();
  });

  it('shows only the nearest countdown that is active and has not passed', async () => {
    await openHome([
      buildDatedGoal({ label: 'Final exam', targetDate: '2027-03-01' }),
      buildDatedGoal({ label: 'Mock exam', targetDate: YESTERDAY }),
      buildDatedGoal({ label: 'Oral exam', targetDate: TODAY, active: false }),
      buildDatedGoal(),
    ]);

    expect(screen.getByText(/ exam ·/).parent).toHaveTextContent('Entrance exam · 38 days left');
  });
});

describe('a countdown', () => {
  it.each([
    ['2027-01-09', /^Entrance exam · 1 day left/],
    [TODAY, /^Entrance exam · Today/],
    [YESTERDAY, /^Entrance exam · Date passed/],
  ])('to %s reads %s', async (targetDate, expectedText) => {
    await openHome([buildDatedGoal({ targetDate })]);
    await pressButton('Goals');

    expect(screen.getByRole('button', { name: /^Entrance exam/ })).toHaveTextContent(expectedText);
  });
});

describe('a new goal', () => {
  it('can be weekly and for one subject', async () => {
    const app = await openGoalEditor([], 'Add goal');
    await selectOption('Weekly');
    await selectOption('10h');
    await selectOption('Math');
    await pressButton('Save');

    expect((await app.readStoredData()).goals).toMatchObject([
      { kind: 'weeklyMinutes', subjectId: MATH.id, rules: [{ targetMinutes: 600, paused: false }] },
    ]);
  });

  it('can be a date with a label', async () => {
    const app = await openGoalEditor([], 'Add goal');
    await selectOption('Countdown');
    await enterText('Counting down to', ' Mock exam ');
    await selectRowOption('Date', 'Sunday, January 24');
    await pressButton('Save');

    expect((await app.readStoredData()).goals).toMatchObject([
      { kind: 'dated', label: 'Mock exam', targetDate: '2027-01-24' },
    ]);
  });

  it('keeps its typed minutes after a change to Countdown and back', async () => {
    await openGoalEditor([], 'Add goal');
    await enterText('Duration in minutes', '75');
    await selectOption('Countdown');
    await selectOption('Daily');

    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('75');
  });

  it('is rejected if an active goal has its kind and subject', async () => {
    await openGoalEditor([buildMinutesGoal()], 'Add goal');
    await selectOption('2h');
    await pressButton('Save');

    expect(screen.getByText(/^You already have a goal like this/)).toBeOnTheScreen();
  });
});

describe('a stored goal', () => {
  it('shows its new target after an edit', async () => {
    await openGoalEditor([buildMinutesGoal()], 'Edit 1h a day');
    await selectOption('2h');
    await pressButton('Save');

    expect(screen.getByText(/ a day$/)).toHaveTextContent('2h a day');
  });

  it('leaves Home when paused', async () => {
    await openGoalEditor([buildMinutesGoal()], 'Edit 1h a day');
    await pressControl('switch', 'Pause goal');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Set a target, or count down to an exam')).toBeOnTheScreen();
  });

  it('shows its progress again when resumed', async () => {
    await openGoalEditor([buildMinutesGoal({ active: false })], '1h a day');
    await pressControl('switch', 'Pause goal');
    await pressButton('Save');

    expect(screen.getByText('45m to go today')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const app = await openGoalEditor([buildMinutesGoal()], 'Edit 1h a day');
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect((await app.readStoredData()).goals).toEqual([]);
  });
});
