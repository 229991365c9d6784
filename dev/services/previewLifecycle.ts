import type { AppLifecycle, Unsubscribe } from '../../src/services/AppLifecycle';

function subscribeToVisibility(state: DocumentVisibilityState, listener: () => void): Unsubscribe {
  function handleVisibilityChange() {
    if (document.visibilityState === state) {
      listener();
    }
  }
  document.addEventListener('visibilitychange', handleVisibilityChange);
  return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
}

/** A hidden browser tab stands in for the background state. */
export function createPreviewLifecycle(): AppLifecycle {
  return {
    isInForeground: () => !document.hidden,
    subscribeToResume: listener => subscribeToVisibility('visible', listener),
    subscribeToBackground: listener => subscribeToVisibility('hidden', listener),
  };
}
