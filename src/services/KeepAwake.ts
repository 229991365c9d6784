export interface KeepAwake {
  /** There is no reference count: the last call wins, so `startTimerSync` is the only caller. */
  setKeepAwake(isEnabled: boolean): void;
}
