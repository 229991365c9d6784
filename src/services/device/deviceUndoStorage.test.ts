import * as fs from '@dr.pogodin/react-native-fs';
import { createDeviceUndoStorage } from './deviceUndoStorage';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  return {
    files,
    DocumentDirectoryPath: '/documents',
    exists: async path => files.has(path),
    mkdir: jest.fn(),
    readdir: () => Promise.reject(new Error('ENOENT')),
    readFile: async (path, encoding) => files.get(path).toString(encoding),
    unlink: async path => files.delete(path) || Promise.reject(new Error('ENOENT')),
    writeFile: jest.fn(async (path, content, encoding) => {
      files.set(path, Buffer.from(content, encoding));
    }),
    async moveFile(path, destinationPath) {
      files.set(destinationPath, files.get(path)).delete(path);
    },
  };
});

const undoStorage = createDeviceUndoStorage();

/** Makes the next write create its file, and then return `getResult()`. */
function interruptWrite(getResult) {
  fs.writeFile.mockImplementationOnce(path => {
    fs.files.set(path, Buffer.from('{'));
    return getResult();
  });
}

beforeEach(() => fs.files.clear());

it('reads back the UTF-8 of a written text', async () => {
  await undoStorage.writeText('1.json', '数学');

  expect(Buffer.from(await undoStorage.readBytes('1.json')).toString()).toBe('数学');
});

it('excludes its directory from iOS backups', async () => {
  await undoStorage.writeText('1.json', '{}');

  expect(fs.mkdir).toHaveBeenCalledWith('/documents/undo', { NSURLIsExcludedFromBackupKey: true });
});

it('does not use the name until the file is complete', async () => {
  interruptWrite(() => new Promise(() => {}));

  undoStorage.writeText('1.json', '{}');
  await new Promise(resolve => setImmediate(resolve));

  expect([...fs.files.keys()]).toEqual(['/documents/undo/partial']);
});

it('frees the space of a failed write', async () => {
  interruptWrite(() => Promise.reject(new Error('ENOSPC')));

  await expect(undoStorage.writeText('1.json', '{}')).rejects.toThrow('ENOSPC');
  expect(fs.files.size).toBe(0);
});

it('lists no files before its directory exists', async () => {
  expect(await undoStorage.listFileNames()).toEqual([]);
});

it('resolves the deletion of a missing file', async () => {
  await expect(undoStorage.deleteFile('1.json')).resolves.toBeUndefined();
});
