import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppData } from '../domain/appData';
import type { AppDataRepository } from '../repositories/appDataRepository';
import { logWarning } from '../services/logger';
import { createSerialQueue } from './serialQueue';

export interface Persistence extends Pick<
  AppDataRepository,
  'corruptedKeys' | 'hasQuarantinedText'
> {
  status: StoreApi<{ hasSaveFailed: boolean }>;
  /** Writes all unsaved changes. Never rejects: a failure sets `hasSaveFailed`. */
  saveChanges(): Promise<void>;
  /**
   * Writes the result of `getReplacement` over all stored data, and only then sets the state. If it
   * rejects, storage and the state are unchanged.
   */
  replaceData(getReplacement: (current: AppData) => AppData): Promise<void>;
}

/**
 * Saves `store` after each change. A write reads the state when it starts, in a later microtask,
 * so consecutive synchronous actions share one transaction.
 */
export function startPersistence(
  store: StoreApi<AppData>,
  repository: AppDataRepository,
): Persistence {
  const status = createStore(() => ({ hasSaveFailed: false }));
  const enqueueWrite = createSerialQueue();

  async function saveChanges(): Promise<void> {
    try {
      await enqueueWrite(() => repository.saveData(store.getState()));
      status.setState({ hasSaveFailed: false });
    } catch (error) {
      logWarning('saveData failed', error);
      status.setState({ hasSaveFailed: true });
    }
  }

  function replaceData(getReplacement: (current: AppData) => AppData): Promise<void> {
    return enqueueWrite(async () => {
      const stateBeforeWrite = store.getState();
      const replacement = getReplacement(stateBeforeWrite);
      await repository.replaceData(replacement);
      // A value that `getReplacement` keeps, such as the entitlement, can change during the write.
      store.setState(state => (state === stateBeforeWrite ? replacement : getReplacement(state)));
    });
  }

  store.subscribe(saveChanges);
  // Quarantines corrupted values now, so that the next launch does not report them again.
  saveChanges();

  const { corruptedKeys, hasQuarantinedText } = repository;
  return { status, corruptedKeys, hasQuarantinedText, saveChanges, replaceData };
}
