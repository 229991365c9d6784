import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, TODAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { pressButton, selectOption, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';

const DATA = {
  subjects: [MATH, ENGLISH],
  planSeries: [buildPlanSeries({ startTime: '17:00' })],
  plans: [
    buildPlan({ id: 'warm-up', title: 'Warm-up', startTime: '07:00', done: true }),
    buildPlan({ title: 'Integrals', startTime: '20:00' }),
    buildPlan({ title: 'Essay', subjectId: ENGLISH.id }),
  ],
};

const getPlanRow = () => screen.getByRole('button', { name: /^Plan,/ });

describe('a new record', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: DATA });
    await pressButton('+ Record');
  });

  it("preselects the day's first open plan in its subject", () => {
    expect(getPlanRow()).toHaveAccessibleName('Plan, Drills');
  });

  it('preselects again when the subject changes', async () => {
    await selectOption('English');

    expect(getPlanRow()).toHaveAccessibleName('Plan, Essay');
  });

  it('does not count the preselection as an unsaved change', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: '+ Record' })).toBeOnTheScreen();
  });

  it('is stored in the same write as the occurrence that it links to', async () => {
    await selectOption('30 minutes');
    await pressButton('Save');

    expect(Object.keys(app.services.storage.writes.at(-1)).sort()).toEqual([
      'planSeries',
      'plans/2027-01',
      'records/2027-01',
    ]);
  });

  it('can be unlinked', async () => {
    await selectRowOption('Plan', 'None');
    await selectOption('30 minutes');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ planId: null }]);
  });
});

describe('a stored record', () => {
  async function openRecord(planId) {
    const app = await renderApp({ data: { ...DATA, records: [buildStudyRecord({ planId })] } });
    await pressButton('Math, 30m');
    return app;
  }

  it('stays unlinked when it is opened', async () => {
    await openRecord(null);

    expect(getPlanRow()).toHaveAccessibleName('Plan, None');
  });

  it('has its own plan again when a subject change is reverted', async () => {
    await openRecord('warm-up');
    await selectOption('English');
    await selectOption('Math');

    expect(getPlanRow()).toHaveAccessibleName('Plan, Warm-up');
  });

  it('is unlinked when it moves to a date without plans', async () => {
    const app = await openRecord('warm-up');
    await selectRowOption('Date', 'Friday, January 1');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([
      { date: '2027-01-01', planId: null },
    ]);
  });
});

describe('a timer started from a plan on Home', () => {
  it('links its record to that plan', async () => {
    const app = await renderApp({ data: DATA });
    await pressButton('Start timer for Integrals');
    await app.resumeApp(`${TODAY}T12:30`);
    await pressButton('Stop');

    expect(getPlanRow()).toHaveAccessibleName('Plan, Integrals');
  });
});
