// The fixtures are data that a release has written. Never edit one: see docs/data-formats.md.
import { toEntityLists } from '../src/domain/backup/backup';
import { parseBackupFile } from '../src/domain/backup/backupFile';
import { openRepository } from '../src/repositories/appDataRepository';
import backupV1 from './fixtures/backup-v1.json';
import { createFixtureStorage } from './fixtures/createFixtureStorage';
import storageV1 from './fixtures/storage-v1.json';

const openStorageFixture = fixture => openRepository(createFixtureStorage(fixture));

describe('version 1 storage', () => {
  it('has no corrupted key', async () => {
    expect((await openStorageFixture(storageV1)).corruptedKeys).toEqual([]);
  });

  it('loads the same entities as the version 1 backup holds', async () => {
    const { initialData } = await openStorageFixture(storageV1);

    expect(toEntityLists(initialData)).toMatchObject(backupV1.lists);
  });

  it.each(['settings', 'timerSession'])('loads %s', async key => {
    const { initialData } = await openStorageFixture(storageV1);

    expect(initialData[key]).toMatchObject(storageV1[key].data);
  });
});

it('reads every entity, setting and cover of a version 1 backup', () => {
  const { date, settings, lists, covers } = backupV1;

  expect(parseBackupFile(JSON.stringify(backupV1)).backup).toMatchObject({
    date,
    settings,
    lists,
    covers,
  });
});
