import { z } from 'zod';
import { idSchema } from '../collections/entity';
import { localDateSchema, weekdaySchema } from '../dates/localDate';
import { durationMinutesSchema, localTimeSchema } from '../dates/localTime';
import { MINUTES_PER_DAY } from '../dates/timeUnits';

export const MAX_PLAN_TITLE_LENGTH = 60;

const planTemplateSchema = z.object({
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

export const recurrenceSchema = z.object({
  rule: z.enum(['daily', 'weekly']),
  /** Applies only to the weekly rule. */
  weekdays: z.array(weekdaySchema),
  /** Inclusive; null for an endless series. */
  untilDate: localDateSchema.nullable(),
});

const seriesVersionSchema = planTemplateSchema.extend({
  ...recurrenceSchema.shape,
  startDate: localDateSchema,
});

export const planSeriesSchema = seriesVersionSchema.extend({
  id: idSchema,
  /** Dates on which no version generates an occurrence: it was deleted, or is stored as a `Plan`. */
  exceptions: z.array(localDateSchema),
  /**
   * The versions that "all future" edits ended, oldest first and without overlap. They stay in the
   * series so that an edit changes no occurrence id, which a running timer may hold.
   */
  earlierVersions: z.array(seriesVersionSchema),
});

export type Plan = z.infer<typeof planSchema>;
export type PlanTemplate = z.infer<typeof planTemplateSchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type SeriesVersion = z.infer<typeof seriesVersionSchema>;
export type PlanSeries = z.infer<typeof planSeriesSchema>;

export function getPlanTemplate(source: PlanTemplate): PlanTemplate {
  const { title, subjectId, startTime, plannedMinutes, reminderOffsetMin } = source;
  return { title, subjectId, startTime, plannedMinutes, reminderOffsetMin };
}
