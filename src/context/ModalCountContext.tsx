import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

const createModalCount = () => createStore(() => 0);

/** The default value serves a sheet or a dialog outside the provider. */
const ModalCountContext = createContext<StoreApi<number>>(createModalCount());

/** Counts the open editors, sheets and dialogs. */
export function ModalCountProvider({ children }: { children: ReactNode }) {
  const [modalCount] = useState(createModalCount);
  return <ModalCountContext value={modalCount}>{children}</ModalCountContext>;
}

/** Counts the caller while it is mounted and `isOpen`, so that nothing opens over it by itself. */
export function useModalRegistration(isOpen = true): void {
  const modalCount = useContext(ModalCountContext);
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    modalCount.setState(count => count + 1);
    return () => modalCount.setState(count => count - 1);
  }, [modalCount, isOpen]);
}

export function useHasOpenModal(): boolean {
  return useStore(useContext(ModalCountContext), count => count > 0);
}
