import { getSystemHapticStatus, triggerPattern } from 'react-native-haptic-feedback';
import { createDeviceHaptics } from './deviceHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  getSystemHapticStatus: jest.fn(),
  triggerPattern: jest.fn(),
}));

function playDoublePattern() {
  createDeviceHaptics().playPattern('double');
  const [events, options] = triggerPattern.mock.lastCall;
  return { events, options };
}

it('plays continuous events at full intensity', () => {
  expect(playDoublePattern().events).toEqual([
    { type: 'continuous', time: 0, duration: 600, intensity: 1 },
    { type: 'continuous', time: 800, duration: 600, intensity: 1 },
  ]);
});

it('plays while the Android ringer is muted', () => {
  expect(playDoublePattern().options.ignoreAndroidSystemSettings).toBe(true);
});

it.each([
  ['silent', true],
  ['vibrate', false],
  [null, false],
])('maps ringerMode %s to isRingerMuted %s', async (ringerMode, expected) => {
  getSystemHapticStatus.mockResolvedValue({ ringerMode });

  await expect(createDeviceHaptics().isRingerMuted()).resolves.toBe(expected);
});
