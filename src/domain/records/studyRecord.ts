import { z } from 'zod';
import { progressEntrySchema } from '../books/progressEntry';
import { sumBy } from '../collections/aggregate';
import { compareStrings } from '../collections/compare';
import { idSchema } from '../collections/entity';
import { localDateSchema } from '../dates/localDate';
import { durationMinutesSchema, localDateTimeSchema } from '../dates/localTime';

export const MAX_NOTE_LENGTH = 500;
const UNTIMED_SORT_KEY = '9999-12-31T23:59';

export const studyRecordSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  /** The study date on which all of `minutes` counts, even if the session crosses midnight. */
  date: localDateSchema,
  startAt: localDateTimeSchema.nullable(),
  minutes: durationMinutesSchema,
  bookId: idSchema.nullable(),
  bookPassId: idSchema.nullable(),
  progressEntries: z.array(progressEntrySchema),
  note: z.string().max(MAX_NOTE_LENGTH),
  planId: idSchema.nullable(),
  source: z.enum(['manual', 'timer', 'import']),
});

export type StudyRecord = z.infer<typeof studyRecordSchema>;

export function sumRecordMinutes(records: readonly StudyRecord[]): number {
  return sumBy(records, record => record.minutes);
}

/** Sorts one day's `records` by `startAt`; those without one follow in insertion order. */
export function sortRecordsByStart(records: readonly StudyRecord[]): StudyRecord[] {
  return [...records].sort((first, second) =>
    compareStrings(first.startAt ?? UNTIMED_SORT_KEY, second.startAt ?? UNTIMED_SORT_KEY),
  );
}
