import { screen } from '@testing-library/react-native';
import { MATH } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { enterText, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import {
  addRecord,
  changeDrillsTo90Minutes,
  getPlanCheckbox,
  openDayReview,
  stepDays,
} from '../steps/plans';
import { renderAppWithPlus } from '../steps/plus';

const subjects = [MATH];

describe('acceptance check 8: editing one Wednesday of a Monday and Wednesday series', () => {
  beforeEach(async () => {
    const planSeries = [buildPlanSeries({ rule: 'weekly', weekdays: [1, 3] })];
    await renderAppWithPlus({ data: { subjects, planSeries } });
    await openDayReview('Wednesday, January 13');
    await changeDrillsTo90Minutes('This one only');
  });

  it('changes that Wednesday', () => {
    expect(screen.getByRole('button', { name: /^Drills,/ })).toHaveAccessibleName(
      'Drills, Math, 1h 30m, repeats',
    );
  });

  it('keeps the minutes of the next Wednesday', async () => {
    await stepDays(7);

    expect(screen.getByRole('button', { name: 'Drills, Math, 1h, repeats' })).toBeOnTheScreen();
  });
});

describe('acceptance check 9: a 60-minute plan and a 40-minute record', () => {
  beforeEach(async () => {
    await renderApp({ data: { subjects, plans: [buildPlan()] } });
    await addRecord('40');
    await pressButton('Review today');
  });

  it('shows planned against actual minutes for the subject', () => {
    const meter = screen.getByRole('progressbar', { name: 'Math' }).parent.parent;

    expect(meter).toHaveTextContent(/40m.*of 1h planned/);
  });

  it('leaves the plan open', () => {
    expect(getPlanCheckbox('Integrals')).not.toBeChecked();
  });
});

describe.each(['Repeat', 'Reminder'])('acceptance check 10: %s in the free tier', switchName => {
  beforeEach(async () => {
    await renderApp({ data: { subjects } });
    await pressButton('Plan today');
    await enterText('Title', 'Vectors');
    await pressControl('switch', switchName);
  });

  it('opens the purchase screen', () => {
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });

  it('leaves the draft unchanged on return', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Vectors');
    expect(screen.getByRole('switch', { name: switchName })).not.toBeChecked();
  });

  it('is on after a purchase', async () => {
    await pressButton(/^Subscribe/);
    await pressButton('Done');

    expect(screen.getByRole('switch', { name: switchName })).toBeChecked();
  });
});
