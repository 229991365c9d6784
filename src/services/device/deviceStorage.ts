import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../KeyValueStorage';
import { logWarning } from '../logger';

/** Names the database file. Changing it makes existing data unreachable. */
const DATABASE_NAME = 'kotsulog';
const IOS_BUNDLE_ID = 'app.kotsulog';

/** AsyncStorage excludes its directory from backups when a first call opens the database. */
async function includeInIosBackups(storage: KeyValueStorage): Promise<void> {
  await storage.getAllKeys();
  // For a directory that exists, `mkdir` only sets the flag.
  await mkdir(
    `${LibraryDirectoryPath}/Application Support/${IOS_BUNDLE_ID}/async-storage/databases/${DATABASE_NAME}`,
    { NSURLIsExcludedFromBackupKey: false },
  );
}

/** The database is part of the phone's own backup. On Android, the manifest's rules include it. */
export function createDeviceStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);
  if (Platform.OS === 'ios') {
    includeInIosBackups(storage).catch(error => logWarning('includeInIosBackups failed', error));
  }
  return storage;
}
