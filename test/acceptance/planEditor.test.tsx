import { screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { renderAppWithPlus } from '../builders/plus';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
  selectRowTime,
} from '../interactions';
import { renderApp } from '../renderApp';

const subjects = [MATH];

let app;

async function openNewPlan() {
  app = await renderAppWithPlus({ data: { subjects } });
  await pressButton('Plan today');
  await enterText('Title', 'Vectors');
}

describe('a single plan', () => {
  it('is stored with the entered values', async () => {
    await openNewPlan();
    await selectOption('45 minutes');
    await selectRowOption('Date', 'Saturday, January 9');
    await selectRowTime('Start time', '19:00');
    await pressButton('Save');

    expect((await app.readStoredData()).plans).toMatchObject([
      { title: 'Vectors', date: '2027-01-09', startTime: '19:00', plannedMinutes: 45 },
    ]);
  });

  it('is deleted after confirmation', async () => {
    app = await renderApp({ data: { subjects, plans: [buildPlan()] } });
    await pressButton(/^Integrals,/);
    await pressButton('Delete plan');
    await pressButton('Delete');

    expect((await app.readStoredData()).plans).toEqual([]);
  });
});

describe('a new series', () => {
  beforeEach(async () => {
    await openNewPlan();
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

describe('a plan reminder', () => {
  beforeEach(openNewPlan);

  it('is scheduled at the selected offset', async () => {
    await selectRowTime('Start time', '19:00');
    await pressControl('switch', 'Reminder');
    await selectRowOption('Remind me', '30m before');
    await pressButton('Save');

    expect(app.services.notifier.listPending()).toMatchObject([
      { fireAtMs: new Date(`${TODAY}T18:30`).getTime() },
    ]);
  });

  it('stays off and shows a settings link if permission is denied', async () => {
    app.services.notifier.promptAnswer = 'denied';
    await pressControl('switch', 'Reminder');

    expect(screen.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
