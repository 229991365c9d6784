import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, TODAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { renderAppWithPlus } from '../builders/plus';
import { getPlanCheckbox, openDayReview, stepDays } from '../flows/plans';
import { enterText, pressButton, pressControl, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

const subjects = [MATH];

async function addRecord(minutes) {
  await pressButton('+ Record');
  await enterText('Duration in minutes', minutes);
  await pressButton('Save');
}

async function changeDrillsTo90Minutes(scopeLabel) {
  await pressButton(/^Drills,/);
  await selectOption('90 minutes');
  await pressButton('Save');
  await pressButton(scopeLabel);
}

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
    const meter = screen.getByRole('progressbar', { name: 'Math' }).parent;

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

describe('two linked 30-minute records', () => {
  beforeEach(async () => {
    const records = [buildStudyRecord({ planId: 'plan', note: 'First half' })];
    await renderApp({ data: { subjects, plans: [buildPlan({ id: 'plan' })], records } });
    await addRecord('30');
  });

  it('complete a 60-minute plan', () => {
    expect(getPlanCheckbox('Integrals')).toBeChecked();
  });

  it('reopen the plan when one is deleted', async () => {
    await pressButton('Math, 30m, First half');
    await pressButton('Delete record');
    await pressButton('Delete');

    expect(getPlanCheckbox('Integrals')).not.toBeChecked();
  });

  it('are named as the reason that the plan cannot be reopened', async () => {
    await pressControl('checkbox', 'Integrals');

    expect(screen.getByText('Your records already complete this plan.')).toBeOnTheScreen();
  });
});

describe("marking Monday's occurrence done", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: { subjects, planSeries: [buildPlanSeries()] } });
    await openDayReview('Monday, January 4');
    await pressControl('checkbox', 'Drills');
  });

  it('stores an exception and a plan, also without Plus', async () => {
    expect(await app.readStoredData()).toMatchObject({
      planSeries: [{ exceptions: ['2027-01-04'] }],
      plans: [{ date: '2027-01-04', seriesId: 'drills', done: true }],
    });
  });

  it("leaves Tuesday's open", async () => {
    await stepDays(1);

    expect(getPlanCheckbox('Drills')).not.toBeChecked();
  });
});

describe('an "all future" edit on Wednesday', () => {
  beforeEach(async () => {
    const planId = 'drills@2027-01-05';
    const date = '2027-01-05';
    await renderAppWithPlus({
      data: {
        subjects,
        planSeries: [buildPlanSeries({ exceptions: [date, TODAY] })],
        plans: [buildPlan({ id: planId, title: 'Drills', date, seriesId: 'drills', done: true })],
        records: [buildStudyRecord({ date, planId })],
      },
    });
    await openDayReview('Wednesday, January 6');
    await changeDrillsTo90Minutes('All future');
  });

  it('changes Thursday', async () => {
    await stepDays(1);

    expect(screen.getByRole('button', { name: 'Drills, Math, 1h 30m, repeats' })).toBeOnTheScreen();
  });

  it("keeps Tuesday's minutes, done state and record link", async () => {
    await stepDays(-1);

    expect(screen.getByRole('button', { name: /^Drills, Math, 30m of 1h,/ })).toBeOnTheScreen();
    expect(getPlanCheckbox('Drills')).toBeChecked();
  });

  it("does not restore Friday's deleted occurrence", async () => {
    await stepDays(2);

    expect(screen.getByText('Nothing planned for this day.')).toBeOnTheScreen();
  });
});

it.each([
  ['marks', 'a plan', [buildPlan()], 1],
  ['does not mark', 'no plans', [], 0],
])('%s other study as not planned on a day with %s', async (_verb, _day, plans, expected) => {
  const records = [buildStudyRecord({ subjectId: ENGLISH.id })];
  await renderApp({ data: { subjects: [MATH, ENGLISH], plans, records } });
  await openDayReview('Friday, January 8');

  expect(screen.queryAllByText('not planned')).toHaveLength(expected);
});
