import { toPng } from 'html-to-image';
import type { ViewCapture } from '../../src/services/ViewCapture';

export function createPreviewViewCapture(): ViewCapture {
  return {
    async captureView(view) {
      // In react-native-web, a view is its DOM element.
      const uri = await toPng(view as unknown as HTMLElement, { pixelRatio: 3 });
      return uri.slice(uri.indexOf(',') + 1);
    },
  };
}
