// Maps AppData to storage keys: one key per field, and `<field>/<YYYY-MM>` for monthly lists.
import { z } from 'zod';
import { EMPTY_APP_DATA, type AppData } from '../domain/appData';
import { bookSchema } from '../domain/books/book';
import type { MonthlyLists } from '../domain/collections/monthlyLists';
import { goalSchema } from '../domain/goals/goal';
import { planSchema, planSeriesSchema } from '../domain/plans/plan';
import { studyRecordSchema } from '../domain/records/studyRecord';
import { testResultSchema, testSchema } from '../domain/scores/score';
import { settingsSchema } from '../domain/settings/settings';
import { subjectSchema } from '../domain/subjects/subject';
import { timerSessionSchema } from '../domain/timer/timerSession';
import { decodeList, decodeValue, type DecodeResult } from './storedValue';

const RECORDS_PREFIX = 'records/';
const PLANS_PREFIX = 'plans/';
export const QUARANTINE_PREFIX = 'quarantine/';

export function toValuesByKey({
  records,
  plans,
  ...singleKeyFields
}: AppData): Map<string, unknown> {
  return new Map<string, unknown>([
    ...Object.entries(singleKeyFields),
    ...Object.entries(records).map(([month, list]) => [RECORDS_PREFIX + month, list] as const),
    ...Object.entries(plans).map(([month, list]) => [PLANS_PREFIX + month, list] as const),
  ]);
}

export function decodeAppData(textByKey: Record<string, string | null>) {
  const corruptedTextByKey = new Map<string, string>();

  function readKey<T>(key: string, defaultValue: T, decode: (text: string) => DecodeResult<T>): T {
    const text = textByKey[key];
    if (typeof text !== 'string') {
      return defaultValue;
    }
    const { value, isCorrupted } = decode(text);
    if (isCorrupted) {
      corruptedTextByKey.set(key, text);
    }
    return value;
  }

  function readValue<T>(key: string, schema: z.ZodType<T>, defaultValue: T): T {
    return readKey(key, defaultValue, text => decodeValue(text, schema, defaultValue));
  }

  function readList<T>(key: string, itemSchema: z.ZodType<T>): readonly T[] {
    return readKey(key, [], text => decodeList(text, itemSchema));
  }

  function readMonthlyLists<T>(prefix: string, itemSchema: z.ZodType<T>): MonthlyLists<T> {
    const keys = Object.keys(textByKey).filter(key => key.startsWith(prefix));
    // Monthly lists hold most items, and a compiled schema validates them several times faster.
    const compiledSchema = z.compile(itemSchema);
    return Object.fromEntries(
      keys.map(key => [key.slice(prefix.length), readList(key, compiledSchema)]),
    );
  }

  const data: AppData = {
    subjects: readList('subjects', subjectSchema),
    records: readMonthlyLists(RECORDS_PREFIX, studyRecordSchema),
    plans: readMonthlyLists(PLANS_PREFIX, planSchema),
    planSeries: readList('planSeries', planSeriesSchema),
    books: readList('books', bookSchema),
    goals: readList('goals', goalSchema),
    tests: readList('tests', testSchema),
    testResults: readList('testResults', testResultSchema),
    settings: readValue('settings', settingsSchema, EMPTY_APP_DATA.settings),
    timerSession: readValue('timerSession', timerSessionSchema.nullable(), null),
  };
  return { data, corruptedTextByKey };
}
