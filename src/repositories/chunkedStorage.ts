// Android writes a value over about 2 MB and then cannot read it. A long text is therefore stored in
// chunks: the first under its own key, the others under `<key>#1`, `<key>#2` and so on.
import { groupBy } from '../domain/collections/aggregate';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** A UTF-16 code unit takes at most three bytes in UTF-8, so a chunk takes at most 1.5 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SUFFIX = /#\d+$/;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitText(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  // UTF-8 cannot encode half of a surrogate pair.
  const endIndex = MAX_CHUNK_LENGTH - (LOW_SURROGATE.test(text.charAt(MAX_CHUNK_LENGTH)) ? 1 : 0);
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

/** Wraps `storage` so that a text can have any length. */
export function createChunkedStorage(storage: KeyValueStorage) {
  async function groupChunkKeys(): Promise<Map<string, string[]>> {
    return groupBy(await storage.getAllKeys(), chunkKey => chunkKey.replace(CHUNK_SUFFIX, ''));
  }

  async function listChunkKeys(keys: readonly string[]): Promise<string[]> {
    const chunkKeysByKey = await groupChunkKeys();
    return keys.flatMap(key => chunkKeysByKey.get(key) ?? []);
  }

  return {
    listKeys: async () => [...(await groupChunkKeys()).keys()],

    async readTexts(keys: readonly string[]): Promise<Map<string, string>> {
      const chunks = await storage.getMany(await listChunkKeys(keys));
      const joinChunks = (key: string, index: number): string => {
        const chunk = chunks[getChunkKey(key, index)];
        return chunk ? chunk + joinChunks(key, index + 1) : '';
      };
      return new Map(keys.map(key => [key, joinChunks(key, 0)]));
    },

    /** Writes all of `textByKey` in one transaction, which also empties the chunks that a text no longer needs. */
    async writeTexts(textByKey: Record<string, string>): Promise<void> {
      const storedChunkKeys = await listChunkKeys(Object.keys(textByKey));
      const chunks = Object.entries(textByKey).flatMap(([key, text]) =>
        splitText(text).map((chunk, index) => [getChunkKey(key, index), chunk]),
      );
      await storage.setMany(
        Object.fromEntries([...storedChunkKeys.map(key => [key, '']), ...chunks]),
      );
    },

    removeKeys: async (keys: readonly string[]) => storage.removeMany(await listChunkKeys(keys)),
  };
}
