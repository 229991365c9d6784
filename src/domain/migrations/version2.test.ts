import storageV1 from '../../../test/fixtures/storage-v1.json';
import { getPassOnDate } from '../books/book';
import { calculateBookProgress, getPassEndDate } from '../books/bookProgress';
import { groupByMonth } from '../collections/monthlyLists';
import { getTargetMinutes, isGoalActive } from '../goals/goal';
import { getRunningMs } from '../timer/timerSession';
import { MIGRATIONS, SCHEMA_VERSION, upgradeSnapshot } from './migrations';

const RECORDS_KEY = 'records/2027-01';

/** Migrates the fixture's first item of `key`, with `overrides` of its version 1 fields. */
function migrateItem(key, overrides) {
  return upgradeSnapshot({ [key]: [{ ...storageV1[key].data[0], ...overrides }] }, 1).snapshot[
    key
  ][0];
}

it('has one step for each version after the first', () => {
  const expectedVersions = Array.from({ length: SCHEMA_VERSION - 1 }, (_, index) => index + 2);

  expect(MIGRATIONS.map(step => step.toVersion)).toEqual(expectedVersions);
});

it.each([
  [12, [{ kind: 'amount', unitCount: 12 }]],
  [150_000, [{ kind: 'amount', unitCount: 150_000 }]],
  [0, []],
  [null, []],
])('converts unitsDone %s to the entries %j', (unitsDone, expectedEntries) => {
  expect(migrateItem(RECORDS_KEY, { unitsDone }).progressEntries).toEqual(expectedEntries);
});

it('starts a first pass at unit 1 on its quotaStart', () => {
  const [pass] = migrateItem('books').passes;

  expect(pass).toMatchObject({
    firstUnit: 1,
    startDate: storageV1.books.data[0].passes[0].quotaStart,
  });
});

describe('a second pass whose quota starts on January 18', () => {
  /** The first pass has 100 units, and one record of `unitsDone` on January 5. */
  function migrateBook(unitsDone) {
    const [book] = storageV1.books.data;
    const pass = { ...book.passes[0], totalUnits: 100, initialUnits: 0, quotaRules: [] };
    const passes = [
      { ...pass, id: 'first', quotaStart: '2026-12-01' },
      { ...pass, id: 'second', quotaStart: '2027-01-18' },
    ];
    const record = {
      ...storageV1[RECORDS_KEY].data[0],
      date: '2027-01-05',
      bookId: book.id,
      bookPassId: 'first',
      unitsDone,
    };
    const { snapshot } = upgradeSnapshot(
      { books: [{ ...book, passes }], [RECORDS_KEY]: [record] },
      1,
    );
    return { book: snapshot.books[0], records: groupByMonth(snapshot[RECORDS_KEY]) };
  }

  it.each([
    ['2027-01-04', 'first'],
    ['2027-01-05', 'second'],
    ['2027-01-08', 'second'],
  ])('after a finished pass, gives a record of %s to the %s pass', (date, expectedPassId) => {
    expect(getPassOnDate(migrateBook(100).book, date).id).toBe(expectedPassId);
  });

  it('keeps the end date of an unfinished first pass', () => {
    const { book, records } = migrateBook(99);

    expect(getPassEndDate(calculateBookProgress(book, records, book.passes[0]))).toBe('2027-01-17');
  });
});

it('applies a goal to all of its past', () => {
  expect(getTargetMinutes(migrateItem('goals', { targetMinutes: 120 }), '1999-01-01')).toBe(120);
});

it('keeps a paused goal paused', () => {
  expect(isGoalActive(migrateItem('goals', { active: false }))).toBe(false);
});

it('keeps the time of a running timer', () => {
  const timerSession = {
    ...storageV1.timerSession.data,
    status: 'running',
    statusChangedAtMs: 1_000_000,
    accumulatedMs: 480_000,
  };

  const { snapshot } = upgradeSnapshot({ timerSession }, 1);

  expect(getRunningMs(snapshot.timerSession, 1_120_000)).toBe(600_000);
});

it('treats a timer whose start is outside the range of Date as corrupted', () => {
  const timerSession = { ...storageV1.timerSession.data, startedAtMs: 8.7e15 };

  expect(upgradeSnapshot({ timerSession }, 1)).toMatchObject({
    snapshot: { timerSession: null },
    issues: [{ key: 'timerSession', path: ['startedAtMs'] }],
  });
});
