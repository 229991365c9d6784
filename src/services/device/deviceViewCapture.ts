import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return { captureView: view => captureRef(view, { format: 'png', result: 'base64' }) };
}
