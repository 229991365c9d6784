import {
  getSystemHapticStatus,
  trigger,
  triggerPattern,
  type HapticEvent,
} from 'react-native-haptic-feedback';
import { VIBRATION_TIMINGS, type VibrationPattern } from '../../domain/timer/vibrationPattern';
import type { Haptics } from '../Haptics';

/** Continuous events, because the library's `trigger` pulses last 60 ms at most. */
function toHapticEvents(pattern: VibrationPattern): HapticEvent[] {
  const { pulseCount, pulseMs, gapMs } = VIBRATION_TIMINGS[pattern];
  return Array.from({ length: pulseCount }, (_, index) => ({
    type: 'continuous',
    time: index * (pulseMs + gapMs),
    duration: pulseMs,
    intensity: 1,
  }));
}

export function createDeviceHaptics(): Haptics {
  return {
    isRingerMuted: async () => (await getSystemHapticStatus()).ringerMode === 'silent',
    playImpact: () => trigger('impactLight'),
    playPattern: pattern =>
      triggerPattern(toHapticEvents(pattern), {
        // For an iPhone without Core Haptics.
        enableVibrateFallback: true,
        // Otherwise nothing plays while the ringer is muted, as it is in a study room.
        ignoreAndroidSystemSettings: true,
      }),
  };
}
