import type { AdSlot } from '../../src/services/AdSlot';

export function createPreviewAdSlot() {
  return {} as AdSlot;
}
