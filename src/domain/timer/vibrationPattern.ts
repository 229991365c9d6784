import { z } from 'zod';

export const vibrationPatternSchema = z.enum(['long', 'double', 'pulse']);

export type VibrationPattern = z.infer<typeof vibrationPatternSchema>;

interface VibrationTiming {
  pulseCount: number;
  pulseMs: number;
  /** The pause before each pulse. Notifee rejects 0. */
  gapMs: number;
}

/** Each pattern vibrates for more than a second, so that it is noticed on a desk or in a pocket. */
export const VIBRATION_TIMINGS: Record<VibrationPattern, VibrationTiming> = {
  long: { pulseCount: 1, pulseMs: 1500, gapMs: 100 },
  double: { pulseCount: 2, pulseMs: 600, gapMs: 200 },
  pulse: { pulseCount: 6, pulseMs: 200, gapMs: 120 },
};
