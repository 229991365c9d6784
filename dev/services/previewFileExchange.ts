import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FileExchange, OutgoingFile } from '../../src/services/FileExchange';

/** A download stands in for sharing and saving, and a file input for the document picker. */
export function createPreviewFileExchange(): FileExchange {
  const objectUrls: string[] = [];

  async function downloadFile({ name, mimeType, ...content }: OutgoingFile) {
    const part = 'text' in content ? content.text : fromBase64(content.base64);
    const href = URL.createObjectURL(new Blob([part], { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }

  return {
    shareFile: downloadFile,
    saveFile: file => downloadFile(file).then(() => 'saved'),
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
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          }
        : null;
    },
    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}
