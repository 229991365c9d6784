import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppData } from '../domain/appData';
import { openRepository } from '../repositories/appDataRepository';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { startPersistence, type Persistence } from './persistence';

/** Actions are functions that take the store as their first parameter, in one file per topic. */
export interface AppStore extends StoreApi<AppData> {
  persistence: Persistence;
}

/** Loads `storage` into a store that writes every later change back to it. */
export async function openAppStore(storage: KeyValueStorage): Promise<AppStore> {
  const repository = await openRepository(storage);
  const store = createStore<AppData>(() => repository.initialData);
  return { ...store, persistence: startPersistence(store, repository) };
}
