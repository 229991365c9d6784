import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../AppLifecycle';

function subscribeToState(targetState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === targetState) {
      listener();
    }
  });
  return () => subscription.remove();
}

export function createDeviceLifecycle(): AppLifecycle {
  return {
    // iOS reports `inactive` under a system overlay, where the app is still in the foreground.
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToResume: listener => subscribeToState('active', listener),
    subscribeToBackground: listener => subscribeToState('background', listener),
  };
}
