import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export function createDeviceViewCapture(): ViewCapture {
  // captureRef throws synchronously if its native module is missing; `async` makes that a rejection.
  return { captureView: async view => captureRef(view, { format: 'png', result: 'base64' }) };
}
