import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createId } from '../../domain/collections/entity';
import { MS_PER_DAY } from '../../domain/dates/timeUnits';
import type { FileExchange, PickedFile, ShareOutcome, OutgoingFile } from '../FileExchange';

/** On Android, react-native-share can expose only files under the caches directory. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/exchange`;
/** The receiving app can still be reading a file after the share sheet has closed. */
const FILE_RETENTION_MS = MS_PER_DAY;

/** Creates the directory if it is missing, and deletes its files older than FILE_RETENTION_MS. */
async function prepareTemporaryDirectory(): Promise<void> {
  await mkdir(TEMPORARY_DIRECTORY);
  for (const { path, mtime } of await readDir(TEMPORARY_DIRECTORY)) {
    if (mtime && Date.now() - mtime.getTime() > FILE_RETENTION_MS) {
      await unlink(path);
    }
  }
}

async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  const { name, mimeType } = file;
  const path = `${TEMPORARY_DIRECTORY}/${name}`;
  await prepareTemporaryDirectory();
  await ('text' in file
    ? writeFile(path, file.text, 'utf8')
    : writeFile(path, file.base64, 'base64'));
  const { success } = await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
  if (success) {
    return 'shared';
  }
  // Most Android share targets finish with RESULT_CANCELED even after they accept the file.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

/** Returns the path of a copy of the picked `uri` in TEMPORARY_DIRECTORY. */
async function copyPickedFile(uri: string): Promise<string> {
  const fileName = createId();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  // `localUri` is percent-encoded, and is in a new directory with a random name.
  const copyPath = decodeURI(copy.localUri);
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await prepareTemporaryDirectory();
  await moveFile(copyPath, path);
  await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return path;
}

async function toPickedFile(uri: string, reportedSize: number | null): Promise<PickedFile> {
  // An Android document provider need not report a size.
  const copyPath = reportedSize === null ? await copyPickedFile(uri) : null;
  const sizeBytes = copyPath ? (await stat(copyPath)).size : (reportedSize ?? 0);

  async function readContent(encoding: 'utf8' | 'base64'): Promise<string> {
    // On Android, `keepLocalCopy` fails for an empty file.
    if (reportedSize === 0) {
      return '';
    }
    const path = copyPath ?? (await copyPickedFile(uri));
    return readFile(path, encoding).finally(() => unlink(path));
  }

  return {
    sizeBytes,
    readText: () => readContent('utf8'),
    readBytes: async () => fromBase64(await readContent('base64')),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // No type filter: document providers disagree on the MIME type of a JSON file.
    const [{ uri, size }] = await pick();
    return await toPickedFile(uri, size);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  // `unlink` rejects for a missing path.
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
}

export function createDeviceFileExchange(): FileExchange {
  return { shareFile, pickFile, deleteTemporaryFiles };
}
