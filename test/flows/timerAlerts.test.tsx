import { screen } from '@testing-library/react-native';
import { getMinuteTimestamp } from '../builders/timer';
import { captureWarnings } from '../captureWarnings';
import { advanceClock, pressButton, pressControl, selectOption } from '../interactions';
import {
  listPendingMinutes,
  renderTimerApp,
  runThroughMinutes,
  startPomodoro,
  startStopwatch,
} from '../steps/timer';

const SILENT = { silentMode: true };
const ANDROID = { supportsVibrationPatterns: true };
const ANDROID_INEXACT = { ...ANDROID, canScheduleExactly: false };
const MUTED_ANDROID = { notifier: ANDROID, haptics: { isMuted: true } };
const MUTED_BANNER = /Alerts in the background need Vibrate mode/;
const DENIED = { permission: 'denied' };
const DENIED_BANNER = /can only alert you while Kotsulog is open/;

function countSignals({ services: { notifier, haptics } }) {
  return {
    notificationCount: notifier.listDelivered().length,
    hapticCount: haptics.vibrations.length,
  };
}

describe('scheduling', () => {
  it('schedules each phase end at the start', async () => {
    expect(listPendingMinutes(await startPomodoro())).toEqual([25, 30, 55]);
  });

  it('says what comes next in each alert', async () => {
    const { services } = await startPomodoro();

    expect(services.notifier.listPending()).toMatchObject([
      { title: 'Time for a break', body: 'Focus 1 of 2 is done. Rest for 5m.' },
      { title: 'Back to focus', body: 'Focus 2 of 2 starts now: 25m.' },
      { title: "Time's up", body: 'You focused for 50m. Open Kotsulog to save it.' },
    ]);
  });

  it('schedules once the first permission prompt is accepted', async () => {
    const app = await startPomodoro({ notifier: { ...DENIED, promptResult: 'granted' } });

    expect(listPendingMinutes(app)).toEqual([25, 30, 55]);
  });

  it.each(['Pause', 'Stop'])('cancels the alerts on %s', async buttonName => {
    const app = await startPomodoro();
    await pressButton(buttonName);

    expect(listPendingMinutes(app)).toEqual([]);
  });

  it('moves the alerts by the length of a pause', async () => {
    const app = await startPomodoro();
    await pressButton('Pause');
    await app.resumeApp(getMinuteTimestamp(7));
    await pressButton('Resume');

    expect(listPendingMinutes(app)).toEqual([32, 37, 62]);
  });

  it.each([false, true])(
    'asks "Still studying?" after 3 hours on the stopwatch, with silentMode %s',
    async silentMode => {
      const { services } = await startStopwatch({ settings: { silentMode } });

      expect(services.notifier.listPending()).toMatchObject([
        {
          title: 'Still studying?',
          fireAtMs: getMinuteTimestamp(180),
          isVibrationOnly: silentMode,
        },
      ]);
    },
  );

  it('logs a failure and keeps the timer running', async () => {
    const warn = captureWarnings();
    await startPomodoro({ notifier: { shouldFailScheduling: true } });
    await advanceClock(1000);

    expect(warn).toHaveBeenCalledWith(
      expect.stringMatching(/^scheduleNotification failed/),
      expect.any(Error),
    );
    expect(screen.getByRole('timer')).toHaveTextContent('24:59');
  });
});

