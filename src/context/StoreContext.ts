import { createContext } from 'react';
import { useStore } from 'zustand';
import type { AppData } from '../domain/appData';
import type { AppStore } from '../stores/appStore';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store to pass to actions. It does not subscribe the component. */
export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreProvider');
}

/** Subscribes to `selector`, which must return a stored reference or a primitive. */
export function useAppData<T>(selector: (data: AppData) => T): T {
  return useStore(useAppStore(), selector);
}
