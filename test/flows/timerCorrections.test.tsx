import { act, screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { buildBook } from '../builders/books';
import { buildTimerSession, getMinuteTimestamp, MINUTE_MS } from '../builders/timer';
import { createFakeServices } from '../fakes';
import { createFixtureStorage } from '../fixtures/createFixtureStorage';
import storageV1 from '../fixtures/storage-v1.json';
import { advanceClock, enterText, openTab, pressButton, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';
import {
  getDigits,
  listPendingMinutes,
  pressAtMinute,
  renderTimerApp,
  runThroughMinutes,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

async function moveStart(time) {
  await pressButton(/^Started at/);
  await enterText('Time picker', time);
}

describe('moving the start', () => {
  it('from 20:15 to 20:00 records 60 minutes from 20:00 at 21:00', async () => {
    const app = await startStopwatch({ now: `${TODAY}T20:15:20` });
    await moveStart('20:00');
    await app.resumeApp(`${TODAY}T21:00`);
    await pressButton('Stop');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([
      { startAt: `${TODAY}T20:00`, minutes: 60 },
    ]);
  });

  it('into the future names the latest possible time', async () => {
    const app = await startStopwatch();
    await app.resumeApp(getMinuteTimestamp(20));
    await moveStart('12:30');

    expect(screen.getByText('Choose a start time of 12:20 or earlier.')).toBeOnTheScreen();
  });

  it('into the previous record says so', async () => {
    await pressAtMinute(await startStopwatch(), 50, 'Switch to English');
    await moveStart('12:40');

    expect(screen.getByText('This session now overlaps your Math record.')).toBeOnTheScreen();
  });
});

describe('the subject picker during a session', () => {
  it('says that it corrects the session', async () => {
    await startStopwatch();
    await pressButton('Subject, Math');

    expect(screen.getByRole('heading', { name: 'Correct this session' })).toBeOnTheScreen();
  });

  it('warns before it removes the progress in a book', async () => {
    const progressEntries = [{ kind: 'amount', unitCount: 4 }];
    await renderTimerApp({
      books: [buildBook()],
      timerSession: buildTimerSession({ bookId: 'calculus', progressEntries }),
    });
    await openTab('Timer');
    await selectRowOption('Subject', 'English');

    expect(
      screen.getByText(/^This removes the progress that you logged in Calculus Drills/),
    ).toBeOnTheScreen();
  });
});

describe('resuming after Stop', () => {
  it('continues the same session, without the time in between', async () => {
    const app = await startStopwatch();
    await pressAtMinute(app, 40, 'Stop');
    await pressAtMinute(app, 45, 'Resume timer');
    await pressAtMinute(app, 65, 'Stop');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([
      { startAt: `${TODAY}T12:00`, minutes: 60 },
    ]);
  });

  it('schedules the rest of a Pomodoro again', async () => {
    const app = await startPomodoro();
    await pressAtMinute(app, 10, 'Stop');
    await pressAtMinute(app, 12, 'Resume timer');

    expect(listPendingMinutes(app)).toEqual([27, 32, 57]);
  });

  it('asks before it discards a typed note', async () => {
    await pressAtMinute(await startStopwatch(), 40, 'Stop');
    await enterText('Note', 'Limits');
    await pressButton('Resume timer');

    expect(screen.getByText('Resume the timer?')).toBeOnTheScreen();
  });

  it('continues from the measured time after an edited duration is discarded', async () => {
    await pressAtMinute(await startStopwatch(), 40, 'Stop');
    await enterText('Duration in minutes', '15');
    await pressButton('Resume timer');
    await pressButton('Resume');

    expect(getDigits()).toHaveTextContent('40:00');
  });

  it('is not offered for a Pomodoro that ran to its end', async () => {
    await runThroughMinutes(await startPomodoro(), 55);

    expect(screen.queryByRole('button', { name: 'Resume timer' })).not.toBeOnTheScreen();
  });
});

describe('25/5 × 2 with the first focus extended', () => {
  async function extendFirstFocus() {
    const app = await startPomodoro();
    await pressAtMinute(app, 20, 'Add 5 minutes');
    return app;
  }

  it('moves the alerts by 5 minutes', async () => {
    expect(listPendingMinutes(await extendFirstFocus())).toEqual([30, 35, 60]);
  });

  it('has only the last alert pending after the break is skipped', async () => {
    const app = await extendFirstFocus();
    await pressAtMinute(app, 31, 'Skip break');

    expect(app.services.notifier.listPending()).toMatchObject([
      { fireAtMs: getMinuteTimestamp(56), body: 'You focused for 55m. Open Kotsulog to save it.' },
    ]);
  });

  it('gives 55 minutes after the break is skipped', async () => {
    const app = await extendFirstFocus();
    await pressAtMinute(app, 30, 'Skip break');
    await runThroughMinutes(app, 55);

    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('55');
  });
});

describe.each(['resumeApp', 'restartApp'])(
  '%s after the clock is set back an hour in the background at minute 20',
  methodName => {
    async function setClockBack() {
      const app = await startPomodoro();
      await app.resumeApp(getMinuteTimestamp(19));
      await advanceClock(MINUTE_MS);
      await act(async () => app.services.lifecycle.enterBackground());
      await app[methodName](getMinuteTimestamp(-40));
      await openTab('Timer');
      return app;
    }

    it('goes on at once from 20 minutes', async () => {
      await setClockBack();
      await advanceClock(1000);

      expect(getDigits()).toHaveTextContent('04:59');
    });

    it('moves the alerts with the clock', async () => {
      expect(listPendingMinutes(await setClockBack())).toEqual([-35, -30, -5]);
    });
  },
);

it('goes on after the clock is set back in the foreground', async () => {
  await startStopwatch();
  await advanceClock(10_000);
  jest.setSystemTime(getMinuteTimestamp(-60));
  await advanceClock(1000);
  await advanceClock(2000);

  expect(getDigits()).toHaveTextContent('00:12');
});

it('saves a start on June 10 at 10:00 in Tokyo as such where it is still June 9', async () => {
  const startedAtMs = Date.parse('2027-06-10T10:00+09:00');
  const app = await renderTimerApp({
    timerSession: buildTimerSession({
      pomodoro: null,
      startedAtMs,
      checkpointAtMs: startedAtMs,
      utcOffsetMinutes: 540,
    }),
    now: '2027-06-09T19:30-07:00',
  });
  await openTab('Timer');
  await pressButton('Stop');
  await pressButton('Save');

  expect((await app.readStoredData()).records).toMatchObject([
    { date: '2027-06-10', startAt: '2027-06-10T10:00', minutes: 90 },
  ]);
});

it('keeps the time of a timer that is running when version 1 is upgraded', async () => {
  const data = {
    ...storageV1.timerSession.data,
    pomodoro: null,
    status: 'running',
    startedAtMs: getMinuteTimestamp(-60),
    statusChangedAtMs: getMinuteTimestamp(-15),
    accumulatedMs: 20 * MINUTE_MS,
  };
  const storage = createFixtureStorage({ ...storageV1, timerSession: { schemaVersion: 1, data } });
  await renderApp({ services: { ...createFakeServices(), storage } });
  await openTab('Timer');

  expect(getDigits()).toHaveTextContent('35:00');
});
