import { AppState } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';

export function createDeviceLifecycle(): AppLifecycle {
  return {
    // iOS reports `inactive` under a system overlay, where the app is still in the foreground.
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToResume(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
