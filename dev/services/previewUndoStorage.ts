import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { UndoStorage } from '../../src/services/UndoStorage';

interface PreviewUndoStorage extends UndoStorage {
  clearStorage(): Promise<void>;
}

/** Keeps the files in IndexedDB, because a backup can exceed the quota of localStorage. */
export function createPreviewUndoStorage(): PreviewUndoStorage {
  const database = createAsyncStorage('kotsulog-preview-undo');
  return {
    listFileNames: () => database.getAllKeys(),
    readBytes: async fileName => new TextEncoder().encode((await database.getItem(fileName)) ?? ''),
    writeText: (fileName, text) => database.setItem(fileName, text),
    deleteFile: fileName => database.removeItem(fileName),
    clearStorage: () => database.clear(),
  };
}
