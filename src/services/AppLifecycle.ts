export type Unsubscribe = () => void;

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` each time the app becomes active again. */
  subscribeToResume(listener: () => void): Unsubscribe;
  /** Calls `listener` each time the app leaves the foreground. */
  subscribeToBackground(listener: () => void): Unsubscribe;
}
