import { createDeviceCoverStorage } from './deviceCoverStorage';

/** Contents by path; a directory's content is null. */
const mockPaths = new Map();

// As the library does, each call rejects if its path or its parent directory is missing.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { basename, dirname } = require('node:path');

  function readPath(path) {
    if (!mockPaths.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return mockPaths.get(path);
  }

  return {
    DocumentDirectoryPath: '/documents',
    exists: async path => mockPaths.has(path),
    mkdir: async path => mockPaths.set(path, null),
    readFile: async (path, encoding) => readPath(path).toString(encoding),
    async readdir(directory) {
      readPath(directory);
      return [...mockPaths.keys()]
        .filter(path => dirname(path) === directory)
        .map(path => basename(path));
    },
    async writeFile(path, content, encoding) {
      readPath(dirname(path));
      mockPaths.set(path, Buffer.from(content, encoding));
    },
    async unlink(path) {
      readPath(path);
      mockPaths.delete(path);
    },
  };
});

const coverStorage = createDeviceCoverStorage();

beforeEach(() => mockPaths.clear());

it('resolves a file name against the documents directory', () => {
  expect(coverStorage.getCoverUri('a.jpg')).toBe('file:///documents/covers/a.jpg');
});

describe('before the first write', () => {
  it('lists no files', async () => {
    expect(await coverStorage.listCoverFileNames()).toEqual([]);
  });

  it('reads null', async () => {
    expect(await coverStorage.readCover('a.jpg')).toBeNull();
  });

  it('resolves a delete', async () => {
    await expect(coverStorage.deleteCover('a.jpg')).resolves.toBeUndefined();
  });
});

describe('after a write', () => {
  beforeEach(() => coverStorage.writeCover('a.jpg', '/9j/'));

  it('has stored the decoded bytes', () => {
    expect([...mockPaths.get('/documents/covers/a.jpg')]).toEqual([0xff, 0xd8, 0xff]);
  });

  it('reads the same base64', async () => {
    expect(await coverStorage.readCover('a.jpg')).toBe('/9j/');
  });

  it('deletes only the named file', async () => {
    await coverStorage.writeCover('b.jpg', '/9j/');
    await coverStorage.deleteCover('a.jpg');

    expect(await coverStorage.listCoverFileNames()).toEqual(['b.jpg']);
  });
});
