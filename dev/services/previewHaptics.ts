import type { Haptics } from '../../src/services/Haptics';
import { logAlert } from './alertLog';

interface PreviewHaptics extends Haptics {
  /** Stands in for Android's ringer mode. */
  isMuted: boolean;
}

export function createPreviewHaptics(): PreviewHaptics {
  const haptics: PreviewHaptics = {
    isMuted: false,
    isRingerMuted: async () => haptics.isMuted,
    playImpact: () => logAlert('Haptic: light'),
    playPattern: pattern => logAlert(`Vibration: ${pattern}`),
  };
  return haptics;
}
