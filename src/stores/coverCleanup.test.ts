import { buildBook } from '../../test/builders/books';
import { captureWarnings } from '../../test/captureWarnings';
import { createFakeCoverStorage } from '../../test/fakes/fakeCoverStorage';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { openAppStore } from './appStore';
import { deleteBook, saveBook } from './bookActions';
import { startCoverCleanup } from './coverCleanup';

const BOOK = buildBook({ coverFileName: 'used.jpg' });

/** Starts the cleanup with the files `used.jpg`, which BOOK references, and `orphan.jpg`. */
async function launchCleanup(storage = createFakeStorage()) {
  jest.useFakeTimers();
  const coverStorage = createFakeCoverStorage({ 'used.jpg': 'AA==', 'orphan.jpg': 'AA==' });
  const store = await openAppStore(storage);
  saveBook(store, BOOK);
  startCoverCleanup(store, { coverStorage });

  async function listFiles() {
    await jest.advanceTimersByTimeAsync(0);
    return coverStorage.listCoverFileNames();
  }
  await listFiles();
  return { store, storage, coverStorage, listFiles };
}

it('deletes an unreferenced file at launch', async () => {
  const { listFiles } = await launchCleanup();

  expect(await listFiles()).toEqual(['used.jpg']);
});

it('deletes nothing at launch if the books key was corrupted', async () => {
  captureWarnings();
  const { listFiles } = await launchCleanup(createFakeStorage({ books: '{' }));

  expect(await listFiles()).toEqual(['used.jpg', 'orphan.jpg']);
});

it('deletes nothing at the launch after the books key was quarantined', async () => {
  captureWarnings();
  const { storage } = await launchCleanup(createFakeStorage({ books: '{' }));

  const { listFiles } = await launchCleanup(storage);

  expect(await listFiles()).toEqual(['used.jpg', 'orphan.jpg']);
});

it('keeps a file that was written after launch and is not yet referenced', async () => {
  const { store, coverStorage, listFiles } = await launchCleanup();

  await coverStorage.writeCover('restored.jpg', 'AA==');
  deleteBook(store, BOOK.id);

  expect(await listFiles()).toEqual(['restored.jpg']);
});

it('keeps the cover of a book whose deletion could not be saved', async () => {
  captureWarnings();
  const { store, storage, listFiles } = await launchCleanup();

  storage.shouldFailWrites = true;
  deleteBook(store, BOOK.id);

  expect(await listFiles()).toEqual(['used.jpg']);
});
