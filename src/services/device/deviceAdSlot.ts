import type { AdSlot } from '../AdSlot';

export function createDeviceAdSlot() {
  return {} as AdSlot;
}
