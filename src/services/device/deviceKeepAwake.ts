import type { KeepAwake } from '../KeepAwake';

export function createDeviceKeepAwake() {
  return {} as KeepAwake;
}
