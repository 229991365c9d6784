import { z } from 'zod';
import type { AppData } from '../appData';
import { sumBy } from '../collections/aggregate';
import { parseJson } from '../input/jsonInput';
import { SCHEMA_VERSION } from '../schemaVersion';
import { BACKUP_FORMAT, backupSchema, toEntityLists, type Backup } from './backup';
import { hasValidReferences, repairReferences } from './references';

export type BackupFileError = 'damaged' | 'otherApp' | 'newerVersion' | 'tooLarge';

export type BackupFileResult =
  { backup: Backup; error?: undefined } | { backup?: undefined; error: BackupFileError };

export interface BackupOptions extends Pick<Backup, 'date'> {
  lostSubjectName: string;
}

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** @throws ZodError if `data` has an invalid entity, because that file would not restore. */
export function formatBackupFile(
  data: AppData,
  covers: Backup['covers'],
  { date, lostSubjectName }: BackupOptions,
): string {
  const backup = backupSchema.parse({
    date,
    settings: data.settings,
    lists: toEntityLists(data),
    covers,
  });
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    ...repairReferences(backup, lostSubjectName),
  });
}

export function parseBackupFile(text: string): BackupFileResult {
  // `trimStart` also removes the BOM that a text editor can add.
  const json = parseJson(text.trimStart());
  if (json === undefined) {
    return { error: 'damaged' };
  }
  if (!formatSchema.safeParse(json).success) {
    return { error: 'otherApp' };
  }
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
  if (schemaVersion === undefined) {
    return { error: 'damaged' };
  }
  if (schemaVersion > SCHEMA_VERSION) {
    return { error: 'newerVersion' };
  }
  const backup = backupSchema.safeParse(json).data;
  return backup && hasValidReferences(backup) ? { backup } : { error: 'damaged' };
}

/** Returns the size of `text` in UTF-8 without allocating its encoded form. */
export function countUtf8Bytes(text: string): number {
  const countCodeUnits = (pattern: RegExp) => sumBy(text.matchAll(pattern), ([run]) => run.length);
  // Each half of a surrogate pair takes two bytes.
  const multiByteCount = countCodeUnits(/[\u0080-\uffff]+/g);
  const threeByteCount = countCodeUnits(/[\u0800-\ud7ff\ue000-\uffff]+/g);
  return text.length + multiByteCount + threeByteCount;
}
