// Only Notifee's native module is mocked, so every payload passes the library's own validators.
import { captureWarnings } from '../../../test/captureWarnings';
import { createFakeLifecycle } from '../../../test/fakes/fakeLifecycle';

const SOUND = { isVibrationOnly: false, vibrationPattern: 'double' };
const SILENT = { ...SOUND, isVibrationOnly: true };
const PLAN_TOPIC = { kind: 'planReminder', date: '2027-01-08' };
const PRESS = { notification: { data: PLAN_TOPIC }, pressAction: { id: 'default' } };

const flushPromises = () => new Promise(setImmediate);

/** Notifee reads the platform on import, so each test loads its own copy of the modules. */
function loadNotifier(platform, { authorizationStatus = 1, alarm = 1 } = {}) {
  jest.resetModules();
  const lifecycle = createFakeLifecycle();
  jest.doMock('./deviceLifecycle', () => ({ createDeviceLifecycle: () => lifecycle }));
  const { DeviceEventEmitter, Linking, NativeModules, Platform } = require('react-native');
  const getSettings = async () => ({ authorizationStatus, android: { alarm } });
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    getInitialNotification: jest.fn(async () => null),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(async () => []),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = native;
  const library = require('@notifee/react-native');
  const notifier = require('./deviceNotifier').createDeviceNotifier();
  const emitEvent = type =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: PRESS });
  return { notifier, native, library, lifecycle, emitEvent, Linking };
}

function buildNotification(overrides = {}) {
  return {
    id: 'alert',
    fireAtMs: Date.now() + 600_000,
    repeatsDaily: false,
    title: 'Title',
    body: 'Body',
    topic: { kind: 'timer' },
    ...overrides,
  };
}

/** Returns what the native module receives. */
async function scheduleNotification({ notifier, native }, options, overrides) {
  await notifier.scheduleNotification(buildNotification(overrides), options);
  const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
  return { notification, trigger, channel: native.createChannel.mock.lastCall?.[0] };
}

