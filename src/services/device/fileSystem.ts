// Contents pass as base64: with 'utf8', react-native-fs converts each byte in JavaScript, which takes
// about a second per megabyte.
import { exists, readdir, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { encodeTextAsBase64 } from '../textEncoding';

export async function readFileBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, 'base64'));
}

export function writeTextFile(path: string, text: string): Promise<void> {
  return writeFile(path, encodeTextAsBase64(text), 'base64');
}

/** Unlike `readdir`, resolves if `directory` is missing. */
export async function listDirectory(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}

/** Unlike `unlink`, resolves if `path` is missing. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
