import { buildStudyRecord, MATH } from '../../test/builders';
import { captureWarnings } from '../../test/captureWarnings';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { EMPTY_APP_DATA } from '../domain/appData';
import { openAppStore } from './appStore';
import { saveRecord } from './recordActions';
import { saveSubject } from './subjectActions';

it('writes consecutive synchronous actions in one transaction', async () => {
  const storage = createFakeStorage();
  const store = await openAppStore(storage);

  saveSubject(store, MATH);
  saveRecord(store, buildStudyRecord());
  await store.persistence.saveChanges();

  expect(storage.writes.map(Object.keys)).toEqual([['subjects', 'records/2027-01']]);
});

it('starts no write while another is pending', async () => {
  jest.useFakeTimers();
  const storage = { ...createFakeStorage(), setMany: jest.fn(() => new Promise(() => {})) };
  const store = await openAppStore(storage);

  saveSubject(store, MATH);
  await jest.advanceTimersByTimeAsync(0);
  saveRecord(store, buildStudyRecord());
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.setMany).toHaveBeenCalledTimes(1);
});

describe('replaceData', () => {
  async function openStoreWithMath() {
    const storage = createFakeStorage();
    const store = await openAppStore(storage);
    saveSubject(store, MATH);
    await store.persistence.saveChanges();
    return { storage, store };
  }

  it('keeps the state until the write has finished', async () => {
    jest.useFakeTimers();
    const { storage, store } = await openStoreWithMath();
    storage.writeDelayMs = 1000;

    store.persistence.replaceData(() => EMPTY_APP_DATA);
    await jest.advanceTimersByTimeAsync(999);
    expect(store.getState().subjects).toEqual([MATH]);

    await jest.advanceTimersByTimeAsync(1);
    expect(store.getState().subjects).toEqual([]);
  });

  it('rejects and keeps the state if the write fails', async () => {
    const { storage, store } = await openStoreWithMath();
    storage.shouldFailWrites = true;

    await expect(store.persistence.replaceData(() => EMPTY_APP_DATA)).rejects.toThrow();

    expect(store.getState().subjects).toEqual([MATH]);
  });

  it('stores no change that was made to the old data during the write', async () => {
    jest.useFakeTimers();
    const { storage, store } = await openStoreWithMath();
    storage.writeDelayMs = 1000;

    store.persistence.replaceData(() => EMPTY_APP_DATA);
    await jest.advanceTimersByTimeAsync(500);
    saveRecord(store, buildStudyRecord());
    await jest.runAllTimersAsync();

    expect((await openAppStore(storage)).getState()).toEqual(EMPTY_APP_DATA);
  });

  it('clears an earlier save failure', async () => {
    jest.useFakeTimers();
    captureWarnings();
    const { storage, store } = await openStoreWithMath();
    storage.shouldFailWrites = true;
    saveRecord(store, buildStudyRecord());
    await store.persistence.saveChanges();
    storage.shouldFailWrites = false;

    store.persistence.replaceData(() => EMPTY_APP_DATA);
    await jest.runAllTimersAsync();

    expect(store.persistence.status.getState().hasSaveFailed).toBe(false);
  });
});
