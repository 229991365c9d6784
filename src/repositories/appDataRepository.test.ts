import { generateDataSet } from '../../dev/data';
import { buildStudyRecord, TODAY } from '../../test/builders';
import { captureWarnings } from '../../test/captureWarnings';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { EMPTY_APP_DATA } from '../domain/appData';
import { listAllItems, upsertItem } from '../domain/collections/monthlyLists';
import { openRepository } from './appDataRepository';
import { encodeValue } from './storedValue';

const JANUARY_RECORD = buildStudyRecord({ date: '2027-01-05' });
const CORRUPTED_TEXT = '{"schemaVersion":1,"data":[{"id":';

function createCorruptedStorage() {
  captureWarnings();
  return createFakeStorage({
    'records/2026-12': CORRUPTED_TEXT,
    'records/2027-01': encodeValue([JANUARY_RECORD]),
  });
}

function listQuarantinedTexts(storage) {
  return [...storage.values]
    .filter(([key]) => key.startsWith('quarantine/'))
    .map(([, text]) => text);
}

it('reloads 20,000 records from storage that rejects values over 2 MB', async () => {
  const storage = createFakeStorage();
  const data = generateDataSet('large', TODAY);
  await (await openRepository(storage)).saveData(data);

  const { initialData } = await openRepository(storage);

  expect(listAllItems(initialData.records)).toHaveLength(20_000);
  expect(initialData).toEqual(data);
});

it('writes only the month that changed', async () => {
  const storage = createFakeStorage({ 'records/2027-01': encodeValue([JANUARY_RECORD]) });
  const { initialData, saveData } = await openRepository(storage);

  await saveData({
    ...initialData,
    records: upsertItem(initialData.records, buildStudyRecord({ date: '2026-12-31' })),
  });

  expect(storage.writes.map(Object.keys)).toEqual([['records/2026-12']]);
});

it('moves a record between months in one transaction', async () => {
  const storage = createFakeStorage({ 'records/2027-01': encodeValue([JANUARY_RECORD]) });
  const { initialData, saveData } = await openRepository(storage);
  const movedRecord = { ...JANUARY_RECORD, date: '2026-12-31' };

  await saveData({ ...initialData, records: upsertItem(initialData.records, movedRecord) });

  expect(storage.writes).toEqual([
    { 'records/2027-01': encodeValue([]), 'records/2026-12': encodeValue([movedRecord]) },
  ]);
});

it('loads the other months when one month is corrupted', async () => {
  const { initialData } = await openRepository(createCorruptedStorage());

  expect(listAllItems(initialData.records)).toEqual([JANUARY_RECORD]);
});

it('keeps the valid items beside an invalid item', async () => {
  captureWarnings();
  const storage = createFakeStorage({
    'records/2027-01': encodeValue([{ minutes: -1 }, JANUARY_RECORD]),
  });

  const { initialData, corruptedKeys } = await openRepository(storage);

  expect(listAllItems(initialData.records)).toEqual([JANUARY_RECORD]);
  expect(corruptedKeys).toEqual(['records/2027-01']);
});

it('resets only the setting that is invalid', async () => {
  captureWarnings();
  const storage = createFakeStorage({
    settings: encodeValue({ entitlement: 'plusLifetime', pomoFocus: -5, pomoBreak: 10 }),
  });

  const { initialData } = await openRepository(storage);

  expect(initialData.settings).toMatchObject({
    entitlement: 'plusLifetime',
    pomoFocus: 25,
    pomoBreak: 10,
  });
});

it('quarantines corrupted text with the first write that succeeds', async () => {
  const storage = createCorruptedStorage();
  const { initialData, saveData } = await openRepository(storage);

  storage.shouldFailWrites = true;
  await expect(saveData(initialData)).rejects.toThrow();
  storage.shouldFailWrites = false;
  await saveData(initialData);

  expect(listQuarantinedTexts(storage)).toEqual([CORRUPTED_TEXT]);
});

describe('replaceData', () => {
  async function openWithQuarantinedText() {
    const storage = createCorruptedStorage();
    const repository = await openRepository(storage);
    await repository.saveData(repository.initialData);
    return { storage, ...repository };
  }

  it('removes the keys of obsolete months and of quarantined text', async () => {
    const { storage, replaceData } = await openWithQuarantinedText();

    await replaceData(EMPTY_APP_DATA);

    expect([...storage.values.keys()].filter(key => key.includes('/'))).toEqual([]);
  });

  it('leaves those keys empty if their removal fails', async () => {
    const { storage, replaceData } = await openWithQuarantinedText();
    storage.removeMany = () => Promise.reject(new Error('removeMany rejected'));

    await replaceData(EMPTY_APP_DATA);

    expect(storage.values.get('records/2027-01')).toBe(encodeValue([]));
    expect(listQuarantinedTexts(storage)).toEqual([encodeValue([])]);
  });

  it('discards corrupted text that is not quarantined yet', async () => {
    const storage = createCorruptedStorage();
    const { replaceData, saveData } = await openRepository(storage);

    await replaceData(EMPTY_APP_DATA);
    await saveData(EMPTY_APP_DATA);

    expect([...storage.values.values()]).not.toContain(CORRUPTED_TEXT);
  });
});
