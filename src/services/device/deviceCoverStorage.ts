import type { CoverStorage } from '../CoverStorage';

export function createDeviceCoverStorage() {
  return {} as CoverStorage;
}
