import { screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { openTab, pressButton, pressControl, selectOption, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';
import { openNewPlan } from '../steps/plans';
import { renderAppWithPlus } from '../steps/plus';

const subjects = [MATH];

let app;

describe('a new series', () => {
  beforeEach(async () => {
    app = await openNewPlan();
    await pressControl('switch', 'Repeat');
  });

  it("repeats weekly on the date's weekday and the added ones", async () => {
    await selectOption('Weekly');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save');

    expect((await app.readStoredData()).planSeries).toMatchObject([
      { rule: 'weekly', weekdays: [1, 5], startDate: TODAY, untilDate: null },
    ]);
  });

  it('includes its until date', async () => {
    await selectRowOption('Until', 'Sunday, January 10');
    await pressButton('Save');
    await openTab('Calendar');

    expect(screen.getByRole('button', { name: 'Sunday, January 10, 1 plan' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Monday, January 11' })).toBeOnTheScreen();
  });

  it("opens the Until picker on the plan's month", async () => {
    await pressButton(/^Date,/);
    await pressButton('Next month');
    await selectOption('Monday, February 1');
    await pressButton(/^Until,/);

    expect(screen.getByRole('radio', { name: 'Monday, February 15' })).toBeOnTheScreen();
  });

  it('rejects a rule with no occurrence by its until date', async () => {
    await selectOption('Weekly');
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Friday');
    await selectRowOption('Until', 'Sunday, January 10');
    await pressButton('Save');

    expect(screen.getByText(/^None of the chosen days comes by this date/)).toBeOnTheScreen();
  });

  it('rejects a weekly rule with no weekday', async () => {
    await selectOption('Weekly');
    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one day of the week.')).toBeOnTheScreen();
  });

  it('rejects an until date before the start', async () => {
    await selectRowOption('Until', 'Saturday, January 9');
    await selectRowOption('Date', 'Sunday, January 10');
    await pressButton('Save');

    expect(screen.getByText("Choose an end date on or after the plan's date.")).toBeOnTheScreen();
  });
});

describe('an edit of a series', () => {
  beforeEach(async () => {
    const date = '2027-01-11';
    const plans = [
      buildPlan({
        id: `drills@${date}`,
        seriesId: 'drills',
        title: 'Drills',
        date,
        plannedMinutes: 15,
      }),
    ];
    app = await renderAppWithPlus({
      data: { subjects, plans, planSeries: [buildPlanSeries({ exceptions: [date] })] },
    });
    await pressButton(/^Drills,/);
  });

  it('names the days that it will remove', async () => {
    await selectRowOption('Until', 'Sunday, January 10');
    await pressButton('Save');

    expect(
      screen.getByText(/removes Jan 11, Jan 12, Jan 13, Jan 14 and so on\./),
    ).toBeOnTheScreen();
  });

  it('names the days that it will overwrite', async () => {
    await selectOption('90 minutes');
    await pressButton('Save');

    expect(screen.getByText(/overwrites your changes on Jan 11\./)).toBeOnTheScreen();
  });

  it('stores nothing for an untouched form', async () => {
    const { plans, planSeries } = await app.readStoredData();
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Review today' })).toBeOnTheScreen();
    expect(await app.readStoredData()).toMatchObject({ plans, planSeries });
  });
});

describe('a series after Plus has lapsed', () => {
  beforeEach(async () => {
    app = await renderApp({ data: { subjects, planSeries: [buildPlanSeries()] } });
    await pressButton(/^Drills,/);
  });

  it('opens the purchase screen instead of saving an edit', async () => {
    await selectOption('90 minutes');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    expect(await app.readStoredData()).toMatchObject({
      plans: [],
      planSeries: [buildPlanSeries()],
    });
  });

  it.each([
    ['This one only', [{ exceptions: [TODAY], untilDate: null }]],
    ['All future', [{ exceptions: [], untilDate: YESTERDAY }]],
    ['Whole series', []],
  ])('can be deleted with "%s"', async (scopeLabel, expected) => {
    await pressButton('Delete plan');
    await pressButton(scopeLabel);

    expect((await app.readStoredData()).planSeries).toMatchObject(expected);
  });
});
