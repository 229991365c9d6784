import { act, screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlan } from '../builders/plans';
import {
  advanceClock,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
  selectRowTime,
} from '../interactions';
import { renderApp } from '../renderApp';
import { openNewPlan } from '../steps/plans';
import { renderAppWithPlus } from '../steps/plus';

const subjects = [MATH];

let app;

describe('a single plan', () => {
  it('is stored with the entered values', async () => {
    app = await openNewPlan();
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

describe('a plan reminder', () => {
  beforeEach(async () => {
    app = await openNewPlan();
  });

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
    app.services.notifier.promptResult = 'denied';
    await pressControl('switch', 'Reminder');

    expect(screen.getByRole('switch', { name: 'Reminder' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
