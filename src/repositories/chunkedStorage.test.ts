import { buildAppData } from '../../test/builders';
import { buildTestResult } from '../../test/builders/scores';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { openRepository, overwriteStorage } from './appDataRepository';
import { createChunkedStorage } from './chunkedStorage';

const LONG_TEXT = '語'.repeat(1_200_000);

async function writeText(text) {
  const storage = createFakeStorage();
  const chunkedStorage = createChunkedStorage(storage);
  await chunkedStorage.writeTexts({ notes: text });
  const readText = async () => (await chunkedStorage.readTexts(['notes'])).get('notes');
  return { storage, chunkedStorage, readText };
}

it('reopens 14,000 test results', async () => {
  const storage = createFakeStorage();
  const testResults = Array.from({ length: 14_000 }, () => buildTestResult());
  await overwriteStorage(storage, buildAppData({ testResults }));

  expect((await openRepository(storage)).initialData.testResults).toHaveLength(14_000);
});

it('reads back a text of 3.6 MB', async () => {
  const { readText } = await writeText(LONG_TEXT);

  expect(await readText()).toBe(LONG_TEXT);
});

it('writes all chunks in one transaction', async () => {
  const { storage } = await writeText(LONG_TEXT);

  expect(storage.writes.map(Object.keys)).toEqual([['notes', 'notes#1', 'notes#2']]);
});

it('splits no surrogate pair', async () => {
  const { storage } = await writeText(`a${'📚'.repeat(300_000)}`);

  expect([...storage.values.values()].map(chunk => chunk.isWellFormed())).toEqual([true, true]);
});

it('empties the chunks of a text that became shorter', async () => {
  const { storage, chunkedStorage } = await writeText(LONG_TEXT);

  await chunkedStorage.writeTexts({ notes: 'short' });

  expect([...storage.values.values()]).toEqual(['short', '', '']);
});

it('removes every chunk of a key', async () => {
  const { storage, chunkedStorage } = await writeText(LONG_TEXT);

  await chunkedStorage.removeKeys(['notes']);

  expect(storage.values.size).toBe(0);
});
