import type { Haptics } from '../Haptics';

export function createDeviceHaptics() {
  return {} as Haptics;
}
