import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppData } from '../domain/appData';
import type { AppDataRepository } from '../repositories/appDataRepository';
import { createSerialQueue } from './serialQueue';

export interface Persistence {
  status: StoreApi<{ hasSaveFailed: boolean }>;
  /** Keys whose stored text was invalid at launch. */
  corruptedKeys: readonly string[];
  /** Writes all unsaved changes. Never rejects: a failure sets `hasSaveFailed`. */
  saveChanges(): Promise<void>;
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
      console.warn('saveData failed', error);
      status.setState({ hasSaveFailed: true });
    }
  }

  store.subscribe(saveChanges);
  // Quarantines corrupted values now, so that the next launch does not report them again.
  saveChanges();

  return { status, corruptedKeys: repository.corruptedKeys, saveChanges };
}
