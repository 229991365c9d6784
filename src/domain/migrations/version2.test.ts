import storageV1 from '../../../test/fixtures/storage-v1.json';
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

it('starts each pass at unit 1 on its quotaStart', () => {
  const [pass] = migrateItem('books').passes;

  expect(pass).toMatchObject({
    firstUnit: 1,
    startDate: storageV1.books.data[0].passes[0].quotaStart,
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
