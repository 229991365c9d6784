import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { ScreenDataContext, useAppStore } from './StoreContext';

/** Returns a copy of the store that is updated only while `isSubscribed`. */
function useStoreCopy(isSubscribed: boolean) {
  const store = useAppStore();
  const [storeCopy] = useState(() => createStore(store.getState));

  useLayoutEffect(() => {
    if (!isSubscribed) {
      return;
    }
    const copyState = () => storeCopy.setState(store.getState(), true);
    copyState();
    return store.subscribe(copyState);
  }, [store, storeCopy, isSubscribed]);

  return storeCopy;
}

/**
 * Lets a screen follow the store only while it is focused, so that an action re-renders no hidden
 * screen. The screen catches up before it is painted again. `freezeOnBlur` would not cover the
 * screen directly under the top of the stack.
 */
export function ScreenDataProvider({ children }: { children: ReactNode }) {
  return <ScreenDataContext value={useStoreCopy(useIsFocused())}>{children}</ScreenDataContext>;
}

/** For a part below the fold, which catches up after the rest of a refocused screen is drawn. */
export function DeferredDataProvider({ children }: { children: ReactNode }) {
  const storeCopy = useStoreCopy(useDeferredValue(useIsFocused()));
  return <ScreenDataContext value={storeCopy}>{children}</ScreenDataContext>;
}
