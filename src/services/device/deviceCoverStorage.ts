import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { CoverStorage } from '../CoverStorage';

/** `readdir`, `readFile` and `unlink` reject for a missing path, so each follows an `exists` check. */
export function createDeviceCoverStorage(): CoverStorage {
  const directory = `${DocumentDirectoryPath}/covers`;
  const getPath = (fileName: string) => `${directory}/${fileName}`;

  return {
    getCoverUri: fileName => `file://${getPath(fileName)}`,
    listCoverFileNames: async () => ((await exists(directory)) ? readdir(directory) : []),
    async readCover(fileName) {
      return (await exists(getPath(fileName))) ? readFile(getPath(fileName), 'base64') : null;
    },
    async writeCover(fileName, base64) {
      // `mkdir` resolves if the directory exists.
      await mkdir(directory);
      await writeFile(getPath(fileName), base64, 'base64');
    },
    async deleteCover(fileName) {
      if (await exists(getPath(fileName))) {
        await unlink(getPath(fileName));
      }
    },
  };
}
