import type { AppData } from '../domain/appData';
import { createId } from '../domain/collections/entity';
import type { FieldName } from '../domain/migrations/snapshot';
import { formatIssues } from '../domain/migrations/validation';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { logWarning } from '../services/logger';
import { createChunkedStorage } from './chunkedStorage';
import { decodeAppData, toValuesByKey } from './storageLayout';
import { encodeValue } from './storedValue';

const QUARANTINE_PREFIX = 'quarantine/';

/** Calls of `saveData` and `replaceData` must not overlap. */
export interface AppDataRepository {
  initialData: AppData;
  /** Keys whose stored text was invalid at this launch. */
  corruptedKeys: string[];
  /** True if text of `fieldName` was found invalid, at this launch or at an earlier one. */
  hasQuarantinedText(fieldName: FieldName): boolean;
  /** Writes each key whose value changed since the last successful write, in one transaction. */
  saveData(data: AppData): Promise<void>;
  /** See `overwriteStorage`. */
  replaceData(data: AppData): Promise<void>;
}

/** A key that `values` lacks is emptied, because a removal cannot join a `setMany` transaction. */
function encodeEntries(keys: string[], values: Map<string, unknown>): Record<string, string> {
  return Object.fromEntries(
    keys.map(key => [key, encodeValue(values.has(key) ? values.get(key) : [])]),
  );
}

/**
 * Overwrites every key, quarantined text included. It reads no value, so it also works on storage
 * that cannot be opened. Rejects only if it changed nothing.
 */
export async function overwriteStorage(
  keyValueStorage: KeyValueStorage,
  data: AppData,
): Promise<void> {
  const storage = createChunkedStorage(keyValueStorage);
  const values = toValuesByKey(data);
  const obsoleteKeys = (await storage.listKeys()).filter(key => !values.has(key));
  await storage.writeTexts(encodeEntries([...values.keys(), ...obsoleteKeys], values));
  // The keys are already empty, so the replacement is complete even if they remain.
  await storage.removeKeys(obsoleteKeys).catch(error => logWarning('removeKeys failed', error));
}

/**
 * Reads all data and migrates it in memory. Rejects if the read or a migration fails, or if a value
 * has a newer schema version; the caller then has no repository, so nothing can overwrite the data.
 */
export async function openRepository(keyValueStorage: KeyValueStorage): Promise<AppDataRepository> {
  const storage = createChunkedStorage(keyValueStorage);
  const storedKeys = await storage.listKeys();
  const textByKey = await storage.readTexts(
    storedKeys.filter(key => !key.startsWith(QUARANTINE_PREFIX)),
  );
  const { data: initialData, issues, outdatedKeys } = decodeAppData(textByKey);
  const corruptedKeys = [...new Set(issues.map(issue => issue.key))];
  if (issues.length > 0) {
    logWarning('Stored data is invalid', formatIssues(issues));
  }

  // The first save is one transaction that rewrites each outdated or corrupted value, and copies
  // the corrupted text.
  let savedValues = toValuesByKey(initialData);
  [...outdatedKeys, ...corruptedKeys].forEach(key => savedValues.delete(key));
  let quarantineEntries = Object.fromEntries(
    corruptedKeys.map(key => [
      `${QUARANTINE_PREFIX}${key}/${createId()}`,
      textByKey.get(key) ?? '',
    ]),
  );
  const initialKeys = [...storedKeys, ...Object.keys(quarantineEntries)];

  async function saveData(data: AppData): Promise<void> {
    const values = toValuesByKey(data);
    const changedKeys = [...new Set([...savedValues.keys(), ...values.keys()])].filter(
      key => values.get(key) !== savedValues.get(key),
    );
    if (changedKeys.length > 0) {
      await storage.writeTexts({ ...quarantineEntries, ...encodeEntries(changedKeys, values) });
    }
    savedValues = values;
    quarantineEntries = {};
  }

  async function replaceData(data: AppData): Promise<void> {
    await overwriteStorage(keyValueStorage, data);
    savedValues = toValuesByKey(data);
    quarantineEntries = {};
  }

  return {
    initialData,
    corruptedKeys,
    hasQuarantinedText: fieldName =>
      initialKeys.some(key => key.startsWith(`${QUARANTINE_PREFIX}${fieldName}/`)),
    saveData,
    replaceData,
  };
}
