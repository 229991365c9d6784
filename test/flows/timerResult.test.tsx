import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlanSeries } from '../builders/plans';
import { buildTimerSession, getMinuteTimestamp } from '../builders/timer';
import { advanceClock, enterText, openTab, pressButton, selectRowOption } from '../interactions';
import {
  getDurationField,
  openStopwatchResult,
  renderTimerApp,
  startPomodoro,
  startStopwatch,
  stopAtMinute,
} from '../steps/timer';

describe('the prefilled duration', () => {
  it.each([
    ['with 6 of 25 minutes left', 19, '19'],
    ['2 minutes into the first break', 27, '25'],
  ])('counts only focus when stopped %s', async (_, minute, expectedValue) => {
    await stopAtMinute(await startPomodoro(), minute);

    expect(getDurationField()).toHaveDisplayValue(expectedValue);
  });

  it('is 15 for a stopwatch run for 10 minutes, paused for 30 and run for 5', async () => {
    const app = await startStopwatch();
    await app.resumeApp(getMinuteTimestamp(10));
    await pressButton('Pause');
    await app.resumeApp(getMinuteTimestamp(40));
    await pressButton('Resume');
    await stopAtMinute(app, 45);

    expect(getDurationField()).toHaveDisplayValue('15');
  });

  it('is the whole focus time of a Pomodoro that ended while the app was killed', async () => {
    const app = await startPomodoro();
    await app.restartApp(getMinuteTimestamp(300));

    expect(getDurationField()).toHaveDisplayValue('50');
  });

  it('asks for a check after more than 6 hours on the stopwatch', async () => {
    await openStopwatchResult(430);

    expect(screen.getByText(/^The stopwatch ran for 7h 10m\. Check/)).toBeOnTheScreen();
  });
});

it('records nothing under one minute, and says so', async () => {
  const app = await startStopwatch();
  await advanceClock(59_000);
  await pressButton('Stop');

  expect(screen.getByText('That was under a minute, so nothing was recorded.')).toBeOnTheScreen();
  expect(await app.readStoredData()).toMatchObject({ records: [], timerSession: null });
});

describe('saving', () => {
  it('stores the record after three taps from Home', async () => {
    const app = await openStopwatchResult(40);
    await pressButton('Save');

    expect(await app.readStoredData()).toMatchObject({
      records: [{ subjectId: 'math', startAt: `${TODAY}T12:00`, minutes: 40, source: 'timer' }],
      timerSession: null,
    });
  });

  it('confirms the saved record', async () => {
    await openStopwatchResult(40);
    await pressButton('Save');

    expect(screen.getByText('Logged 40m of Math')).toBeOnTheScreen();
  });

  it('adds the record and clears the session in one write', async () => {
    const { services } = await openStopwatchResult(40);
    services.storage.writes.length = 0;
    await pressButton('Save');

    expect(services.storage.writes.map(entries => Object.keys(entries).sort())).toEqual([
      ['records/2027-01', 'timerSession'],
    ]);
  });

  it('uses a subject that was changed during the session', async () => {
    const app = await startStopwatch();
    await selectRowOption('Subject', 'English');
    await pressButton('Done');
    await stopAtMinute(app, 40);

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('is confirmed with the name of a subject that the same Save creates', async () => {
    await openStopwatchResult(40);
    await pressButton('New subject');
    await enterText('Subject name', 'Biology');
    await pressButton('Save');

    expect(screen.getByText('Logged 40m of Biology')).toBeOnTheScreen();
  });

  it('creates the first subject of a fresh install', async () => {
    const app = await renderTimerApp({ subjects: [] });
    await openTab('Timer');
    await pressButton('Start');
    await stopAtMinute(app, 20);
    await enterText('Subject name', 'Biology');
    await pressButton('Save');

    const { subjects, records } = await app.readStoredData();
    expect(records).toMatchObject([{ subjectId: subjects[0].id, minutes: 20 }]);
  });
});

describe('the links of a session', () => {
  async function saveSession(links, data) {
    const timerSession = buildTimerSession(links);
    const app = await renderTimerApp({ timerSession, now: `${TODAY}T13:00`, ...data });
    await pressButton('Save');
    return app.readStoredData();
  }

  it('records against the current pass of the book', async () => {
    const { records } = await saveSession({ bookId: 'calculus' }, { books: [buildBook()] });

    expect(records).toMatchObject([{ bookId: 'calculus', bookPassId: 'calculus-1' }]);
  });

  it('puts the book and its amount before the subject', async () => {
    const timerSession = buildTimerSession({ bookId: 'calculus' });
    await renderTimerApp({ timerSession, now: `${TODAY}T13:00`, books: [buildBook()] });

    const [firstButton] = screen.getAllByRole('button', { name: /^(Book,|New subject)/ });
    expect(firstButton).toHaveAccessibleName('Book, Calculus Drills');
  });

  it('stores the plan occurrence that it was started from', async () => {
    const { records, plans } = await saveSession(
      { planId: `drills@${TODAY}` },
      { planSeries: [buildPlanSeries()] },
    );

    expect(plans).toMatchObject([{ id: records[0].planId, seriesId: 'drills', date: TODAY }]);
  });

  it('keeps the minutes if the book and the plan were deleted', async () => {
    const { records } = await saveSession({ bookId: 'deleted-book', planId: 'deleted-plan' });

    expect(records).toMatchObject([{ minutes: 50, bookId: null, planId: null }]);
  });
});
