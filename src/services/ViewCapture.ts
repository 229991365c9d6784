import type { HostInstance } from 'react-native';

export interface ViewCapture {
  /**
   * Returns a PNG image of the mounted `view`, as base64. `view` needs `collapsable={false}`, or the
   * renderer may create no native view for it, and an opaque background.
   */
  captureView(view: HostInstance): Promise<string>;
}
