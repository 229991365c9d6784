import type { HostInstance } from 'react-native';

export interface ViewCapture {
  /** Returns a PNG image of the mounted `view`, as base64. */
  captureView(view: HostInstance): Promise<string>;
}
