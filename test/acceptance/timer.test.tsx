import { screen } from '@testing-library/react-native';
import { getMinuteTimestamp } from '../builders/timer';
import { openTab, pressButton, pressControl, selectOption } from '../interactions';
import {
  getDigits,
  renderTimerApp,
  runThroughMinutes,
  selectSheetOption,
  startPomodoro,
} from '../steps/timer';

describe('acceptance check 3: a silent 25/5 × 2 Pomodoro that runs to the end', () => {
  async function runToEnd() {
    const app = await renderTimerApp({ settings: { timerMode: 'stopwatch', pomoCycles: 4 } });
    await openTab('Timer');
    await selectOption('Pomodoro');
    await selectSheetOption('Cycles', '2');
    await pressControl('switch', 'Silent');
    await pressButton('Start');
    await runThroughMinutes(app, 25, 30, 55);
    return app.services;
  }

  it('vibrates at each phase change', async () => {
    const { haptics } = await runToEnd();

    expect(haptics.vibrations.map(({ playedAtMs }) => playedAtMs)).toEqual(
      [25, 30, 55].map(getMinuteTimestamp),
    );
  });

  it('plays no sound', async () => {
    const { notifier } = await runToEnd();

    expect(notifier.listDelivered().map(alert => alert.isVibrationOnly)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('opens Record Editor with 50 minutes', async () => {
    await runToEnd();

    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('50');
  });
});

describe('acceptance check 4: 10 minutes in the background', () => {
  it('reduces the remaining time by 10 minutes', async () => {
    const app = await startPomodoro();
    await app.resumeApp(getMinuteTimestamp(10));

    expect(getDigits()).toHaveTextContent('15:00');
  });
});
