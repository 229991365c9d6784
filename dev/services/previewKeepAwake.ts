import type { KeepAwake } from '../../src/services/KeepAwake';

export function createPreviewKeepAwake() {
  return {} as KeepAwake;
}
