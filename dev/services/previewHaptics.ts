import type { Haptics } from '../../src/services/Haptics';
import { logAlert } from './alertLog';

export function createPreviewHaptics(): Haptics {
  return {
    playImpact: () => logAlert('Haptic: light'),
    playPattern: pattern => logAlert(`Vibration: ${pattern}`),
  };
}
