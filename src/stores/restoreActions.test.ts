import fc from 'fast-check';
import { generateDataSet } from '../../dev/data';
import { buildAppData, buildStudyRecord, MATH, TODAY } from '../../test/builders';
import { buildBook } from '../../test/builders/books';
import { buildBackupText, buildEditedBackupText, COVERS } from '../../test/builders/data';
import { captureWarnings } from '../../test/captureWarnings';
import {
  BACKUP_OPTIONS,
  EXPECTED_DATA,
  FAULTS,
  normalizeData,
  OLD_COVERS,
  openStore,
  readStoredData,
} from '../../test/steps/dataStore';
import { parseBackupFile } from '../domain/backup/backupFile';
import { upsertItem } from '../domain/collections/monthlyLists';
import { NewerSchemaError } from '../repositories/storedValue';
import { deleteAllData, saveBackup } from './dataActions';
import { restoreAfterLoadFailure } from './restoreActions';
import { updateSettings } from './settingsActions';

it('gives the same study data after back up, delete all and restore', async () => {
  const dataArbitrary = fc
    .record({
      seed: fc.nat(),
      note: fc.string({ unit: 'binary' }),
      pomoFocus: fc.integer({ min: 1, max: 180 }),
    })
    .map(({ seed, note, pomoFocus }) => {
      const data = generateDataSet('sample', TODAY, seed);
      return {
        ...data,
        records: upsertItem(data.records, buildStudyRecord({ note })),
        books: [...data.books, buildBook({ id: 'with-cover', coverFileName: 'cover.jpg' })],
        settings: { ...data.settings, pomoFocus, lastBackupDate: TODAY },
      };
    });

  await fc.assert(
    fc.asyncProperty(dataArbitrary, fc.base64String({ minLength: 4 }), async (data, cover) => {
      const covers = { 'cover.jpg': cover };
      const { store, services, restoreText } = await openStore(data, covers);

      await saveBackup(store, services, BACKUP_OPTIONS);
      const [{ text }] = services.fileExchange.temporaryFiles;
      await deleteAllData(store, services);
      await restoreText(text);

      expect(await readStoredData(services)).toEqual(normalizeData(data, covers));
    }),
    { numRuns: 20 },
  );
});

describe.each([
  ['coverStorage', 'readCover', 'old'],
  ['undoStorage', 'writeText', 'old'],
  ['coverStorage', 'writeCover', 'old'],
  ['storage', 'getAllKeys', 'old'],
  ['storage', 'setMany', 'old'],
  ['storage', 'removeMany', 'new'],
])('at the %s.%s step of a restore', (serviceName, methodName, dataName) => {
  it.each(FAULTS)(`%s leaves all the ${dataName} data`, async (_fault, faultyImplementation) => {
    jest.useFakeTimers();
    captureWarnings();
    const { services, restoreText } = await openStore();
    jest.spyOn(services[serviceName], methodName).mockImplementationOnce(faultyImplementation);
    restoreText(buildBackupText()).catch(() => {});
    await jest.runAllTimersAsync();

    expect(await readStoredData(services)).toEqual(EXPECTED_DATA[dataName]);
  });
});

describe('restoreBackup', () => {
  it('writes to storage in one transaction', async () => {
    const { store, services, restoreText } = await openStore();
    services.storage.writes = [];

    await restoreText(buildBackupText());
    await store.persistence.saveChanges();

    expect(services.storage.writes).toHaveLength(1);
  });

  it('deletes the new covers if the transaction fails', async () => {
    const { services, restoreText } = await openStore();
    services.storage.shouldFailWrites = true;

    await expect(restoreText(buildBackupText())).rejects.toThrow();

    expect(Object.fromEntries(services.coverStorage.files)).toEqual(OLD_COVERS);
  });

  it('writes no cover that no book references', async () => {
    const { services, restoreText } = await openStore(buildAppData(), {});

    await restoreText(buildBackupText({ subjects: [MATH] }, COVERS));

    expect(services.coverStorage.files.size).toBe(0);
  });

  it('takes no entitlement from the file', async () => {
    const { store, restoreText } = await openStore();
    const settings = { entitlement: 'plusLifetime', lastEntitlementCheck: '2099-01-01T00:00:00Z' };

    await restoreText(buildEditedBackupText({ settings }));

    expect(store.getState().settings).toMatchObject({
      entitlement: 'free',
      lastEntitlementCheck: null,
    });
  });

  it('stores an entitlement that arrives during the transaction', async () => {
    jest.useFakeTimers();
    const { store, services, restoreText } = await openStore();
    services.storage.writeDelayMs = 1000;

    restoreText(buildBackupText());
    await jest.advanceTimersByTimeAsync(500);
    updateSettings(store, { entitlement: 'plusMonthly' });
    await jest.runAllTimersAsync();

    expect(await readStoredData(services)).toMatchObject({
      subjects: [MATH],
      settings: { entitlement: 'plusMonthly' },
    });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with reminderEnabled %s, makes %i permission requests',
    async (reminderEnabled, requestCount) => {
      const { services, restoreText } = await openStore();
      const requestPermission = jest.spyOn(services.notifier, 'requestPermission');

      await restoreText(buildBackupText({ settings: { reminderEnabled } }));

      expect(requestPermission).toHaveBeenCalledTimes(requestCount);
    },
  );
});

describe('restoreAfterLoadFailure', () => {
  const { backup } = parseBackupFile(buildBackupText());

  it('replaces a value that cannot be read', async () => {
    const { services } = await openStore();
    services.storage.values.set('records/2026-11', 'x'.repeat(2_200_000));

    await restoreAfterLoadFailure(services, backup, BACKUP_OPTIONS);

    expect(await readStoredData(services)).toEqual(EXPECTED_DATA.new);
  });

  it('keeps an undo file if the storage has recovered', async () => {
    const { services } = await openStore();

    await restoreAfterLoadFailure(services, backup, BACKUP_OPTIONS);

    expect(services.undoStorage.files.size).toBe(1);
  });

  it('writes nothing if the recovered storage has a newer version', async () => {
    const { services } = await openStore();
    services.storage.values.set('subjects', '{"schemaVersion":99,"data":[]}');
    services.storage.writes = [];

    await expect(restoreAfterLoadFailure(services, backup, BACKUP_OPTIONS)).rejects.toThrow(
      NewerSchemaError,
    );

    expect(services.storage.writes).toEqual([]);
  });
});
