import type { VibrationPattern } from '../domain/timer/vibrationPattern';

export interface Haptics {
  /** Works only while the app is in the foreground. */
  playPattern(pattern: VibrationPattern): void;
}
