import type { PhotoPicker } from '../PhotoPicker';

export function createDevicePhotoPicker() {
  return {} as PhotoPicker;
}
