import { buildAppData, MATH } from '../../test/builders';
import { buildBackupText } from '../../test/builders/data';
import { captureWarnings } from '../../test/captureWarnings';
import { EXPECTED_DATA, FAULTS, openStore, readStoredData } from '../../test/steps/dataStore';
import { MS_PER_DAY } from '../domain/dates/timeUnits';
import { openAppStore } from './appStore';
import { deleteAllData } from './dataActions';
import { listUndoFiles, readUndoFile, undoRestore } from './restoreActions';
import { updateSettings } from './settingsActions';

const OTHER_BACKUP_TEXT = buildBackupText({ subjects: [MATH] });

async function openRestoredStore(data) {
  const fixture = await openStore(data);
  await fixture.restoreText(buildBackupText());
  return fixture;
}

async function undoLatestRestore({ store, services }) {
  const [undoFile] = await listUndoFiles(services.undoStorage);
  await undoRestore(store, services, await readUndoFile(services.undoStorage, undoFile), undoFile);
}

beforeEach(() => jest.useFakeTimers());

describe('an undo', () => {
  it('restores the data, settings, covers and date of the last backup', async () => {
    const fixture = await openRestoredStore();

    await undoLatestRestore(fixture);

    expect(await readStoredData(fixture.services)).toEqual(EXPECTED_DATA.old);
  });

  it('does not count its own file as a backup', async () => {
    const fixture = await openRestoredStore(buildAppData({ subjects: [MATH] }));

    await undoLatestRestore(fixture);

    expect(fixture.store.getState().settings.lastBackupDate).toBeNull();
  });

  it('keeps a purchase made since the restore', async () => {
    const fixture = await openRestoredStore();
    updateSettings(fixture.store, { entitlement: 'plusLifetime' });

    await undoLatestRestore(fixture);

    expect(fixture.store.getState().settings.entitlement).toBe('plusLifetime');
  });
});

it.each([
  [1, 'new'],
  [2, 'old'],
])('after two restores in a row, %i undos bring back the %s data', async (undoCount, dataName) => {
  const fixture = await openRestoredStore();
  await fixture.restoreText(OTHER_BACKUP_TEXT);

  for (let index = 0; index < undoCount; index++) {
    await undoLatestRestore(fixture);
  }

  expect(await readStoredData(fixture.services)).toEqual(EXPECTED_DATA[dataName]);
});

describe('the undo files', () => {
  it('gain nothing from a restore on an empty phone', async () => {
    const { services } = await openRestoredStore(buildAppData());

    expect(services.undoStorage.files.size).toBe(0);
  });

  it('are deleted by a restore over 30 days later', async () => {
    const { services, restoreText } = await openRestoredStore();
    jest.advanceTimersByTime(31 * MS_PER_DAY);

    await restoreText(OTHER_BACKUP_TEXT);

    expect(await listUndoFiles(services.undoStorage)).toMatchObject([{ index: 2 }]);
  });

  it('are unchanged by a restore that fails, however old they are', async () => {
    const { services, restoreText } = await openRestoredStore();
    const expectedFiles = new Map(services.undoStorage.files);
    jest.advanceTimersByTime(31 * MS_PER_DAY);
    services.storage.shouldFailWrites = true;

    await expect(restoreText(OTHER_BACKUP_TEXT)).rejects.toThrow();

    expect(services.undoStorage.files).toEqual(expectedFiles);
  });

  it('are erased by deleteAllData, a partial one included', async () => {
    const { store, services } = await openRestoredStore();
    services.undoStorage.files.set('partial', '{"format":');

    await deleteAllData(store, services);

    expect(services.undoStorage.files.size).toBe(0);
  });
});

it('can undo a restore that was killed just after its transaction', async () => {
  const { services, restoreText } = await openStore();
  jest.spyOn(services.storage, 'removeMany').mockReturnValueOnce(new Promise(() => {}));
  restoreText(buildBackupText());
  await jest.runAllTimersAsync();

  await undoLatestRestore({ store: await openAppStore(services.storage), services });

  expect(await readStoredData(services)).toEqual(EXPECTED_DATA.old);
});

describe.each([
  ['undoStorage', 'readBytes', 'new'],
  ['coverStorage', 'writeCover', 'new'],
  ['storage', 'setMany', 'new'],
  ['undoStorage', 'deleteFile', 'old'],
])('at the %s.%s step of an undo', (serviceName, methodName, dataName) => {
  async function undoWithFault(faultyImplementation) {
    captureWarnings();
    const fixture = await openRestoredStore();
    jest
      .spyOn(fixture.services[serviceName], methodName)
      .mockImplementationOnce(faultyImplementation);
    undoLatestRestore(fixture).catch(() => {});
    await jest.runAllTimersAsync();
    return fixture.services;
  }

  it.each(FAULTS)(`%s leaves all the ${dataName} data`, async (_fault, faultyImplementation) => {
    const services = await undoWithFault(faultyImplementation);

    expect(await readStoredData(services)).toEqual(EXPECTED_DATA[dataName]);
  });

  it.each(FAULTS)('%s lets the next launch undo', async (_fault, faultyImplementation) => {
    const services = await undoWithFault(faultyImplementation);

    await undoLatestRestore({ store: await openAppStore(services.storage), services });

    expect(await readStoredData(services)).toEqual(EXPECTED_DATA.old);
  });
});
