import type { AppData } from '../domain/appData';
import { createId } from '../domain/collections/entity';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { decodeAppData, QUARANTINE_PREFIX, toValuesByKey } from './storageLayout';
import { encodeValue } from './storedValue';

/** Calls of `saveData` and `replaceData` must not overlap. */
export interface AppDataRepository {
  initialData: AppData;
  corruptedKeys: string[];
  /** Writes each key whose value changed since the last successful write, in one transaction. */
  saveData(data: AppData): Promise<void>;
  /** Overwrites every key, quarantined text included. Rejects only if it changed nothing. */
  replaceData(data: AppData): Promise<void>;
}

/** A key that `values` lacks is emptied, because a removal cannot join a `setMany` transaction. */
function encodeEntries(keys: string[], values: Map<string, unknown>): Record<string, string> {
  return Object.fromEntries(
    keys.map(key => [key, encodeValue(values.has(key) ? values.get(key) : [])]),
  );
}

/**
 * Reads all data from `storage`. Rejects if the read fails or a value has a newer schema version;
 * the caller then has no repository, so nothing can overwrite the unread data.
 */
export async function openRepository(storage: KeyValueStorage): Promise<AppDataRepository> {
  const dataKeys = (await storage.getAllKeys()).filter(key => !key.startsWith(QUARANTINE_PREFIX));
  const { data: initialData, corruptedTextByKey } = decodeAppData(await storage.getMany(dataKeys));

  let savedValues = toValuesByKey(initialData);
  // The first save replaces each corrupted value and copies its text, in the same transaction.
  let quarantineEntries: Record<string, string> = {};
  for (const [key, text] of corruptedTextByKey) {
    quarantineEntries[`${QUARANTINE_PREFIX}${key}/${createId()}`] = text;
    savedValues.set(key, text);
  }

  async function saveData(data: AppData): Promise<void> {
    const values = toValuesByKey(data);
    const changedKeys = [...new Set([...savedValues.keys(), ...values.keys()])].filter(
      key => values.get(key) !== savedValues.get(key),
    );
    const entries = { ...quarantineEntries, ...encodeEntries(changedKeys, values) };
    if (Object.keys(entries).length > 0) {
      await storage.setMany(entries);
    }
    savedValues = values;
    quarantineEntries = {};
  }

  async function replaceData(data: AppData): Promise<void> {
    const values = toValuesByKey(data);
    const obsoleteKeys = (await storage.getAllKeys()).filter(key => !values.has(key));
    await storage.setMany(encodeEntries([...values.keys(), ...obsoleteKeys], values));
    savedValues = values;
    quarantineEntries = {};
    // The keys are already empty, so the replacement is complete even if they remain.
    await storage.removeMany(obsoleteKeys).catch(error => console.warn('removeMany failed', error));
  }

  return { initialData, corruptedKeys: [...corruptedTextByKey.keys()], saveData, replaceData };
}
