import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createId } from '../../domain/collections/entity';
import { MS_PER_DAY } from '../../domain/dates/timeUnits';
import type { FileExchange, OutgoingFile, PickedFile, SaveOutcome } from '../FileExchange';
import { deletePath, readFileBytes, writeTextFile } from './fileSystem';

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

/** Returns the URI of `file` in TEMPORARY_DIRECTORY. */
async function writeTemporaryFile(file: OutgoingFile): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${file.name}`;
  await prepareTemporaryDirectory();
  await ('text' in file ? writeTextFile(path, file.text) : writeFile(path, file.base64, 'base64'));
  return `file://${path}`;
}

/** The document picker rejects when it is cancelled. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** The outcome holds only on iOS: most Android targets report a cancellation after accepting a file. */
async function openShareSheet(file: OutgoingFile): Promise<SaveOutcome> {
  const url = await writeTemporaryFile(file);
  const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
  return success ? 'saved' : 'cancelled';
}

async function openSaveDialog(file: OutgoingFile): Promise<SaveOutcome> {
  const responses = await saveDocuments({
    sourceUris: [await writeTemporaryFile(file)],
    fileName: file.name,
    mimeType: file.mimeType,
  }).catch(ignoreCancellation);
  // `saveDocuments` resolves even if it copied nothing.
  if (responses?.[0].error) {
    throw new Error(`saveDocuments failed for ${file.name}: ${responses[0].error}`);
  }
  return responses ? 'saved' : 'cancelled';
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

  async function readBytes(): Promise<Uint8Array> {
    // On Android, `keepLocalCopy` fails for an empty file.
    if (reportedSize === 0) {
      return new Uint8Array();
    }
    const path = copyPath ?? (await copyPickedFile(uri));
    return readFileBytes(path).finally(() => unlink(path));
  }

  return { sizeBytes, readBytes };
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: document providers disagree on the MIME type of a JSON file.
  const responses = await pick().catch(ignoreCancellation);
  return responses && toPickedFile(responses[0].uri, responses[0].size);
}

export function createDeviceFileExchange(): FileExchange {
  return {
    async shareFile(file) {
      await openShareSheet(file);
    },
    saveFile: file => (Platform.OS === 'android' ? openSaveDialog(file) : openShareSheet(file)),
    pickFile,
    deleteTemporaryFiles: () => deletePath(TEMPORARY_DIRECTORY),
  };
}
