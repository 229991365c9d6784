import fc from 'fast-check';
import { generateDataSet } from '../../dev/data';
import { buildAppData, buildStudyRecord, ENGLISH, MATH, TODAY } from '../../test/builders';
import { buildBook } from '../../test/builders/books';
import {
  BACKUP_DATE,
  buildBackupText,
  buildEditedBackupText,
  COMPLETE_DATA,
  COVERS,
} from '../../test/builders/data';
import { captureWarnings } from '../../test/captureWarnings';
import { createFakeServices } from '../../test/fakes';
import { createFakeCoverStorage } from '../../test/fakes/fakeCoverStorage';
import { toEntityLists } from '../domain/backup/backup';
import { parseBackupFile } from '../domain/backup/backupFile';
import { upsertItem } from '../domain/collections/monthlyLists';
import { openAppStore } from './appStore';
import { deleteAllData, restoreBackup, shareBackup } from './dataActions';
import { updateSettings } from './settingsActions';

/** Its cover has the name of the backup's cover, and other contents. */
const OLD_DATA = buildAppData({
  subjects: [ENGLISH],
  records: [buildStudyRecord({ subjectId: ENGLISH.id, date: '2026-11-30' })],
  books: [buildBook({ id: 'grammar', subjectId: ENGLISH.id, coverFileName: 'calculus.jpg' })],
});
const OLD_COVERS = { 'calculus.jpg': 'b2xk' };
const NEW_DATA = buildAppData({ ...COMPLETE_DATA, settings: { lastBackupDate: BACKUP_DATE } });

async function openStore(data = OLD_DATA, covers = OLD_COVERS) {
  const services = { ...createFakeServices(), coverStorage: createFakeCoverStorage(covers) };
  const store = await openAppStore(services.storage);
  await store.persistence.replaceData(() => data);
  const restoreText = text => restoreBackup(store, services, parseBackupFile(text).backup);
  return { store, services, restoreText };
}

/** Flattens the monthly lists, and replaces each cover's name, which a restore changes, by its contents. */
function normalizeData(data, covers) {
  const books = data.books.map(({ coverFileName, ...book }) => ({
    ...book,
    cover: covers[coverFileName],
  }));
  return { ...data, ...toEntityLists(data), books };
}

/** Returns what a new launch would load. */
async function readStoredData({ storage, coverStorage }) {
  const store = await openAppStore(storage);
  return normalizeData(store.getState(), Object.fromEntries(coverStorage.files));
}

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

      await shareBackup(store, services, { date: TODAY, missingSubjectName: 'Unknown subject' });
      const [{ text }] = services.fileExchange.temporaryFiles;
      await deleteAllData(store, services);
      await restoreText(text);

      expect(await readStoredData(services)).toEqual(normalizeData(data, covers));
    }),
    { numRuns: 20 },
  );
});

describe.each([
  ['coverStorage', 'writeCover', 'old', normalizeData(OLD_DATA, OLD_COVERS)],
  ['storage', 'getAllKeys', 'old', normalizeData(OLD_DATA, OLD_COVERS)],
  ['storage', 'setMany', 'old', normalizeData(OLD_DATA, OLD_COVERS)],
  ['storage', 'removeMany', 'new', normalizeData(NEW_DATA, COVERS)],
])('at the %s.%s step of a restore', (serviceName, methodName, dataName, expectedData) => {
  async function restoreWithFault(faultyImplementation) {
    jest.useFakeTimers();
    captureWarnings();
    const { services, restoreText } = await openStore();
    jest.spyOn(services[serviceName], methodName).mockImplementationOnce(faultyImplementation);
    restoreText(buildBackupText()).catch(() => {});
    await jest.runAllTimersAsync();
    return readStoredData(services);
  }

  it(`a failure leaves all the ${dataName} data`, async () => {
    const rejectCall = () => Promise.reject(new Error(`${methodName} rejected`));

    expect(await restoreWithFault(rejectCall)).toEqual(expectedData);
  });

  it(`a process kill leaves all the ${dataName} data`, async () => {
    // As after a kill, no later step runs, and no error handler.
    const suspendCall = () => new Promise(() => {});

    expect(await restoreWithFault(suspendCall)).toEqual(expectedData);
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
