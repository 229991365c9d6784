import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema, weekdaySchema } from '../dates/localDate';
import { durationMinutesSchema, localTimeSchema, MINUTES_PER_DAY } from '../dates/localTime';

export const MAX_PLAN_TITLE_LENGTH = 60;

export const planTemplateSchema = z.object({
  title: z.string().min(1).max(MAX_PLAN_TITLE_LENGTH),
  subjectId: idSchema,
  startTime: localTimeSchema.nullable(),
  plannedMinutes: durationMinutesSchema,
  reminderOffsetMin: z.int().min(0).max(MINUTES_PER_DAY).nullable(),
});

export const planSchema = planTemplateSchema.extend({
  id: idSchema,
  date: localDateSchema,
  seriesId: idSchema.nullable(),
  /** The manual tick. Completion through linked records is derived. */
  done: z.boolean(),
});

export const planSeriesSchema = planTemplateSchema.extend({
  id: idSchema,
  rule: z.enum(['daily', 'weekly']),
  weekdays: z.array(weekdaySchema),
  startDate: localDateSchema,
  untilDate: localDateSchema.nullable(),
  /** Dates on which the series generates no occurrence. */
  exceptions: z.array(localDateSchema),
});

export type Plan = z.infer<typeof planSchema>;
export type PlanSeries = z.infer<typeof planSeriesSchema>;
