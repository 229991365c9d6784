import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileExchange } from '../../src/services/FileExchange';

/** A download stands in for the share sheet, and a file input for the document picker. */
export function createPreviewFileExchange(): FileExchange {
  const objectUrls: string[] = [];

  return {
    async shareFile({ name, mimeType, ...content }) {
      const part = 'text' in content ? content.text : fromBase64(content.base64);
      const href = URL.createObjectURL(new Blob([part], { type: mimeType }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return 'shared';
    },
    async pickFile() {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.[0];
      return file
        ? {
            sizeBytes: file.size,
            readText: () => file.text(),
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          }
        : null;
    },
    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
