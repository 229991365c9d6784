import { captureWarnings } from '../../test/captureWarnings';
import { createFixtureStorage } from '../../test/fixtures/createFixtureStorage';
import halfYearV1 from '../../test/fixtures/half-year-v1.json';
import { listAllItems } from '../domain/collections/monthlyLists';
import { MIGRATIONS, SCHEMA_VERSION } from '../domain/migrations/migrations';
import { openRepository } from './appDataRepository';
import { NewerSchemaError } from './storedValue';

const JANUARY_KEY = 'records/2027-01';

async function upgradeStorage(storage) {
  const repository = await openRepository(storage);
  await repository.saveData(repository.initialData);
  return repository;
}

function listStoredVersions(storage) {
  return [...new Set(Array.from(storage.values.values(), text => JSON.parse(text).schemaVersion))];
}

afterEach(() => jest.restoreAllMocks());

it('rewrites every key in one transaction', async () => {
  const storage = createFixtureStorage(halfYearV1);

  await upgradeStorage(storage);

  expect(storage.writes).toHaveLength(1);
  expect(listStoredVersions(storage)).toEqual([SCHEMA_VERSION]);
});

it('loads the same data without a write at the next launch', async () => {
  const storage = createFixtureStorage(halfYearV1);
  const { initialData } = await upgradeStorage(storage);

  expect((await upgradeStorage(storage)).initialData).toEqual(initialData);
  expect(storage.writes).toHaveLength(1);
});

it('writes the whole upgrade with the next save if its own write fails', async () => {
  const storage = createFixtureStorage(halfYearV1);
  const { initialData, saveData } = await openRepository(storage);
  storage.shouldFailWrites = true;
  await expect(saveData(initialData)).rejects.toThrow();
  expect(listStoredVersions(storage)).toEqual([1]);

  storage.shouldFailWrites = false;
  await saveData({ ...initialData, goals: [] });

  expect(listStoredVersions(storage)).toEqual([SCHEMA_VERSION]);
});

it('writes nothing if a migration throws', async () => {
  const storage = createFixtureStorage(halfYearV1);
  jest.spyOn(MIGRATIONS[0], 'migrateData').mockImplementation(() => {
    throw new Error('migrateData threw');
  });

  await expect(upgradeStorage(storage)).rejects.toThrow('migrateData threw');
  expect(storage.writes).toEqual([]);
});

it('writes nothing if a migration leaves a good item invalid', async () => {
  const storage = createFixtureStorage(halfYearV1);
  jest.spyOn(MIGRATIONS[0], 'migrateData').mockImplementation(snapshot => snapshot);

  await expect(upgradeStorage(storage)).rejects.toThrow(`${JANUARY_KEY}.0.progressEntries`);
  expect(storage.writes).toEqual([]);
});

it.each(['goals', 'flashcards'])('writes nothing if the key %s has a newer version', async key => {
  const storage = createFixtureStorage({
    ...halfYearV1,
    [key]: { schemaVersion: SCHEMA_VERSION + 1, data: [] },
  });

  await expect(upgradeStorage(storage)).rejects.toThrow(NewerSchemaError);
  expect(storage.writes).toEqual([]);
});

describe('an item that was corrupted in version 1', () => {
  const corruptedValue = {
    schemaVersion: 1,
    data: [
      { ...halfYearV1[JANUARY_KEY].data[0], id: 'corrupted', minutes: -1 },
      ...halfYearV1[JANUARY_KEY].data,
    ],
  };
  let storage;
  let warn;
  beforeEach(() => {
    warn = captureWarnings();
    storage = createFixtureStorage({ ...halfYearV1, [JANUARY_KEY]: corruptedValue });
  });

  it('does not block the upgrade of the others', async () => {
    const { initialData } = await upgradeStorage(storage);

    expect(listAllItems(initialData.records)).toHaveLength(600);
  });

  it('is quarantined', async () => {
    await upgradeStorage(storage);

    expect([...storage.values]).toContainEqual([
      expect.stringMatching(/^quarantine\//),
      JSON.stringify(corruptedValue),
    ]);
  });

  it('is logged with its path', async () => {
    await upgradeStorage(storage);

    expect(warn.mock.calls).toEqual([
      ['Stored data is invalid', expect.stringContaining(`${JANUARY_KEY}.0.minutes`)],
    ]);
  });
});
