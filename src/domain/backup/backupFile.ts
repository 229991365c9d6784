import { z } from 'zod';
import type { AppData } from '../appData';
import { parseJson } from '../input/jsonInput';
import { SCHEMA_VERSION, upgradeSnapshot } from '../migrations/migrations';
import type { ValidationIssue } from '../migrations/validation';
import {
  BACKUP_FORMAT,
  backupSchema,
  ENTITY_LIST_NAMES,
  toEntityLists,
  type Backup,
  type EntityLists,
} from './backup';
import { hasValidReferences, repairReferences } from './references';

export type BackupFileError = 'corrupted' | 'csv' | 'unknownFormat' | 'newerVersion' | 'tooLarge';

export type BackupFileResult =
  | { backup: Backup; error?: undefined }
  | { backup?: undefined; error: BackupFileError; issues?: ValidationIssue[] };

export interface BackupOptions extends Pick<Backup, 'date'> {
  missingSubjectName: string;
}

/** A first cell and its delimiter. JSON starts with a bracket, and a binary file has NUL bytes. */
const CSV_START_PATTERN = /^[^{[\0\n]{0,200}[,;\t]/;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** The structure that every version shares. */
const unversionedContentSchema = backupSchema.extend({
  settings: z.unknown(),
  lists: z.object(Object.fromEntries(ENTITY_LIST_NAMES.map(name => [name, z.array(z.unknown())]))),
});

/** @throws ZodError if `data` has an invalid entity, because that file would not restore. */
export function formatBackupFile(
  data: AppData,
  covers: Backup['covers'],
  { date, missingSubjectName }: BackupOptions,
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
    ...repairReferences(backup, missingSubjectName),
  });
}

function parseBackupContent(json: unknown, schemaVersion: number): BackupFileResult {
  const content = unversionedContentSchema.safeParse(json);
  if (!content.success) {
    const issues = content.error.issues.map(({ path, message }) => ({
      key: 'backup',
      path,
      message,
    }));
    return { error: 'corrupted', issues };
  }
  const { date, covers, lists, settings } = content.data;
  const { snapshot, issues } = upgradeSnapshot({ ...lists, settings }, schemaVersion);
  // `upgradeSnapshot` has validated each item.
  const { settings: validSettings, ...validLists } = snapshot as EntityLists &
    Pick<AppData, 'settings'>;
  const backup = {
    date,
    covers,
    lists: validLists,
    settings: backupSchema.shape.settings.parse(validSettings),
  };
  return issues.length === 0 && hasValidReferences(backup)
    ? { backup }
    : { error: 'corrupted', issues };
}

/** Migrates a backup of an earlier version. */
export function parseBackupFile(text: string): BackupFileResult {
  // `trimStart` also removes the BOM that a text editor can add.
  const content = text.trimStart();
  const json = parseJson(content);
  if (json === undefined) {
    return { error: CSV_START_PATTERN.test(content) ? 'csv' : 'corrupted' };
  }
  if (!formatSchema.safeParse(json).success) {
    return { error: 'unknownFormat' };
  }
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion;
  if (schemaVersion === undefined) {
    return { error: 'corrupted' };
  }
  if (schemaVersion > SCHEMA_VERSION) {
    return { error: 'newerVersion' };
  }
  return parseBackupContent(json, schemaVersion);
}
