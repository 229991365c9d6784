import { screen } from '@testing-library/react-native';
import { buildBook, buildBookRecord } from '../builders/books';
import { getMinuteTimestamp } from '../builders/timer';
import { openTab, pressButton } from '../interactions';
import { pressAtMinute, runThroughMinutes, startPomodoro, startStopwatch } from '../steps/timer';

const ANDROID = { supportsVibrationPatterns: true, supportsOngoingNotification: true };

function listStatusesAtMinute({ services }, minute) {
  jest.setSystemTime(getMinuteTimestamp(minute));
  return services.notifier
    .listOngoing()
    .map(({ title, body, ongoing }) => ({ title, body, ...ongoing.chronometer }));
}

const buildCountdown = (body, endMinute) => ({
  title: 'Math',
  body,
  direction: 'down',
  zeroAtMs: getMinuteTimestamp(endMinute),
});

describe("a stopwatch's ongoing notification", () => {
  it('names the subject and the book, and counts up from the start', async () => {
    const app = await startStopwatch({
      notifier: ANDROID,
      books: [buildBook()],
      records: [buildBookRecord()],
    });

    expect(listStatusesAtMinute(app, 10)).toEqual([
      {
        title: 'Math · Calculus Drills',
        body: 'Stopwatch',
        direction: 'up',
        zeroAtMs: getMinuteTimestamp(0),
      },
    ]);
  });

  it('leaves a pause out of its time', async () => {
    const app = await startStopwatch({ notifier: ANDROID });
    await pressAtMinute(app, 10, 'Pause');
    await pressAtMinute(app, 17, 'Resume');

    expect(listStatusesAtMinute(app, 20)).toMatchObject([{ zeroAtMs: getMinuteTimestamp(7) }]);
  });

  it('follows a switch', async () => {
    const app = await startStopwatch({ notifier: ANDROID });
    await pressAtMinute(app, 50, 'Switch to English');

    expect(listStatusesAtMinute(app, 51)).toMatchObject([
      { title: 'English', zeroAtMs: getMinuteTimestamp(50) },
    ]);
  });

  it('is removed by a Stop after a restart', async () => {
    const app = await startStopwatch({ notifier: ANDROID });
    await app.restartApp(getMinuteTimestamp(40));
    await openTab('Timer');
    await pressButton('Stop');

    expect(listStatusesAtMinute(app, 40)).toEqual([]);
  });
});

describe("a Pomodoro's ongoing notification", () => {
  it('follows each phase and ends with the last while the app is killed', async () => {
    const app = await startPomodoro({ notifier: ANDROID });
    await screen.unmount();

    expect([10, 26, 31, 56].map(minute => listStatusesAtMinute(app, minute))).toEqual([
      [buildCountdown('Focus 1 of 2 until 12:25', 25)],
      [buildCountdown('Break 1 of 1 until 12:30', 30)],
      [buildCountdown('Focus 2 of 2 until 12:55', 55)],
      [],
    ]);
  });

  it('counts down to the end without the exact-alarm permission', async () => {
    const app = await startPomodoro({ notifier: { ...ANDROID, canScheduleExactly: false } });
    await screen.unmount();

    expect([41, 56].map(minute => listStatusesAtMinute(app, minute))).toEqual([
      [buildCountdown('Pomodoro until 12:55', 55)],
      [],
    ]);
  });

  it('stands still during a pause', async () => {
    const app = await startPomodoro({ notifier: ANDROID });
    await pressAtMinute(app, 27, 'Pause');

    expect(listStatusesAtMinute(app, 40)).toEqual([{ title: 'Math', body: 'Paused · 03:00' }]);
  });

  it('follows a skipped break', async () => {
    const app = await startPomodoro({ notifier: ANDROID });
    await pressAtMinute(app, 26, 'Skip break');

    expect(listStatusesAtMinute(app, 27)).toEqual([buildCountdown('Focus 2 of 2 until 12:51', 51)]);
  });

  it('adds no alert to the three of the phases', async () => {
    const app = await startPomodoro({ notifier: ANDROID });
    await runThroughMinutes(app, 25, 30, 55);

    expect(app.services.notifier.listDelivered()).toHaveLength(3);
  });
});