describe('each phase change alerts once', () => {
  it.each([
    ['with sound', {}],
    ['in silent mode on Android', { settings: SILENT, notifier: ANDROID }],
    ['on time without the exact-alarm permission', { notifier: ANDROID_INEXACT }],
  ])('by notification %s', async (_, options) => {
    const app = await startPomodoro(options);
    await runThroughMinutes(app, 25, 30, 55);

    expect(countSignals(app)).toEqual({ notificationCount: 3, hapticCount: 0 });
  });

  it('by vibration when permission is denied', async () => {
    const app = await startPomodoro({ notifier: DENIED });
    await runThroughMinutes(app, 25, 30, 55);

    expect(countSignals(app)).toEqual({ notificationCount: 0, hapticCount: 3 });
  });

  it('by vibration on a muted Android phone, where the notification is silent', async () => {
    const app = await startPomodoro(MUTED_ANDROID);
    await runThroughMinutes(app, 25, 30, 55);

    expect(countSignals(app)).toEqual({ notificationCount: 3, hapticCount: 3 });
  });

  it('by an immediate notification when scheduling fails', async () => {
    captureWarnings();
    const app = await startPomodoro({ notifier: { ...ANDROID, shouldFailScheduling: true } });
    await runThroughMinutes(app, 25, 30, 55);

    expect(countSignals(app)).toEqual({ notificationCount: 3, hapticCount: 0 });
  });

  it('by vibration when getStatus never settles', async () => {
    captureWarnings();
    const app = await startPomodoro({ notifier: { getStatus: () => new Promise(() => {}) } });
    await runThroughMinutes(app, 25, 30, 55);

    expect(countSignals(app)).toEqual({ notificationCount: 0, hapticCount: 3 });
  });

  it('without a replay on return from the background', async () => {
    const app = await startPomodoro({ settings: SILENT });
    await app.resumeApp(getMinuteTimestamp(40));
    await advanceClock(5000);

    expect(countSignals(app)).toEqual({ notificationCount: 2, hapticCount: 0 });
  });

  it('without a replay by a suspended timeout that fires before the resume event', async () => {
    const app = await startPomodoro({ settings: SILENT });
    await app.resumeApp(getMinuteTimestamp(25) - 1000);
    jest.setSystemTime(getMinuteTimestamp(27));
    await advanceClock(2000);

    expect(countSignals(app)).toEqual({ notificationCount: 1, hapticCount: 0 });
  });

  it('without an overdue inexact alert after a return', async () => {
    const app = await startPomodoro({ notifier: ANDROID_INEXACT });
    await app.resumeApp(getMinuteTimestamp(27));

    expect(listPendingMinutes(app)).toEqual([30, 55]);
  });
});

describe('silent mode', () => {
  it('makes every pending alert vibration only when turned on mid-run', async () => {
    const app = await startPomodoro({ settings: { reminderEnabled: true } });
    await app.resumeApp(getMinuteTimestamp(10));
    await pressControl('switch', 'Silent');

    expect(app.services.notifier.listPending()).toMatchObject(
      Array(4).fill({ isVibrationOnly: true }),
    );
  });

  it.each([true, false])(
    'sets keep-awake to its own value, %s, during a session',
    async silentMode => {
      const { services } = await startStopwatch({ settings: { silentMode } });

      expect(services.keepAwake.isEnabled).toBe(silentMode);
    },
  );

  it.each(['Pause', 'Stop'])('releases keep-awake on %s', async buttonName => {
    const { services } = await startStopwatch({ settings: SILENT });
    await pressButton(buttonName);

    expect(services.keepAwake.isEnabled).toBe(false);
  });

  it('reapplies keep-awake on return from the background', async () => {
    const app = await startStopwatch({ settings: SILENT });
    app.services.keepAwake.isEnabled = false;
    await app.resumeApp();

    expect(app.services.keepAwake.isEnabled).toBe(true);
  });
});

describe('a vibration pattern', () => {
  async function selectPulsePattern() {
    const app = await renderTimerApp({ settings: SILENT });
    await pressButton('Settings');
    await selectOption('Pulse');
    return app.services;
  }

  it('plays when it is selected', async () => {
    const { haptics } = await selectPulsePattern();

    expect(haptics.vibrations).toMatchObject([{ pattern: 'pulse' }]);
  });

  it('applies to the scheduled alerts', async () => {
    const { notifier } = await selectPulsePattern();
    await pressButton('Back');
    await pressButton('Start timer for Math');

    expect(notifier.listPending()).toMatchObject(Array(3).fill({ vibrationPattern: 'pulse' }));
  });
});

describe('a missing permission', () => {
  it('is explained by a banner', async () => {
    await startPomodoro({ notifier: DENIED });

    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
  });

  it.each([
    ['Open settings', 'openNotificationSettings', DENIED],
    ['Allow alarms', 'openExactAlarmSettings', ANDROID_INEXACT],
  ])('offers "%s", which calls %s', async (buttonName, methodName, notifier) => {
    const { services } = await startPomodoro({ notifier });
    await pressButton(buttonName);

    expect(services.notifier[methodName]).toHaveBeenCalledTimes(1);
  });

  it('has no banner after it is granted in the system settings', async () => {
    const app = await startPomodoro({ notifier: DENIED });
    app.services.notifier.permission = 'granted';
    await app.resumeApp();

    expect(screen.queryByText(DENIED_BANNER)).not.toBeOnTheScreen();
  });
});

describe('a muted ringer', () => {
  it('is explained by a banner', async () => {
    await startPomodoro(MUTED_ANDROID);

    expect(screen.getByText(MUTED_BANNER)).toBeOnTheScreen();
  });

  it('has no banner after the volume keys change it', async () => {
    const { services } = await startPomodoro(MUTED_ANDROID);
    services.haptics.isMuted = false;
    await advanceClock(3000);

    expect(screen.queryByText(MUTED_BANNER)).not.toBeOnTheScreen();
  });
});
