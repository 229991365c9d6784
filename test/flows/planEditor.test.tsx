import { act, screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { renderAppWithPlus } from '../builders/plus';
import {
  advanceClock,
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

  it('is filled by one tap on a recent plan', async () => {
    const plan = buildPlan({ date: YESTERDAY, startTime: '19:00', plannedMinutes: 45 });
    await renderApp({ data: { subjects, plans: [plan] } });
    await pressButton('Plan today');
    await pressButton('Integrals, 19:00, 45m');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Integrals, Math, 19:00, 45m' })).toBeOnTheScreen();
  });

  it('names the night of a start before the day start', async () => {
    await renderApp({ data: { subjects, settings: { dayStartHour: 4 } } });
    await pressButton('Plan today');
    await selectRowTime('Start time', '01:00');

    expect(screen.getByText('The night of Jan 8 to Jan 9')).toBeOnTheScreen();
  });

  it('becomes a series when Repeat is turned on', async () => {
    await renderAppWithPlus({ data: { subjects, plans: [buildPlan()] } });
    await pressButton('Review today');
    await pressButton(/^Integrals,/);
    await pressControl('switch', 'Repeat');
    await pressButton('Save');
    await pressButton('Next day');

    expect(screen.getByRole('button', { name: 'Integrals, Math, 1h, repeats' })).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    app = await renderApp({ data: { subjects, plans: [buildPlan()] } });
    await pressButton(/^Integrals,/);
    await pressButton('Delete plan');
    await pressButton('Delete');

    expect((await app.readStoredData()).plans).toEqual([]);
  });
});

describe('a plan with a book and no title', () => {
  beforeEach(async () => {
    app = await renderApp({ data: { subjects, books: [buildBook()] } });
    await pressButton('Plan today');
    await selectOption('Calculus Drills');
    await pressButton('Save');
    await pressButton('Review today');
  });

  it("has the book's title", () => {
    expect(screen.getByRole('button', { name: 'Calculus Drills, Math, 1h' })).toBeOnTheScreen();
  });

  it('passes the book to the timer', async () => {
    await pressButton('Start timer for Calculus Drills');

    expect(JSON.stringify((await app.readStoredData()).timerSession)).toContain(
      '"bookId":"calculus"',
    );
  });
});

describe('an editor that was left open', () => {
  beforeEach(async () => {
    app = await renderApp({ data: { subjects, plans: [buildPlan()] } });
    await pressButton(/^Integrals,/);
    await selectOption('90 minutes');
    await act(async () =>
      app.services.notifier.pressNotification({ kind: 'planReminder', date: TODAY }),
    );
    await advanceClock(0);
  });

  it.each([
    ['marked done', 'checkbox', 'Integrals', { done: true }],
    ['moved', 'button', 'Move to tomorrow: Integrals', { date: '2027-01-09' }],
  ])('keeps a plan that was %s meanwhile that way', async (_description, role, name, expected) => {
    await pressControl(role, name);
    await pressButton('Back');
    await pressButton('Save');

    expect((await app.readStoredData()).plans).toMatchObject([{ ...expected, plannedMinutes: 90 }]);
  });

  it('closes if its plan was deleted meanwhile', async () => {
    await pressButton(/^Integrals,/);
    await pressButton('Delete plan');
    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Plan today' })).toBeOnTheScreen();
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
