import { z } from 'zod';
import { sumBy } from '../collections/aggregate';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';
import { durationMinutesSchema, localDateTimeSchema } from '../dates/localTime';

export const MAX_NOTE_LENGTH = 500;

export const studyRecordSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  /** The study date on which all of `minutes` counts, even if the session crosses midnight. */
  date: localDateSchema,
  startAt: localDateTimeSchema.nullable(),
  minutes: durationMinutesSchema,
  bookId: idSchema.nullable(),
  bookPassId: idSchema.nullable(),
  unitsDone: z.int().min(0).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  planId: idSchema.nullable(),
  source: z.enum(['manual', 'timer']),
});

export type StudyRecord = z.infer<typeof studyRecordSchema>;

export function sumRecordMinutes(records: readonly StudyRecord[]): number {
  return sumBy(records, record => record.minutes);
}

/** Sorts one day's `records` by `startAt`; those without one follow in insertion order. */
export function sortRecordsByStart(records: readonly StudyRecord[]): StudyRecord[] {
  const getSortKey = ({ startAt }: StudyRecord) =>
    startAt ? Date.parse(startAt) : Number.MAX_SAFE_INTEGER;
  return [...records].sort((first, second) => getSortKey(first) - getSortKey(second));
}
