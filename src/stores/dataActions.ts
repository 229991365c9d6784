import { MAX_BACKUP_BYTES, type Backup } from '../domain/backup/backup';
import {
  countUtf8Bytes,
  formatBackupFile,
  parseBackupFile,
  type BackupFileResult,
  type BackupOptions,
} from '../domain/backup/backupFile';
import {
  clearData,
  keepEntitlement,
  renameCovers,
  toRestoredData,
} from '../domain/backup/replacement';
import { listCoverFileNames } from '../domain/books/book';
import { formatIssues } from '../domain/migrations/validation';
import { listPendingAlerts } from '../domain/reminders/pendingAlerts';
import type { Services } from '../services';
import type { CoverStorage } from '../services/CoverStorage';
import type { PickedFile, ShareOutcome } from '../services/FileExchange';
import type { Notifier } from '../services/Notifier';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';

/** Omits each of `fileNames` that does not exist. */
async function readCovers(coverStorage: CoverStorage, fileNames: readonly string[]) {
  const covers: Backup['covers'] = {};
  for (const fileName of fileNames) {
    const base64 = await coverStorage.readCover(fileName);
    if (base64 !== null) {
      covers[fileName] = base64;
    }
  }
  return covers;
}

async function deleteCovers(coverStorage: CoverStorage, fileNames: readonly string[]) {
  await Promise.all(fileNames.map(fileName => coverStorage.deleteCover(fileName)));
}

/** The next launch deletes unreferenced covers and cancels obsolete notifications. */
function logCleanupFailure(error: unknown): void {
  logWarning('Cleanup after replaceData failed', error);
}

/** Shares nothing, and resolves to `tooLarge`, if `readBackup` would refuse the file. */
export async function shareBackup(
  store: AppStore,
  { coverStorage, fileExchange }: Pick<Services, 'coverStorage' | 'fileExchange'>,
  options: BackupOptions,
): Promise<ShareOutcome | 'tooLarge'> {
  const data = store.getState();
  const covers = await readCovers(coverStorage, listCoverFileNames(data.books));
  const text = formatBackupFile(data, covers, options);
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTES) {
    return 'tooLarge';
  }
  const name = `kotsulog-backup-${options.date}.json`;
  return fileExchange.shareFile({ name, mimeType: 'application/json', text });
}

export async function readBackup(file: PickedFile): Promise<BackupFileResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    return { error: 'tooLarge' };
  }
  const result = parseBackupFile(await file.readText());
  if (result.error && result.issues) {
    logWarning('The backup is invalid', formatIssues(result.issues));
  }
  return result;
}

/** Replaces all data by `backup`. If it rejects, the data is unchanged. */
export async function restoreBackup(
  store: AppStore,
  {
    coverStorage,
    notifier,
  }: { coverStorage: CoverStorage; notifier: Pick<Notifier, 'requestPermission'> },
  backup: Backup,
): Promise<void> {
  const renamedBackup = renameCovers(backup);
  const restoredData = toRestoredData(renamedBackup);
  try {
    for (const [fileName, base64] of Object.entries(renamedBackup.covers)) {
      await coverStorage.writeCover(fileName, base64);
    }
    // `startCoverCleanup` then deletes the covers of the replaced books.
    await store.persistence.replaceData(current => keepEntitlement(restoredData, current));
  } catch (error) {
    await deleteCovers(coverStorage, Object.keys(renamedBackup.covers)).catch(logCleanupFailure);
    throw error;
  }
  // A new phone has not granted the permission that the restored reminders need.
  if (listPendingAlerts(store.getState(), Date.now()).length > 0) {
    notifier.requestPermission().catch(error => logWarning('requestPermission failed', error));
  }
}

/** If it rejects, the study data and its covers are unchanged. */
export async function deleteAllData(
  store: AppStore,
  { coverStorage, fileExchange, notifier }: Services,
): Promise<void> {
  // First, because no later launch would delete these files after a process kill.
  await fileExchange.deleteTemporaryFiles();
  await store.persistence.replaceData(clearData);
  await Promise.all([
    coverStorage.listCoverFileNames().then(fileNames => deleteCovers(coverStorage, fileNames)),
    notifier.cancelAllNotifications(),
  ]).catch(logCleanupFailure);
}
