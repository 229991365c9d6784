import type { CoverStorage } from '../../src/services/CoverStorage';

export function createPreviewCoverStorage() {
  return {} as CoverStorage;
}
