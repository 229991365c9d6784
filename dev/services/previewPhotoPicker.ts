import {
  MAX_PHOTO_SIZE,
  PHOTO_QUALITY,
  type PhotoPicker,
  type PhotoSource,
} from '../../src/services/PhotoPicker';

interface PreviewPhotoPicker extends PhotoPicker {
  isDenied: Record<PhotoSource, boolean>;
}

function selectImageFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Returns the resized image as base64. */
async function resizeImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', PHOTO_QUALITY);
  return uri.slice(uri.indexOf(',') + 1);
}

/** Both sources open the browser's file chooser. */
export function createPreviewPhotoPicker(): PreviewPhotoPicker {
  const isDenied = { camera: false, library: false };

  return {
    isDenied,
    async pickPhoto(source) {
      if (isDenied[source]) {
        return { status: 'denied' };
      }
      const file = await selectImageFile();
      return file ? { status: 'picked', base64: await resizeImage(file) } : { status: 'cancelled' };
    },
  };
}
