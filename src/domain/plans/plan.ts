import { z } from 'zod';
import type { Book } from '../books/book';
import { createId, findById, idSchema } from '../collections/entity';
import { localDateSchema, weekdaySchema, type LocalDate } from '../dates/localDate';
import { durationMinutesSchema, localTimeSchema } from '../dates/localTime';
import { MINUTES_PER_DAY } from '../dates/timeUnits';

export const MAX_PLAN_TITLE_LENGTH = 60;
export const DEFAULT_PLANNED_MINUTES = 60;

const planTemplateSchema = z.object({
  /** May be empty; see `getPlanTitle`. */
  title: z.string().max(MAX_PLAN_TITLE_LENGTH),
  subjectId: idSchema,
  bookId: idSchema.nullable(),
  startTime: localTimeSchema.nullable(),
  plannedMinutes: durationMinutesSchema,
  reminderOffsetMin: z.int().min(0).max(MINUTES_PER_DAY).nullable(),
});

export const planSchema = planTemplateSchema.extend({
  id: idSchema,
  date: localDateSchema,
  seriesId: idSchema.nullable(),
  /** True if the student marked it done. Completion through linked records is derived. */
  done: z.boolean(),
  /** The plan that took over the minutes left of this one. It may have been deleted since. */
  remainderPlanId: idSchema.nullable(),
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
  const { title, subjectId, bookId, startTime, plannedMinutes, reminderOffsetMin } = source;
  return { title, subjectId, bookId, startTime, plannedMinutes, reminderOffsetMin };
}

export function createDefaultTemplate(subjectId: string): PlanTemplate {
  return {
    title: '',
    subjectId,
    bookId: null,
    startTime: null,
    plannedMinutes: DEFAULT_PLANNED_MINUTES,
    reminderOffsetMin: null,
  };
}

export function createPlan(template: PlanTemplate, date: LocalDate): Plan {
  return {
    ...getPlanTemplate(template),
    id: createId(),
    date,
    seriesId: null,
    done: false,
    remainderPlanId: null,
  };
}

/** Returns the plan's own title, or else the title of its book, or else `subjectName`. */
export function getPlanTitle(
  plan: PlanTemplate,
  books: readonly Book[],
  subjectName: string,
): string {
  return plan.title || (findById(books, plan.bookId)?.title ?? subjectName);
}
