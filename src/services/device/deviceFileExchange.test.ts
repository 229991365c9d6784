import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { MS_PER_HOUR } from '../../domain/dates/timeUnits';
import { createDeviceFileExchange } from './deviceFileExchange';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { name: 'records.csv', mimeType: 'text/csv', text: '数学' };
const { shareFile, saveFile, pickFile, deleteTemporaryFiles } = createDeviceFileExchange();

function pickFileOfSize(size) {
  pick.mockResolvedValue([{ uri: 'content://documents/1', size }]);
  return pickFile();
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.readDir.mockResolvedValue([]);
  fs.readFile.mockResolvedValue('e30=');
  Share.open.mockResolvedValue({ success: true });
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20caches/uuid/copy' },
  ]);
});

describe('shareFile', () => {
  it('shares a UTF-8 file from the caches directory', async () => {
    await shareFile(FILE);

    expect(fs.writeFile).toHaveBeenCalledWith('/caches/exchange/records.csv', '5pWw5a2m', 'base64');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/exchange/records.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('opens no share sheet if the write fails', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('deletes only the earlier files that are over a day old', async () => {
    fs.readDir.mockResolvedValue([
      { path: '/caches/exchange/old.csv', mtime: new Date(Date.now() - 25 * MS_PER_HOUR) },
      { path: '/caches/exchange/recent.csv', mtime: new Date(Date.now() - MS_PER_HOUR) },
    ]);

    await shareFile(FILE);

    expect(fs.unlink.mock.calls).toEqual([['/caches/exchange/old.csv']]);
  });
});

describe('saveFile on iOS', () => {
  it.each([
    [true, 'saved'],
    [false, 'cancelled'],
  ])("maps the share sheet's success %s to %s", async (success, expectedOutcome) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Share.open.mockResolvedValue({ success });

    expect(await saveFile(FILE)).toBe(expectedOutcome);
  });
});

describe('saveFile on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('copies the file to the chosen document', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://documents/1', error: null }]);

    expect(await saveFile(FILE)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/exchange/records.csv'],
      fileName: 'records.csv',
      mimeType: 'text/csv',
    });
  });

  it('resolves to cancelled when the dialog is closed', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile(FILE)).toBe('cancelled');
  });

  it('rejects when the response has an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data was copied to the destination file' }]);

    await expect(saveFile(FILE)).rejects.toThrow('No data was copied');
  });
});

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile()).toBeNull();
  });

  it('rejects for any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  it('reports the size without copying the file', async () => {
    expect((await pickFileOfSize(4e9)).sizeBytes).toBe(4e9);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('measures a copy, without reading it, if the provider reports no size', async () => {
    fs.stat.mockResolvedValue({ size: 512 });

    expect((await pickFileOfSize(null)).sizeBytes).toBe(512);
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  it('reads the copy at its percent-decoded path', async () => {
    const file = await pickFileOfSize(2);

    expect(await file.readBytes()).toEqual(Uint8Array.of(0x7b, 0x7d));
    expect(fs.moveFile).toHaveBeenCalledWith(
      'file:///app caches/uuid/copy',
      fs.readFile.mock.lastCall[0],
    );
  });

  it('deletes the copy and its directory even if the read fails', async () => {
    fs.readFile.mockRejectedValue(new Error('EIO'));
    const file = await pickFileOfSize(2);

    await expect(file.readBytes()).rejects.toThrow('EIO');
    expect(fs.unlink.mock.calls).toEqual([
      ['file:///app caches/uuid'],
      [fs.readFile.mock.lastCall[0]],
    ]);
  });

  describe('when keepLocalCopy reports an error', () => {
    beforeEach(() => {
      keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
    });

    it('rejects the read', async () => {
      await expect((await pickFileOfSize(2)).readBytes()).rejects.toThrow('No data was copied');
    });

    it('still reads an empty file', async () => {
      expect(await (await pickFileOfSize(0)).readBytes()).toHaveLength(0);
    });
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes the directory', async () => {
    fs.exists.mockResolvedValue(true);

    await deleteTemporaryFiles();

    expect(fs.unlink).toHaveBeenCalledWith('/caches/exchange');
  });

  it('does not unlink a missing directory', async () => {
    fs.exists.mockResolvedValue(false);

    await deleteTemporaryFiles();

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});
