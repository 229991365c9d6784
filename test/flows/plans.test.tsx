import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, TODAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { pressButton, pressControl } from '../interactions';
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
