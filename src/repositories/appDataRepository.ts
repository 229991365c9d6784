import type { AppData } from '../domain/appData';
import { createId } from '../domain/collections/entity';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { decodeAppData, QUARANTINE_PREFIX, toValuesByKey } from './storageLayout';
import { encodeValue } from './storedValue';

export interface AppDataRepository {
  initialData: AppData;
  corruptedKeys: string[];
  /**
   * Writes each key whose value changed since the last successful save, in one transaction.
   * Calls must not overlap.
   */
  saveData(data: AppData): Promise<void>;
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
    const entries = { ...quarantineEntries };
    for (const key of new Set([...savedValues.keys(), ...values.keys()])) {
      if (values.get(key) !== savedValues.get(key)) {
        // An obsolete month is emptied, because a removal cannot join a `setMany` transaction.
        entries[key] = encodeValue(values.has(key) ? values.get(key) : []);
      }
    }
    if (Object.keys(entries).length > 0) {
      await storage.setMany(entries);
    }
    savedValues = values;
    quarantineEntries = {};
  }

  return { initialData, corruptedKeys: [...corruptedTextByKey.keys()], saveData };
}
