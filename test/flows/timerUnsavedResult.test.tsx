import { act, screen } from '@testing-library/react-native';
import { buildStudyRecord, TODAY } from '../builders';
import { buildPlan } from '../builders/plans';
import { getMinuteTimestamp } from '../builders/timer';
import { enterText, openTab, pressButton } from '../interactions';
import {
  getDurationField,
  openStopwatchResult,
  runThroughMinutes,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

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
