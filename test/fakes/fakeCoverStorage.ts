import { coverFileNameSchema } from '../../src/domain/books/book';
import type { CoverStorage } from '../../src/services/CoverStorage';

interface FakeCoverStorage extends CoverStorage {
  /** Base64 contents by file name. */
  files: Map<string, string>;
  shouldFailWrites: boolean;
}

export function createFakeCoverStorage(
  initialFiles: Record<string, string> = {},
): FakeCoverStorage {
  const files = new Map(Object.entries(initialFiles));
  const coverStorage: FakeCoverStorage = {
    files,
    shouldFailWrites: false,
    getCoverUri: fileName => `file:///covers/${fileName}`,
    listCoverFileNames: async () => [...files.keys()],
    readCover: async fileName => files.get(fileName) ?? null,
    async writeCover(fileName, base64) {
      if (coverStorage.shouldFailWrites) {
        throw new Error('writeCover rejected because shouldFailWrites is true');
      }
      files.set(coverFileNameSchema.parse(fileName), base64);
    },
    async deleteCover(fileName) {
      files.delete(fileName);
    },
  };
  return coverStorage;
}
