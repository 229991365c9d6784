import type { VibrationPattern } from '../domain/timer/vibrationPattern';

export interface Haptics {
  /** Works only while the app is in the foreground. */
  playPattern(pattern: VibrationPattern): void;
  /** The light feedback of Start, Stop, Save and marking a plan done. It follows the system settings. */
  playImpact(): void;
  /** True if Android's ringer is muted, so that no notification vibrates. Always false on iOS. */
  isRingerMuted(): Promise<boolean>;
}
