import type { AppLifecycle } from '../../src/services/AppLifecycle';

/** A hidden browser tab stands in for the background state. */
export function createPreviewLifecycle(): AppLifecycle {
  return {
    isInForeground: () => !document.hidden,
    subscribeToResume(listener) {
      function handleVisibilityChange() {
        if (!document.hidden) {
          listener();
        }
      }
      document.addEventListener('visibilitychange', handleVisibilityChange);
      return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
    },
  };
}
