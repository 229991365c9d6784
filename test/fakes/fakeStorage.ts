import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** The size above which Android cannot read a value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The entries of each successful `setMany`, oldest first. */
  writes: Record<string, string>[];
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** The time that each `setMany` stays pending. */
  writeDelayMs: number;
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  function throwIfEnabled(flag: 'shouldFailReads' | 'shouldFailWrites') {
    if (storage[flag]) {
      throw new Error(`The call was rejected because ${flag} is true`);
    }
  }

  const storage: FakeStorage = {
    values: new Map(Object.entries(initialValues)),
    writes: [],
    shouldFailReads: false,
    shouldFailWrites: false,
    writeDelayMs: 0,
    async getAllKeys() {
      throwIfEnabled('shouldFailReads');
      return [...storage.values.keys()];
    },
    async getMany(keys) {
      throwIfEnabled('shouldFailReads');
      const oversizedKey = keys.find(
        key => Buffer.byteLength(storage.values.get(key) ?? '') > MAX_VALUE_BYTES,
      );
      if (oversizedKey) {
        throw new RangeError(`The value of key ${oversizedKey} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      return Object.fromEntries(keys.map(key => [key, storage.values.get(key) ?? null]));
    },
    async setMany(entries) {
      if (storage.writeDelayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, storage.writeDelayMs));
      }
      throwIfEnabled('shouldFailWrites');
      Object.entries(entries).forEach(([key, value]) => storage.values.set(key, value));
      storage.writes.push(entries);
    },
    async removeMany(keys) {
      throwIfEnabled('shouldFailWrites');
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}
