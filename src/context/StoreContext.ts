import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AppData } from '../domain/appData';
import type { AppStore } from '../stores/appStore';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

/** The copy of the state that one screen renders; see `ScreenDataProvider`. */
export const ScreenDataContext = createContext<StoreApi<AppData> | null>(null);

/** Returns the store to pass to actions. It does not subscribe the component. */
export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreProvider');
}

/** Subscribes to `selector`, which must return a stored reference or a primitive. */
export function useAppData<T>(selector: (data: AppData) => T): T {
  const store = useAppStore();
  return useStore(useContext(ScreenDataContext) ?? store, selector);
}