describe('on Android', () => {
  it.each([
    ['with', 1, 'SET_ALARM_CLOCK'],
    ['without', 0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('schedules a timer alert %s the exact-alarm permission', async (_, alarm, expectedType) => {
    const context = loadNotifier('android', { alarm });
    const { trigger } = await scheduleNotification(context, SOUND);

    expect(context.library.AlarmType[trigger.alarmManager.type]).toBe(expectedType);
  });

  it('uses a vibrating channel without a sound for a vibration-only alert', async () => {
    const { channel, notification } = await scheduleNotification(loadNotifier('android'), SILENT);

    expect(channel).toMatchObject({
      id: notification.android.channelId,
      vibration: true,
      vibrationPattern: [200, 600, 200, 600],
    });
    expect(channel).not.toHaveProperty('sound');
  });

  it.each([
    ['timer-sound-double', SOUND, {}],
    ['timer-silent-long', { ...SILENT, vibrationPattern: 'long' }, {}],
    ['timer-silent-pulse', { ...SILENT, vibrationPattern: 'pulse' }, {}],
    ['reminder-sound', SOUND, { topic: PLAN_TOPIC }],
    ['reminder-silent', SILENT, { topic: PLAN_TOPIC }],
  ])('has the separate channel %s', async (expectedId, options, overrides) => {
    const { channel } = await scheduleNotification(loadNotifier('android'), options, overrides);

    expect(channel.id).toBe(expectedId);
  });

  it('escapes text that would be parsed as HTML', async () => {
    const { notification } = await scheduleNotification(loadNotifier('android'), SOUND, {
      title: 'Q&A: a<b',
    });

    expect(notification.title).toBe('Q&amp;A: a&lt;b');
  });

  it('replaces the pending alert with the displayed one', async () => {
    const { notifier, native } = loadNotifier('android');
    await notifier.displayNotification(buildNotification(), SOUND);

    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['alert']);
    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'alert',
      android: { onlyAlertOnce: true },
    });
  });

  it('reports the press that launched the app', async () => {
    const { notifier, native } = loadNotifier('android');
    native.getInitialNotification.mockResolvedValueOnce(PRESS);

    await expect(new Promise(notifier.subscribeToPress)).resolves.toEqual(PLAN_TOPIC);
  });

  it('logs a stored press that cannot be read', async () => {
    const warn = captureWarnings();
    const { notifier, native } = loadNotifier('android');
    native.getInitialNotification.mockRejectedValueOnce(new Error('No activity'));
    notifier.subscribeToPress(jest.fn());
    await flushPromises();

    expect(warn.mock.calls).toEqual([['getInitialNotification failed', new Error('No activity')]]);
  });

  it.each([
    ['reports a stored press', PRESS, [[PLAN_TOPIC]]],
    ['ignores the old launch intent', { notification: PRESS.notification }, []],
  ])('%s on resume', async (_, initialNotification, expectedCalls) => {
    const { notifier, native, lifecycle } = loadNotifier('android');
    const listener = jest.fn();
    notifier.subscribeToPress(listener);
    native.getInitialNotification.mockResolvedValueOnce(initialNotification);
    lifecycle.enterForeground();
    await flushPromises();

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('an ongoing notification', () => {
  async function displayOngoingNotification(chronometer) {
    const { notifier, native } = loadNotifier('android');
    await notifier.setOngoingNotification(
      buildNotification({ fireAtMs: Date.now() - 600_000, ongoing: { chronometer } }),
    );
    return {
      android: native.displayNotification.mock.lastCall[0].android,
      channel: native.createChannel.mock.lastCall[0],
    };
  }

  it('stays after a press, which opens the app', async () => {
    const { android } = await displayOngoingNotification(null);

    expect(android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      pressAction: { launchActivity: 'default' },
    });
  });

  it('has a channel with no sound or vibration', async () => {
    const { android, channel } = await displayOngoingNotification(null);

    expect(channel).toMatchObject({ id: android.channelId, vibration: false });
    expect(channel).not.toHaveProperty('sound');
  });

  it('counts up with no timeout', async () => {
    const { android } = await displayOngoingNotification({
      direction: 'up',
      zeroAtMs: 1_799_000_000_000,
    });

    expect(android).toMatchObject({
      showChronometer: true,
      chronometerDirection: 'up',
      timestamp: 1_799_000_000_000,
    });
    expect(android).not.toHaveProperty('timeoutAfter');
  });

  it('times out after the rest of a countdown that has begun', async () => {
    const { android } = await displayOngoingNotification({
      direction: 'down',
      zeroAtMs: Date.now() + 900_000,
    });

    expect(Math.ceil(android.timeoutAfter / 60_000)).toBe(15);
  });

  it('times out after the whole of a countdown that is scheduled', async () => {
    const fireAtMs = Date.now() + 600_000;
    const ongoing = { chronometer: { direction: 'down', zeroAtMs: fireAtMs + 300_000 } };
    const { notification } = await scheduleNotification(loadNotifier('android'), SOUND, {
      fireAtMs,
      ongoing,
    });

    expect(notification.android.timeoutAfter).toBe(300_000);
  });

  it('is removed without the alerts that are on display', async () => {
    const { notifier, native } = loadNotifier('android');
    native.getDisplayedNotifications.mockResolvedValue([
      { id: 'status', notification: { android: { channelId: 'timer-status' } } },
      { id: 'alert', notification: { android: { channelId: 'timer-sound-double' } } },
    ]);
    await notifier.setOngoingNotification(null);

    expect(native.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids)).toEqual([
      ['status'],
    ]);
  });
});

describe('on iOS', () => {
  it.each([
    ['timeSensitive', { kind: 'timer' }],
    ['active', PLAN_TOPIC],
  ])('uses the interruption level %s for %j', async (expectedLevel, topic) => {
    const { notification } = await scheduleNotification(loadNotifier('ios'), SOUND, { topic });

    expect(notification.ios.interruptionLevel).toBe(expectedLevel);
  });

  it.each([
    ['the default sound', SOUND, 'default', true],
    ['the silent sound, only in the background', SILENT, 'silent.wav', false],
  ])('plays %s', async (_, options, sound, hasForegroundSound) => {
    const { notification } = await scheduleNotification(loadNotifier('ios'), options);

    expect(notification.ios).toMatchObject({
      sound,
      foregroundPresentationOptions: { sound: hasForegroundSound },
    });
  });

  it('opens the settings of the app', async () => {
    const { notifier, Linking } = loadNotifier('ios');
    await notifier.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a press event and no other event', () => {
    const { notifier, library, emitEvent } = loadNotifier('ios');
    const listener = jest.fn();
    notifier.subscribeToPress(listener);
    emitEvent(library.EventType.DELIVERED);
    emitEvent(library.EventType.PRESS);

    expect(listener.mock.calls).toEqual([[PLAN_TOPIC]]);
  });

  it('reports a press that arrived before the subscription', async () => {
    const { notifier, library, emitEvent } = loadNotifier('ios');
    emitEvent(library.EventType.PRESS);

    await expect(new Promise(notifier.subscribeToPress)).resolves.toEqual(PLAN_TOPIC);
  });
});

it('sets the daily repeat frequency', async () => {
  const context = loadNotifier('ios');
  const { trigger } = await scheduleNotification(context, SOUND, { repeatsDaily: true });

  expect(trigger.repeatFrequency).toBe(context.library.RepeatFrequency.DAILY);
});

it('rejects a past fireAtMs, for which Notifee throws synchronously', async () => {
  const { notifier } = loadNotifier('ios');
  const notification = buildNotification({ fireAtMs: Date.now() - 1 });

  await expect(notifier.scheduleNotification(notification, SOUND)).rejects.toThrow('in the future');
});

it.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
])('maps authorizationStatus %i to %s', async (authorizationStatus, expectedPermission) => {
  const { notifier } = loadNotifier('ios', { authorizationStatus });

  await expect(notifier.requestPermission()).resolves.toBe(expectedPermission);
});
