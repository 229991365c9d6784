import { mkdir } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { captureWarnings } from '../../../test/captureWarnings';
import { createDeviceStorage } from './deviceStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

async function openStorage(platform, getAllKeys = async () => []) {
  jest.replaceProperty(Platform, 'OS', platform);
  createAsyncStorage.mockReturnValue({ getAllKeys });
  createDeviceStorage();
  await new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => jest.resetAllMocks());

it('opens the database that existing installations use', async () => {
  await openStorage('android');

  expect(createAsyncStorage).toHaveBeenCalledWith('kotsulog');
});

describe("the database's exclusion from iOS backups", () => {
  it('is cleared', async () => {
    await openStorage('ios');

    expect(mkdir).toHaveBeenCalledWith(
      '/Library/Application Support/app.kotsulog/async-storage/databases/kotsulog',
      { NSURLIsExcludedFromBackupKey: false },
    );
  });

  it('is not cleared before AsyncStorage has set it', async () => {
    await openStorage('ios', () => new Promise(() => {}));

    expect(mkdir).not.toHaveBeenCalled();
  });

  it('is not touched on Android', async () => {
    await openStorage('android');

    expect(mkdir).not.toHaveBeenCalled();
  });

  it('is logged if it cannot be cleared', async () => {
    const warn = captureWarnings();
    mkdir.mockRejectedValue(new Error('EPERM'));
    await openStorage('ios');

    expect(warn).toHaveBeenCalledWith('includeInIosBackups failed', new Error('EPERM'));
  });
});
