import { act, screen } from '@testing-library/react-native';
import { buildStudyRecord, TODAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { buildTimerSession, getMinuteTimestamp } from '../builders/timer';
import { advanceClock, enterText, openTab, pressButton, selectRowOption } from '../interactions';
import {
  pressAtMinute,
  renderTimerApp,
  runThroughMinutes,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

const getDurationField = () => screen.getByLabelText('Duration in minutes');

const stopAtMinute = (app, minute) => pressAtMinute(app, minute, 'Stop');

async function openStopwatchResult(minutes, options) {
  const app = await startStopwatch(options);
  await stopAtMinute(app, minutes);
  return app;
}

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

describe('an unsaved result', () => {
  it('opens again after a restart', async () => {
    const app = await openStopwatchResult(40);
    await app.restartApp(getMinuteTimestamp(200));

    expect(getDurationField()).toHaveDisplayValue('40');
  });

  it('stays open if discarding is cancelled', async () => {
    await openStopwatchResult(40);
    await pressButton('Close');
    await pressButton('Keep it');

    expect(getDurationField()).toHaveDisplayValue('40');
  });

  it('is removed if discarding is confirmed', async () => {
    const app = await openStopwatchResult(40);
    await pressButton('Close');
    await pressButton('Discard');

    expect(await app.readStoredData()).toMatchObject({ records: [], timerSession: null });
  });

  it('is not replaced by a timer started from a plan reminder', async () => {
    const { services } = await openStopwatchResult(40, { plans: [buildPlan()] });
    await act(async () =>
      services.notifier.pressNotification({ kind: 'planReminder', date: TODAY }),
    );
    await pressButton('Start timer for Integrals');

    expect(screen.getByText('Save or discard your last timed session first.')).toBeOnTheScreen();
  });

  it('opens over a screen that is not an editor', async () => {
    const app = await startPomodoro();
    await openTab('Home');
    await pressButton('Settings');
    await runThroughMinutes(app, 55);

    expect(getDurationField()).toHaveDisplayValue('50');
  });

  it('waits until the record that was being edited is saved', async () => {
    const app = await startPomodoro();
    await openTab('Home');
    await pressButton('+ Record');
    await enterText('Duration in minutes', '12');
    await runThroughMinutes(app, 55);
    expect(getDurationField()).toHaveDisplayValue('12');

    await pressButton('Save');
    expect(getDurationField()).toHaveDisplayValue('50');
  });
});

describe('a Pomodoro that ends while "Delete this record?" is open', () => {
  async function finishUnderDialog() {
    const app = await startPomodoro({ records: [buildStudyRecord({ note: 'Limits' })] });
    await openTab('Home');
    await pressButton(/Limits/);
    await pressButton('Delete record');
    await runThroughMinutes(app, 55);
    return app;
  }

  it('waits for the dialog and its editor', async () => {
    await finishUnderDialog();
    await pressButton('Cancel');

    expect(getDurationField()).toHaveDisplayValue('30');
  });

  it('offers its 50 minutes after Delete has closed only that editor', async () => {
    const app = await finishUnderDialog();
    await pressButton('Delete');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ minutes: 50, source: 'timer' }]);
  });
});

it.each(['timer', 'dailyReminder'])(
  'keeps unsaved input when a %s notification is pressed',
  async kind => {
    const { services } = await startStopwatch();
    await openTab('Home');
    await pressButton('+ Record');
    await enterText('Duration in minutes', '12');
    await act(async () => services.notifier.pressNotification({ kind }));

    expect(getDurationField()).toHaveDisplayValue('12');
  },
);
