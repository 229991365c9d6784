import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { CoverStorage } from '../CoverStorage';
import { deletePath, listDirectory } from './fileSystem';

export function createDeviceCoverStorage(): CoverStorage {
  const directory = `${DocumentDirectoryPath}/covers`;
  const getPath = (fileName: string) => `${directory}/${fileName}`;

  return {
    getCoverUri: fileName => `file://${getPath(fileName)}`,
    listCoverFileNames: () => listDirectory(directory),
    async readCover(fileName) {
      return (await exists(getPath(fileName))) ? readFile(getPath(fileName), 'base64') : null;
    },
    async writeCover(fileName, base64) {
      // `mkdir` resolves if the directory exists.
      await mkdir(directory);
      await writeFile(getPath(fileName), base64, 'base64');
    },
    deleteCover: fileName => deletePath(getPath(fileName)),
  };
}
