import type { AppData } from '../domain/appData';
import { MAX_BACKUP_BYTES, type Backup } from '../domain/backup/backup';
import { formatBackupFile, type BackupOptions } from '../domain/backup/backupFile';
import { clearData } from '../domain/backup/replacement';
import { listCoverFileNames } from '../domain/books/book';
import type { Services } from '../services';
import type { CoverStorage } from '../services/CoverStorage';
import type { SaveOutcome } from '../services/FileExchange';
import { logWarning } from '../services/logger';
import { countUtf8Bytes } from '../services/textEncoding';
import type { AppStore } from './appStore';
import { deleteCovers } from './coverCleanup';
import { updateSettings } from './settingsActions';

/** Returns the backup file of `data`, with each of its covers that exists. */
export async function createBackupText(
  data: AppData,
  coverStorage: CoverStorage,
  options: BackupOptions,
): Promise<string> {
  const covers: Backup['covers'] = {};
  for (const fileName of listCoverFileNames(data.books)) {
    const base64 = await coverStorage.readCover(fileName);
    if (base64 !== null) {
      covers[fileName] = base64;
    }
  }
  return formatBackupFile(data, covers, options);
}

/** Saves nothing, and resolves to `tooLarge`, if `readBackup` would reject the file. */
export async function saveBackup(
  store: AppStore,
  { coverStorage, fileExchange }: Pick<Services, 'coverStorage' | 'fileExchange'>,
  options: BackupOptions,
): Promise<SaveOutcome | 'tooLarge'> {
  const text = await createBackupText(store.getState(), coverStorage, options);
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTES) {
    return 'tooLarge';
  }
  const name = `kotsulog-backup-${options.date}.json`;
  const outcome = await fileExchange.saveFile({ name, mimeType: 'application/json', text });
  if (outcome === 'saved') {
    updateSettings(store, { lastBackupDate: options.date });
  }
  return outcome;
}

/** If it rejects, the study data and its covers are unchanged. */
export async function deleteAllData(
  store: AppStore,
  { coverStorage, fileExchange, notifier, undoStorage }: Services,
): Promise<void> {
  // First, because no later launch would delete these files after a process kill.
  await fileExchange.deleteTemporaryFiles();
  for (const fileName of await undoStorage.listFileNames()) {
    await undoStorage.deleteFile(fileName);
  }
  await store.persistence.replaceData(clearData);
  // After a failure, the next launch deletes the covers and cancels the notifications.
  await Promise.all([
    coverStorage.listCoverFileNames().then(fileNames => deleteCovers(coverStorage, fileNames)),
    notifier.cancelAllNotifications(),
  ]).catch(error => logWarning('Cleanup after deleteAllData failed', error));
}
