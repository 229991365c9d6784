import { buildRecordLists, TODAY, YESTERDAY } from '../../../test/builders';
import { findOverlappingRecord } from './recordChecks';

const RECORDS = buildRecordLists([
  { id: 'night', date: YESTERDAY, startAt: `${YESTERDAY}T23:30`, minutes: 60 },
  { id: 'morning', startAt: `${TODAY}T09:00`, minutes: 60 },
  { id: 'untimed' },
]);

it.each([
  ['00:29', 'night'],
  ['00:30', undefined],
  ['08:30', undefined],
  ['08:31', 'morning'],
])('finds that 30 minutes from %s overlap the record %s', (time, expectedId) => {
  const record = { id: 'new', date: TODAY, startAt: `${TODAY}T${time}`, minutes: 30 };

  expect(findOverlappingRecord(RECORDS, record)?.id).toBe(expectedId);
});
