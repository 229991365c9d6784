import { screen } from '@testing-library/react-native';
import { MATH } from '../builders';
import { buildMinutesGoal } from '../builders/goals';
import {
  enterText,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { renderWithGoals } from '../steps/goals';

async function openGoalEditor(goals, buttonName) {
  const app = await renderWithGoals(goals);
  await pressButton('Goals');
  await pressButton(buttonName);
  return app;
}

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

  it('can differ by weekday', async () => {
    await openGoalEditor([], 'Add goal');
    await selectOption('2h');
    await pressControl('switch', 'Vary by weekday');
    await enterText('Minutes on Wednesday', '0');
    await enterText('Minutes on Saturday', '300');
    await enterText('Minutes on Sunday', '300');
    await pressButton('Save');

    expect(screen.getByText('Wed: Rest day · Sat, Sun: 5h')).toBeOnTheScreen();
  });

  it('shows the error of a weekday target', async () => {
    await openGoalEditor([], 'Add goal');
    await pressControl('switch', 'Vary by weekday');
    await enterText('Minutes on Sunday', '3000');
    await pressButton('Save');

    expect(screen.getByText('Enter whole minutes from 0 to 1,440.')).toBeOnTheScreen();
  });

  it('marks the six earlier days as having no target', async () => {
    await openGoalEditor([], 'Add goal');
    await selectOption('2h');
    await pressButton('Save');

    expect(screen.getAllByRole('progressbar', { name: /No target$/ })).toHaveLength(6);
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

  it('says that another subject starts a new goal', async () => {
    await openGoalEditor([buildMinutesGoal()], 'Edit 1h a day');
    await selectOption('Math');

    expect(screen.getByText(/^This starts a new goal today/)).toBeOnTheScreen();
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
