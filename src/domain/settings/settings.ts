import { z } from 'zod';
import { localDateSchema, weekdaySchema } from '../dates/localDate';
import { localTimeSchema } from '../dates/localTime';
import { MAX_DAY_START_HOUR } from '../dates/studyDate';
import { pomodoroConfigSchema, type PomodoroConfig } from '../timer/pomodoro';
import { vibrationPatternSchema } from '../timer/vibrationPattern';

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', 'en', 'ja']).default('system'),
  weekStartsOn: weekdaySchema.default(1),
  dayStartHour: z.int().min(0).max(MAX_DAY_START_HOUR).default(0),
  calendarView: z.enum(['month', 'week']).default('month'),
  reminderEnabled: z.boolean().default(false),
  reminderTime: localTimeSchema.default('19:00'),
  timerMode: z.enum(['stopwatch', 'pomodoro']).default('stopwatch'),
  silentMode: z.boolean().default(false),
  pomoFocus: pomodoroConfigSchema.shape.focusMinutes.default(25),
  pomoBreak: pomodoroConfigSchema.shape.breakMinutes.default(5),
  pomoCycles: pomodoroConfigSchema.shape.cycleCount.default(4),
  vibrationPattern: vibrationPatternSchema.default('double'),
  entitlement: z.enum(['free', 'plusMonthly', 'plusLifetime']).default('free'),
  /** ISO instant of the last response from the store. */
  lastEntitlementCheck: z.iso.datetime().nullable().default(null),
  /** A purchase that awaits approval or payment. `requestedAt` is an ISO instant. */
  pendingPurchase: z
    .object({ productId: z.enum(['plusMonthly', 'plusLifetime']), requestedAt: z.iso.datetime() })
    .nullable()
    .default(null),
  lastBackupDate: localDateSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function getDefaultPomodoro({ pomoFocus, pomoBreak, pomoCycles }: Settings): PomodoroConfig {
  return { focusMinutes: pomoFocus, breakMinutes: pomoBreak, cycleCount: pomoCycles };
}

export function toPomodoroSettings({
  focusMinutes,
  breakMinutes,
  cycleCount,
}: PomodoroConfig): Partial<Settings> {
  return { pomoFocus: focusMinutes, pomoBreak: breakMinutes, pomoCycles: cycleCount };
}
