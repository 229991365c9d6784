import { z } from 'zod';
import { bookSchema } from '../books/book';
import { goalSchema } from '../goals/goal';
import { planSchema, planSeriesSchema } from '../plans/plan';
import { studyRecordSchema } from '../records/studyRecord';
import { testResultSchema, testSchema } from '../scores/score';
import { settingsSchema } from '../settings/settings';
import { subjectSchema } from '../subjects/subject';
import { timerSessionSchema } from '../timer/timerSession';
import { getFieldName, type FieldName, type Snapshot } from './snapshot';

/** The schema of each field of one version. A list has the schema of its items. */
export type FieldSchemas = Record<FieldName, z.ZodType>;

export const CURRENT_SCHEMAS: FieldSchemas = {
  subjects: subjectSchema,
  // The monthly lists hold most items, and a compiled schema validates them several times faster.
  records: z.compile(studyRecordSchema),
  plans: z.compile(planSchema),
  planSeries: planSeriesSchema,
  books: bookSchema,
  goals: goalSchema,
  tests: testSchema,
  testResults: testResultSchema,
  settings: settingsSchema,
  timerSession: timerSessionSchema.nullable(),
};

export interface ValidationIssue {
  key: string;
  /** The location within the value of `key`. */
  path: PropertyKey[];
  message: string;
}

type ReportError = (error: z.ZodError, ...pathPrefix: PropertyKey[]) => void;

const listSchema = z.array(z.unknown());
const objectSchema = z.record(z.string(), z.unknown());

function isFieldName(name: string): name is FieldName {
  return Object.keys(CURRENT_SCHEMAS).includes(name);
}

/** Formats each issue as a line such as `records/2027-01.3.minutes: Too small`. */
export function formatIssues(issues: readonly ValidationIssue[]): string {
  return issues
    .map(({ key, path, message }) => `${[key, ...path].join('.')}: ${message}`)
    .join('\n');
}

/** Returns undefined if `value` is invalid. */
function parseValue<T>(
  value: unknown,
  schema: z.ZodType<T>,
  reportError: ReportError,
  ...path: PropertyKey[]
) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    reportError(error, ...path);
  }
  return data;
}

/** Validates each item of a list and each setting separately, so that an invalid one affects no other. */
function parseField(name: FieldName, value: unknown, schema: z.ZodType, reportError: ReportError) {
  switch (name) {
    case 'timerSession':
      return parseValue(value, schema, reportError) ?? null;
    case 'settings': {
      const validEntries = Object.entries(
        parseValue(value, objectSchema, reportError) ?? {},
      ).filter(([setting, settingValue]) =>
        parseValue({ [setting]: settingValue }, schema, reportError),
      );
      return schema.parse(Object.fromEntries(validEntries));
    }
    default:
      return (parseValue(value, listSchema, reportError) ?? [])
        .map((item, index) => parseValue(item, schema, reportError, index))
        .filter(item => item !== undefined);
  }
}

/** Returns the valid part of `snapshot`, and the issues of the rest. Unknown keys are omitted. */
export function validateSnapshot(snapshot: Snapshot, schemas: FieldSchemas) {
  const validSnapshot: Record<string, unknown> = {};
  const issues: ValidationIssue[] = [];

  for (const [key, value] of Object.entries(snapshot)) {
    const name = getFieldName(key);
    const reportError: ReportError = (error, ...pathPrefix) =>
      error.issues.forEach(({ path, message }) =>
        issues.push({ key, path: [...pathPrefix, ...path], message }),
      );
    if (isFieldName(name)) {
      validSnapshot[key] = parseField(name, value, schemas[name], reportError);
    }
  }
  return { snapshot: validSnapshot, issues };
}
