import { DocumentDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import type { UndoStorage } from '../UndoStorage';
import { deletePath, listDirectory, readFileBytes, writeTextFile } from './fileSystem';

/** Not under the caches directory, which the system can empty. Android's backup rules omit it. */
const DIRECTORY = `${DocumentDirectoryPath}/undo`;
const PARTIAL_FILE_PATH = `${DIRECTORY}/partial`;

export function createDeviceUndoStorage(): UndoStorage {
  return {
    listFileNames: () => listDirectory(DIRECTORY),
    readBytes: fileName => readFileBytes(`${DIRECTORY}/${fileName}`),
    async writeText(fileName, text) {
      await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
      try {
        await writeTextFile(PARTIAL_FILE_PATH, text);
        await moveFile(PARTIAL_FILE_PATH, `${DIRECTORY}/${fileName}`);
      } finally {
        await deletePath(PARTIAL_FILE_PATH);
      }
    },
    deleteFile: fileName => deletePath(`${DIRECTORY}/${fileName}`),
  };
}
