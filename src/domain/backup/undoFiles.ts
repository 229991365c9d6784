// Each restore keeps the data that it replaces as an ordinary backup file. The files form a stack, so
// that a second wrong restore does not overwrite what the first one replaced.
import type { LocalDate } from '../dates/localDate';
import { MS_PER_DAY } from '../dates/timeUnits';

const RETENTION_MS = 30 * MS_PER_DAY;
const FILE_NAME_PATTERN = /^(\d+)_(\d+)_([\d-]*)\.json$/;

/** The fields are stored in the file's name. */
export interface UndoFile {
  /** Orders the stack, because the clock can be set back. */
  index: number;
  restoredAtMs: number;
  /** The setting before the restore. A backup file does not hold it. */
  lastBackupDate: LocalDate | null;
}

export function formatUndoFileName({ index, restoredAtMs, lastBackupDate }: UndoFile): string {
  return `${index}_${restoredAtMs}_${lastBackupDate ?? ''}.json`;
}

/** Returns the stack, newest first. Names of another form are ignored. */
export function parseUndoFileNames(fileNames: readonly string[]): UndoFile[] {
  return fileNames
    .map(fileName => FILE_NAME_PATTERN.exec(fileName))
    .filter(match => match !== null)
    .map(([, index, restoredAtMs, lastBackupDate]) => ({
      index: Number(index),
      restoredAtMs: Number(restoredAtMs),
      lastBackupDate: lastBackupDate || null,
    }))
    .sort((first, second) => second.index - first.index);
}

/** Returns the `earlierFiles` that a restore at `nowMs` deletes, which limits the stack's size. */
export function listExpiredUndoFiles(earlierFiles: readonly UndoFile[], nowMs: number): UndoFile[] {
  return earlierFiles.filter(file => nowMs - file.restoredAtMs > RETENTION_MS);
}
