import { z } from 'zod';
import type { AppData } from '../appData';
import { bookSchema, coverFileNameSchema } from '../books/book';
import { listAllItems } from '../collections/monthlyLists';
import { localDateSchema } from '../dates/localDate';
import { goalSchema } from '../goals/goal';
import { planSchema, planSeriesSchema } from '../plans/plan';
import { studyRecordSchema } from '../records/studyRecord';
import { testResultSchema, testSchema } from '../scores/score';
import { settingsSchema } from '../settings/settings';
import { subjectSchema } from '../subjects/subject';

export const BACKUP_FORMAT = 'kotsulog-backup';
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const entityListsSchema = z.object({
  subjects: z.array(subjectSchema).readonly(),
  records: z.array(studyRecordSchema).readonly(),
  plans: z.array(planSchema).readonly(),
  planSeries: z.array(planSeriesSchema).readonly(),
  books: z.array(bookSchema).readonly(),
  goals: z.array(goalSchema).readonly(),
  tests: z.array(testSchema).readonly(),
  testResults: z.array(testResultSchema).readonly(),
});

/** Parsing removes the omitted keys, so the entitlement is neither written nor read. */
const backupSettingsSchema = settingsSchema.omit({
  entitlement: true,
  lastEntitlementCheck: true,
  pendingPurchase: true,
  lastBackupDate: true,
});

/** The content of a backup file, apart from its `format` and `schemaVersion`. */
export const backupSchema = z.object({
  date: localDateSchema,
  settings: backupSettingsSchema,
  lists: entityListsSchema,
  /** Base64 contents by file name. */
  covers: z.record(coverFileNameSchema, z.base64()),
});

export type EntityLists = z.infer<typeof entityListsSchema>;
export type Backup = z.infer<typeof backupSchema>;

export const ENTITY_LIST_NAMES = entityListsSchema.keyof().options;

export function toEntityLists(data: AppData): EntityLists {
  return {
    subjects: data.subjects,
    records: listAllItems(data.records),
    plans: listAllItems(data.plans),
    planSeries: data.planSeries,
    books: data.books,
    goals: data.goals,
    tests: data.tests,
    testResults: data.testResults,
  };
}
