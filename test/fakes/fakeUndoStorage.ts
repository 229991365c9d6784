import type { UndoStorage } from '../../src/services/UndoStorage';

interface FakeUndoStorage extends UndoStorage {
  /** Text by file name. */
  files: Map<string, string>;
}

export function createFakeUndoStorage(): FakeUndoStorage {
  const files = new Map<string, string>();
  return {
    files,
    listFileNames: async () => [...files.keys()].sort(),
    async readBytes(fileName) {
      if (!files.has(fileName)) {
        throw new Error(`The file ${fileName} does not exist`);
      }
      return new TextEncoder().encode(files.get(fileName));
    },
    async writeText(fileName, text) {
      // As `moveFile` does on iOS.
      if (files.has(fileName)) {
        throw new Error(`The file ${fileName} already exists`);
      }
      files.set(fileName, text);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
