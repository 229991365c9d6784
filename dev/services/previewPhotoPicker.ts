import type { PhotoPicker } from '../../src/services/PhotoPicker';

export function createPreviewPhotoPicker() {
  return {} as PhotoPicker;
}
