import type { Haptics } from '../../src/services/Haptics';

export function createPreviewHaptics() {
  return {} as Haptics;
}
