export function createFakeLifecycle() {
  const listeners = new Set<() => void>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    subscribeToResume(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterBackground() {
      isInForeground = false;
    },
    enterForeground() {
      isInForeground = true;
      [...listeners].forEach(listener => listener());
    },
  };
}
