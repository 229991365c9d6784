import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlan } from '../builders/plans';
import { buildPomodoro, buildTimerSession, getMinuteTimestamp } from '../builders/timer';
import { advanceClock, openTab, pressButton } from '../interactions';
import {
  getDigits,
  pressAtMinute,
  renderTimerApp,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

/** Opens the Timer tab on a stopwatch that started at noon. */
async function openStopwatch(overrides) {
  const timerSession = buildTimerSession({ pomodoro: null, ...overrides });
  const app = await renderTimerApp({ timerSession, books: [buildBook()] });
  await openTab('Timer');
  return app;
}

describe('a switch to Math after 50 minutes of English', () => {
  async function switchToMath() {
    const app = await openStopwatch({ subjectId: 'english' });
    await pressAtMinute(app, 50, 'Switch to Math');
    return app;
  }

  const EXPECTED_RECORDS = [
    { subjectId: 'english', startAt: `${TODAY}T12:00`, minutes: 50, source: 'timer' },
    { subjectId: 'math', startAt: `${TODAY}T12:50`, minutes: 30, source: 'timer' },
  ];

  it('gives records of 50 and 30 minutes with no gap or overlap', async () => {
    const app = await switchToMath();
    await pressAtMinute(app, 80, 'Stop');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject(EXPECTED_RECORDS);
  });

  it('keeps both sessions across a kill right after it', async () => {
    const app = await switchToMath();
    await app.restartApp(getMinuteTimestamp(80));
    await openTab('Timer');
    await pressButton('Stop');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject(EXPECTED_RECORDS);
  });

  it('stores the record and the new session in one write', async () => {
    const { services } = await switchToMath();

    expect(Object.keys(services.storage.writes.at(-1)).sort()).toEqual([
      'records/2027-01',
      'timerSession',
    ]);
  });

  it('confirms the record', async () => {
    await switchToMath();

    expect(screen.getByText('Logged 50m of English')).toBeOnTheScreen();
  });

  it('is undone as if it had not happened', async () => {
    const app = await switchToMath();
    await advanceClock(3000);
    await pressButton('Undo');

    expect(getDigits()).toHaveTextContent('50:03');
    expect(await app.readStoredData()).toMatchObject({
      records: [],
      timerSession: { subjectId: 'english' },
    });
  });
});

describe('a switch from a book', () => {
  async function switchFromBook(progressEntries = []) {
    const app = await openStopwatch({ bookId: 'calculus', progressEntries });
    await pressAtMinute(app, 50, 'Switch to English');
    return app;
  }

  it('saves the prefilled amount with a second tap, while the new timer runs', async () => {
    const app = await switchFromBook();
    await pressButton('Save');

    expect(await app.readStoredData()).toMatchObject({
      records: [{ minutes: 50, bookId: 'calculus', progressEntries: [{ unitCount: 10 }] }],
      timerSession: { subjectId: 'english', status: 'running' },
    });
  });

  it('keeps the minutes if the amount is skipped', async () => {
    const app = await switchFromBook();
    await pressButton('Skip');

    expect((await app.readStoredData()).records).toMatchObject([
      { minutes: 50, bookId: 'calculus', progressEntries: [] },
    ]);
  });

  it('closes the confirmation on Undo', async () => {
    await switchFromBook();
    await pressButton('Undo');

    expect(getDigits()).toHaveTextContent('50:00');
  });

  it('keeps the confirmed amount in the session on Undo', async () => {
    const app = await switchFromBook();
    await pressButton('Save');
    await pressButton('Undo');

    expect(await app.readStoredData()).toMatchObject({
      records: [],
      timerSession: { bookId: 'calculus', progressEntries: [{ unitCount: 10 }] },
    });
  });

  it('asks for no amount if the session already has one', async () => {
    const app = await switchFromBook([{ kind: 'amount', unitCount: 4 }]);

    expect(getDigits()).toHaveTextContent('00:00');
    expect((await app.readStoredData()).records).toMatchObject([
      { progressEntries: [{ unitCount: 4 }] },
    ]);
  });
});

it.each([
  ['with no subject', { subjectId: null }, 50],
  ['over six hours', {}, 361],
])('opens Record Editor for a session %s', async (_, overrides, minute) => {
  const app = await openStopwatch(overrides);
  await pressAtMinute(app, minute, 'Switch to English');

  expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue(String(minute));
});

it('has the next subject selected after that editor is saved', async () => {
  await pressAtMinute(await openStopwatch(), 361, 'Switch to English');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Subject, English' })).toBeOnTheScreen();
});

it("keeps the Pomodoro's own lengths after that editor is saved", async () => {
  const timerSession = buildTimerSession({
    subjectId: null,
    pomodoro: buildPomodoro({ focusMinutes: 40 }),
  });
  const app = await renderTimerApp({ timerSession });
  await openTab('Timer');
  await pressAtMinute(app, 20, 'Switch to English');
  await pressButton('Save');

  expect(getDigits()).toHaveTextContent('40:00');
});

it('cancels that switch if the timer is resumed from the editor', async () => {
  await pressAtMinute(await openStopwatch(), 361, 'Switch to English');
  await pressButton('Resume timer');
  await pressButton('Stop');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Subject, Math' })).toBeOnTheScreen();
});

it('offers no Undo once the new session holds progress', async () => {
  await pressAtMinute(
    await openStopwatch({ subjectId: 'english' }),
    50,
    'Switch to Calculus Drills',
  );
  await openTab('Books');
  await pressButton(/^Calculus Drills/);
  await pressButton('Log progress');
  await pressButton('Save');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it("is offered by the start button of another plan in the session's subject", async () => {
  await renderTimerApp({
    timerSession: buildTimerSession({ planId: 'drills' }),
    plans: [buildPlan({ id: 'drills' }), buildPlan({ id: 'paper', title: 'Past paper' })],
  });
  await pressButton('Start timer for Past paper');

  expect(screen.getByRole('button', { name: 'Switch' })).toBeOnTheScreen();
});

it('starts the first focus of the same lengths after a Pomodoro', async () => {
  await pressAtMinute(await startPomodoro(), 40, 'Switch to English');

  expect(screen.getByText('Focus 1 of 2')).toBeOnTheScreen();
  expect(getDigits()).toHaveTextContent('25:00');
});

it("is offered by a plan's start button", async () => {
  const app = await startStopwatch({
    plans: [buildPlan({ id: 'essay', subjectId: 'english', title: 'Essay' })],
  });
  await openTab('Home');
  await pressAtMinute(app, 50, 'Start timer for Essay');
  await pressButton('Switch');

  expect(await app.readStoredData()).toMatchObject({
    records: [{ subjectId: 'math', minutes: 50 }],
    timerSession: { planId: 'essay' },
  });
});

it("asks for the amount after a switch from another book's start button", async () => {
  const app = await renderTimerApp({
    timerSession: buildTimerSession({ pomodoro: null, bookId: 'calculus' }),
    books: [buildBook(), buildBook({ id: 'algebra', title: 'Algebra' })],
  });
  await openTab('Books');
  await pressButton(/^Algebra/);
  await pressAtMinute(app, 50, 'Start timer');
  await pressButton('Switch');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});
