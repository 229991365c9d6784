import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export interface PreviewStorage extends KeyValueStorage {
  shouldFailWrites: boolean;
  clearStorage(): Promise<void>;
}

/** AsyncStorage's IndexedDB implementation, with writes that fail on command. */
export function createPreviewStorage(): PreviewStorage {
  const database = createAsyncStorage('kotsulog-preview');
  const storage: PreviewStorage = {
    shouldFailWrites: false,
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    removeMany: keys => database.removeMany(keys),
    clearStorage: () => database.clear(),
    async setMany(entries) {
      if (storage.shouldFailWrites) {
        throw new Error('setMany rejected because shouldFailWrites is true');
      }
      await database.setMany(entries);
    },
  };
  return storage;
}
