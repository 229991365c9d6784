import type { Unsubscribe } from './AppLifecycle';

/** The listeners of one service event. */
export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();

  return {
    hasListeners: () => listeners.size > 0,
    emitEvent: (event: Event) => [...listeners].forEach(listener => listener(event)),
    addListener(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
