import { MAX_BACKUP_BYTES, toEntityLists, type Backup } from '../domain/backup/backup';
import {
  parseBackupFile,
  type BackupFileResult,
  type BackupOptions,
} from '../domain/backup/backupFile';
import { countEntities, hasEntities } from '../domain/backup/entityCounts';
import { keepEntitlement, renameCovers, toRestoredData } from '../domain/backup/replacement';
import {
  formatUndoFileName,
  listExpiredUndoFiles,
  parseUndoFileNames,
  type UndoFile,
} from '../domain/backup/undoFiles';
import type { LocalDate } from '../domain/dates/localDate';
import { formatIssues } from '../domain/migrations/validation';
import { overwriteStorage } from '../repositories/appDataRepository';
import { NewerSchemaError } from '../repositories/storedValue';
import type { Services } from '../services';
import type { CoverStorage } from '../services/CoverStorage';
import type { PickedFile } from '../services/FileExchange';
import type { Notifier } from '../services/Notifier';
import type { UndoStorage } from '../services/UndoStorage';
import { logWarning } from '../services/logger';
import { decodeUtf8 } from '../services/textEncoding';
import { openAppStore, type AppStore } from './appStore';
import { deleteCovers } from './coverCleanup';
import { createBackupText } from './dataActions';
import { requestReminderPermission } from './reminderPermission';

interface RestoreServices extends Pick<Services, 'coverStorage' | 'undoStorage'> {
  notifier: Pick<Notifier, 'requestPermission'>;
}

function logCleanupFailure(error: unknown): void {
  logWarning('Cleanup after a restore failed', error);
}

function parseBackupBytes(bytes: Uint8Array): BackupFileResult {
  const result = parseBackupFile(decodeUtf8(bytes));
  if (result.error && result.issues) {
    logWarning('The backup is invalid', formatIssues(result.issues));
  }
  return result;
}

export async function readBackup(file: PickedFile): Promise<BackupFileResult> {
  return file.sizeBytes > MAX_BACKUP_BYTES
    ? { error: 'tooLarge' }
    : parseBackupBytes(await file.readBytes());
}

/** Returns one file for each restore that can be undone, newest first. */
export async function listUndoFiles(undoStorage: UndoStorage): Promise<UndoFile[]> {
  return parseUndoFileNames(await undoStorage.listFileNames());
}

export async function readUndoFile(undoStorage: UndoStorage, file: UndoFile): Promise<Backup> {
  const fileName = formatUndoFileName(file);
  const { backup, error } = parseBackupBytes(await undoStorage.readBytes(fileName));
  if (!backup) {
    throw new Error(`parseBackupFile returned error ${error} for undo file ${fileName}`);
  }
  return backup;
}

async function deleteUndoFiles(undoStorage: UndoStorage, files: readonly UndoFile[]) {
  const deletions = files.map(file => undoStorage.deleteFile(formatUndoFileName(file)));
  await Promise.all(deletions).catch(logCleanupFailure);
}

/** Writes the covers of `backup` under new names, then its data. A failure deletes those covers. */
async function writeBackup(
  coverStorage: CoverStorage,
  backup: Backup,
  writeData: (renamedBackup: Backup) => Promise<void>,
): Promise<void> {
  const renamedBackup = renameCovers(backup);
  try {
    for (const [fileName, base64] of Object.entries(renamedBackup.covers)) {
      await coverStorage.writeCover(fileName, base64);
    }
    // `startCoverCleanup` then deletes the covers of the replaced books.
    await writeData(renamedBackup);
  } catch (error) {
    await deleteCovers(coverStorage, Object.keys(renamedBackup.covers)).catch(logCleanupFailure);
    throw error;
  }
}

async function replaceStoreData(
  store: AppStore,
  { coverStorage, notifier }: RestoreServices,
  backup: Backup,
  lastBackupDate: LocalDate | null,
): Promise<void> {
  await writeBackup(coverStorage, backup, renamedBackup => {
    const restoredData = toRestoredData(renamedBackup, lastBackupDate);
    return store.persistence.replaceData(current => keepEntitlement(restoredData, current));
  });
  requestReminderPermission(store.getState(), notifier);
}

/**
 * Replaces all data by `backup`, after keeping it in an undo file written with `options`. If it
 * rejects, the data and the undo files are unchanged.
 */
export async function restoreBackup(
  store: AppStore,
  services: RestoreServices,
  backup: Backup,
  options: BackupOptions,
): Promise<void> {
  const { coverStorage, undoStorage } = services;
  const earlierFiles = await listUndoFiles(undoStorage);
  const data = store.getState();
  const undoFile = {
    index: (earlierFiles[0]?.index ?? 0) + 1,
    restoredAtMs: Date.now(),
    lastBackupDate: data.settings.lastBackupDate,
  };
  // Without any entity to restore, an undo would only delete everything.
  if (hasEntities(countEntities(toEntityLists(data)))) {
    const text = await createBackupText(data, coverStorage, options);
    await undoStorage.writeText(formatUndoFileName(undoFile), text);
  }
  try {
    await replaceStoreData(store, services, backup, backup.date);
  } catch (error) {
    await deleteUndoFiles(undoStorage, [undoFile]);
    throw error;
  }
  await deleteUndoFiles(undoStorage, listExpiredUndoFiles(earlierFiles, undoFile.restoredAtMs));
}

/** Replaces all data by `backup`, the content of `undoFile`. If it rejects, nothing has changed. */
export async function undoRestore(
  store: AppStore,
  services: RestoreServices,
  backup: Backup,
  undoFile: UndoFile,
): Promise<void> {
  await replaceStoreData(store, services, backup, undoFile.lastBackupDate);
  await deleteUndoFiles(services.undoStorage, [undoFile]);
}

/**
 * Restores `backup` to storage that failed to open. It tries the storage once more first, because a
 * temporary failure can hide data that an undo file should keep, or data of a newer version.
 */
export async function restoreAfterLoadFailure(
  services: Services,
  backup: Backup,
  options: BackupOptions,
): Promise<void> {
  const store = await openAppStore(services.storage).catch(error =>
    error instanceof NewerSchemaError ? Promise.reject(error) : null,
  );
  if (store) {
    return restoreBackup(store, services, backup, options);
  }
  return writeBackup(services.coverStorage, backup, renamedBackup =>
    overwriteStorage(services.storage, toRestoredData(renamedBackup, backup.date)),
  );
}
