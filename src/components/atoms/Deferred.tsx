import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in a background render, after the rest of the screen is drawn. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
