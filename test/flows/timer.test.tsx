import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH } from '../builders';
import { buildBook, buildBookRecord } from '../builders/books';
import { buildPlan } from '../builders/plans';
import { getMinuteTimestamp, MINUTE_MS } from '../builders/timer';
import {
  advanceClock,
  doublePressButton,
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../interactions';
import {
  getDigits,
  renderTimerApp,
  selectSheetOption,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

describe('a running timer', () => {
  it('is in the second focus with 15:00 left if killed at minute 10 and reopened at 40', async () => {
    const app = await startPomodoro();
    await app.resumeApp(getMinuteTimestamp(10));
    await app.restartApp(getMinuteTimestamp(40));
    await openTab('Timer');

    expect(screen.getByText('Focus 2 of 2')).toBeOnTheScreen();
    expect(getDigits()).toHaveTextContent('15:00');
  });

  it('updates the display each second', async () => {
    await startPomodoro();
    await advanceClock(1000);

    expect(getDigits()).toHaveTextContent('24:59');
  });

  it('shows the current time on a return from another tab', async () => {
    await startPomodoro();
    await openTab('Books');
    await advanceClock(5000);
    await openTab('Timer');

    expect(getDigits()).toHaveTextContent('24:55');
  });

  it('does not update the display while another tab is open', async () => {
    await startPomodoro();
    const digits = getDigits();
    await openTab('Books');
    await advanceClock(5000);

    expect(digits).toHaveTextContent('25:00');
  });

  it('writes nothing on a tick', async () => {
    const { services } = await startPomodoro();
    const writeCount = services.storage.writes.length;
    await advanceClock(MINUTE_MS);

    expect(services.storage.writes).toHaveLength(writeCount);
  });

  it.each(['Pause', 'Started at 12:00', 'Add 5 minutes', 'Switch to English'])(
    'does not re-render "%s" on a tick',
    async name => {
      await startPomodoro();
      const { props } = screen.getByRole('button', { name });
      await advanceClock(3000);

      expect(screen.getByRole('button', { name }).props.style).toBe(props.style);
    },
  );

  it("counts toward today's total", async () => {
    const app = await startStopwatch({ records: [buildStudyRecord({ minutes: 225 })] });
    await app.resumeApp(getMinuteTimestamp(50));

    expect(screen.getByText('4h 35m today')).toBeOnTheScreen();
  });

  it('is not paused by a double tap on Start', async () => {
    const app = await renderTimerApp();
    await openTab('Timer');
    await doublePressButton('Start', 'Pause');

    expect((await app.readStoredData()).timerSession.status).toBe('running');
  });

  it('gives one haptic on Start and one on Stop', async () => {
    const { services } = await startStopwatch();
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);

    await pressButton('Stop');
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(2);
  });

  it('stays paused across a restart', async () => {
    const app = await startPomodoro();
    await app.resumeApp(getMinuteTimestamp(10));
    await pressButton('Pause');
    await app.restartApp(getMinuteTimestamp(90));

    expect(screen.getByRole('button', { name: 'Open timer, Paused, 15:00' })).toBeOnTheScreen();
  });

  it('shows no negative time after the clock is set backwards', async () => {
    const app = await startStopwatch();
    await app.resumeApp(getMinuteTimestamp(-60));

    expect(getDigits()).toHaveTextContent('00:00');
  });

  it('is not replaced by the start button of a plan', async () => {
    const app = await startStopwatch({ plans: [buildPlan()] });
    await app.resumeApp(getMinuteTimestamp(10));
    await openTab('Home');
    await pressButton('Start timer for Integrals');

    expect(getDigits()).toHaveTextContent('10:00');
  });

  it('cannot change its mode', async () => {
    await startPomodoro();

    expect(screen.getByRole('radio', { name: 'Stopwatch' })).toBeDisabled();
  });
});

describe('the bar on the other tabs', () => {
  it('shows the current time', async () => {
    await startPomodoro();
    await openTab('Home');
    await advanceClock(5000);

    expect(screen.getByLabelText('Open timer, Focus 1 of 2, 24:55')).toBeOnTheScreen();
  });

  it('returns to the timer', async () => {
    await startStopwatch();
    await openTab('Home');
    await pressButton(/^Open timer/);

    expect(screen.getByRole('tab', { name: 'Timer' })).toBeSelected();
  });
});

describe('setting up a session', () => {
  it('selects the last-recorded subject', async () => {
    await renderTimerApp({ records: [buildStudyRecord({ subjectId: ENGLISH.id })] });
    await openTab('Timer');

    expect(screen.getByRole('button', { name: 'Subject, English' })).toBeOnTheScreen();
  });

  it('selects a subject that was created from its picker', async () => {
    await renderTimerApp();
    await openTab('Timer');
    await pressButton('Subject, Math');
    await pressButton('New subject');
    await enterText('Subject name', 'Physics');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Subject, Physics' })).toBeOnTheScreen();
  });

  it('starts from Home in the last-used mode', async () => {
    await renderTimerApp();
    await openTab('Timer');
    await selectOption('Stopwatch');
    await openTab('Home');
    await pressButton('Start timer for English');
    await advanceClock(2000);

    expect(getDigits()).toHaveTextContent('00:02');
  });

  it('starts with the selected book', async () => {
    const app = await renderTimerApp({ books: [buildBook()] });
    await openTab('Timer');
    await selectSheetOption('Subject', 'Calculus Drills');
    await pressButton('Start');

    expect(screen.getByText('Math · Calculus Drills')).toBeOnTheScreen();
    expect((await app.readStoredData()).timerSession.bookId).toBe('calculus');
  });

  it("starts from Home with the subject's last book", async () => {
    await startStopwatch({ books: [buildBook()], records: [buildBookRecord()] });

    expect(screen.getByText('Math · Calculus Drills')).toBeOnTheScreen();
  });

  it('starts from Home with the lengths that the Timer tab shows', async () => {
    await renderTimerApp();
    await openTab('Timer');
    await selectSheetOption('Focus', '80');
    await openTab('Home');
    await pressButton('Start timer for Math');

    expect(getDigits()).toHaveTextContent('1:20:00');
  });

  it('reaches a length between the presets in steps of one minute', async () => {
    await renderTimerApp();
    await openTab('Timer');
    await pressButton('Focus, 25 min');
    await pressButton('One more');
    await pressButton('Done');

    expect(getDigits()).toHaveTextContent('26:00');
  });

  it.each([
    [1, 'One less'],
    [180, 'One more'],
  ])('does not step past a focus of %i minutes', async (pomoFocus, buttonName) => {
    await renderTimerApp({ settings: { pomoFocus } });
    await openTab('Timer');
    await pressButton(/^Focus,/);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('returns to the default lengths after a session with other lengths', async () => {
    await renderTimerApp();
    await openTab('Timer');
    await selectSheetOption('Focus', '80');
    await pressButton('Start');
    await pressButton('Stop');

    expect(getDigits()).toHaveTextContent('25:00');
  });

  it('uses the default lengths from Settings', async () => {
    await renderTimerApp();
    await pressButton('Settings');
    await selectSheetOption('Focus', '50');
    await pressButton('Back');
    await pressButton('Start timer for Math');

    expect(getDigits()).toHaveTextContent('50:00');
  });
});
