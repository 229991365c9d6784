import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { ScreenDataContext, useAppStore } from './StoreContext';

/**
 * Lets a screen follow the store only while it is focused, so that an action re-renders no hidden
 * screen. The screen catches up before it is painted again. `freezeOnBlur` would not cover the
 * screen directly under the top of the stack.
 */
export function ScreenDataProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const [screenData] = useState(() => createStore(store.getState));

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    const copyState = () => screenData.setState(store.getState(), true);
    copyState();
    return store.subscribe(copyState);
  }, [store, screenData, isFocused]);

  return <ScreenDataContext value={screenData}>{children}</ScreenDataContext>;
}
