import { listCoverFileNames } from '../domain/books/book';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { CoverStorage } from '../services/CoverStorage';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';

export async function deleteCovers(
  coverStorage: CoverStorage,
  fileNames: readonly string[],
): Promise<void> {
  await Promise.all(fileNames.map(fileName => coverStorage.deleteCover(fileName)));
}

/**
 * Deletes each cover file that a state change stops referencing. Other unreferenced files are
 * deleted only at launch, because a restore writes its covers before the books that name them.
 */
export function startCoverCleanup(store: AppStore, { coverStorage }: Services): Unsubscribe {
  const { persistence } = store;

  async function deleteUnreferencedCovers(fileNames: readonly string[]) {
    const referencedNames = new Set(listCoverFileNames(store.getState().books));
    const unreferencedNames = fileNames.filter(fileName => !referencedNames.has(fileName));
    await deleteCovers(coverStorage, unreferencedNames);
  }

  /** After a failed save, the stored books still reference `fileNames`. */
  async function deleteCoversAfterSave(fileNames: readonly string[]) {
    await persistence.saveChanges();
    if (!persistence.status.getState().hasSaveFailed) {
      await deleteUnreferencedCovers(fileNames);
    }
  }

  const logFailure = (error: unknown) => logWarning('Cover cleanup failed', error);

  // A quarantined book may reference any of the files.
  if (!persistence.hasQuarantinedText('books')) {
    coverStorage.listCoverFileNames().then(deleteUnreferencedCovers).catch(logFailure);
  }
  return store.subscribe((state, previous) => {
    if (state.books !== previous.books) {
      deleteCoversAfterSave(listCoverFileNames(previous.books)).catch(logFailure);
    }
  });
}
