// The fixtures are data that a release has written. Never edit one: see docs/data-formats.md.
import { toEntityLists } from '../src/domain/backup/backup';
import { parseBackupFile } from '../src/domain/backup/backupFile';
import { openRepository } from '../src/repositories/appDataRepository';
import { toValuesByKey } from '../src/repositories/storageLayout';
import backupV1 from './fixtures/backup-v1.json';
import backupV2 from './fixtures/backup-v2.json';
import { createFixtureStorage } from './fixtures/createFixtureStorage';
import storageV1 from './fixtures/storage-v1.json';
import storageV2 from './fixtures/storage-v2.json';

const openStorageFixture = fixture => openRepository(createFixtureStorage(fixture));

describe('version 1 storage', () => {
  it('has no corrupted key', async () => {
    expect((await openStorageFixture(storageV1)).corruptedKeys).toEqual([]);
  });

  it('loads the same entities as the version 1 backup holds', async () => {
    const { initialData } = await openStorageFixture(storageV1);

    expect(toEntityLists(initialData)).toEqual(
      parseBackupFile(JSON.stringify(backupV1)).backup.lists,
    );
  });

  it('loads the settings', async () => {
    const { initialData } = await openStorageFixture(storageV1);

    expect(initialData.settings).toMatchObject(storageV1.settings.data);
  });

  it('loads the timer', async () => {
    const { statusChangedAtMs, ...session } = storageV1.timerSession.data;

    const { initialData } = await openStorageFixture(storageV1);

    expect(initialData.timerSession).toMatchObject({
      ...session,
      checkpointAtMs: statusChangedAtMs,
    });
  });
});

it('reads every entity, setting and cover of a version 1 backup', () => {
  const { date, settings, covers } = backupV1;
  const lists = {
    ...backupV1.lists,
    records: backupV1.lists.records.map(({ unitsDone, ...record }) => ({
      ...record,
      progressEntries: unitsDone ? [{ unitCount: unitsDone }] : [],
    })),
    goals: backupV1.lists.goals.map(({ targetMinutes, label, targetDate, active, ...goal }) =>
      goal.kind === 'dated'
        ? { ...goal, label, targetDate, active }
        : { ...goal, rules: [{ targetMinutes, paused: !active }] },
    ),
  };

  expect(parseBackupFile(JSON.stringify(backupV1)).backup).toMatchObject({
    date,
    settings,
    lists,
    covers,
  });
});

it.each(Object.keys(storageV2))('loads the key %s of version 2 storage', async key => {
  const { initialData } = await openStorageFixture(storageV2);

  expect(toValuesByKey(initialData).get(key)).toMatchObject(storageV2[key].data);
});

it('reads every entity, setting and cover of a version 2 backup', () => {
  const { date, settings, lists, covers } = backupV2;

  expect(parseBackupFile(JSON.stringify(backupV2)).backup).toMatchObject({
    date,
    settings,
    lists,
    covers,
  });
});
