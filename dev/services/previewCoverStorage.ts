import type { CoverStorage } from '../../src/services/CoverStorage';

const KEY_PREFIX = 'covers/';

/** Keeps each cover as base64 in localStorage, which `getCoverUri` can read synchronously. */
export function createPreviewCoverStorage(): CoverStorage {
  const readBase64 = (fileName: string) => localStorage.getItem(KEY_PREFIX + fileName);

  return {
    // An empty data URI fails to load, as a missing file does on the phone.
    getCoverUri: fileName => `data:image/jpeg;base64,${readBase64(fileName) ?? ''}`,
    listCoverFileNames: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    readCover: async fileName => readBase64(fileName),
    writeCover: async (fileName, base64) => localStorage.setItem(KEY_PREFIX + fileName, base64),
    deleteCover: async fileName => localStorage.removeItem(KEY_PREFIX + fileName),
  };
}
