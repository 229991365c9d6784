export type PhotoSource = 'camera' | 'library';

/** The limit in pixels of the width and of the height of a picked photo. */
export const MAX_PHOTO_SIZE = 640;
export const PHOTO_QUALITY = 0.8;

export type PhotoResult = { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  /** Asks for permission where `source` needs it. Rejects if `source` is unavailable or fails. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}
