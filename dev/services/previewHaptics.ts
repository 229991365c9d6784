import type { Haptics } from '../../src/services/Haptics';
import { logAlert } from './alertLog';

export function createPreviewHaptics(): Haptics {
  return { playPattern: pattern => logAlert(`Vibration: ${pattern}`) };
}
