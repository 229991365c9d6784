import { buildStudyRecord, MATH } from '../../test/builders';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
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
