import { getUtcOffsetMinutes } from '../dates/localTime';
import { getFieldName, type Snapshot } from './snapshot';
import type { Version1 } from './version1Schemas';

/** A version 1 goal applies to all of its past. */
const GOAL_EFFECTIVE_DATE = '0001-01-01';

function migrateGoal({
  id,
  kind,
  subjectId,
  label,
  targetDate,
  targetMinutes,
  active,
}: Version1<'goals'>) {
  if (kind === 'dated') {
    return { id, kind, subjectId, label, targetDate, active };
  }
  const rule = {
    effectiveDate: GOAL_EFFECTIVE_DATE,
    targetMinutes,
    weekdayTargets: [],
    paused: !active,
  };
  return { id, kind, subjectId, rules: [rule] };
}

/** By field name. The function of a list converts one item. */
const CONVERTERS: Partial<Record<string, (value: never) => unknown>> = {
  records: ({ unitsDone, ...record }: Version1<'records'>) => ({
    ...record,
    progressEntries: unitsDone ? [{ kind: 'amount', unitCount: unitsDone }] : [],
  }),
  plans: (plan: Version1<'plans'>) => ({ ...plan, bookId: null, remainderPlanId: null }),
  planSeries: (series: Version1<'planSeries'>) => ({
    ...series,
    bookId: null,
    earlierVersions: series.earlierVersions.map(version => ({ ...version, bookId: null })),
  }),
  books: (book: Version1<'books'>) => ({
    ...book,
    passes: book.passes.map(pass => ({
      ...pass,
      startDate: pass.quotaStart,
      firstUnit: 1,
      earlyFinishDate: null,
    })),
  }),
  goals: migrateGoal,
  tests: (test: Version1<'tests'>) => ({
    ...test,
    passMark: null,
    deviation: null,
    rank: null,
    note: '',
  }),
  testResults: (result: Version1<'testResults'>) => ({
    ...result,
    classAverage: null,
    targetDeviation: null,
  }),
  timerSession: (session: Version1<'timerSession'>) =>
    session && {
      ...session,
      phaseAdjustments: [],
      progressEntries: [],
      // Version 1 stored no zone, and read the start in the device's.
      utcOffsetMinutes: getUtcOffsetMinutes(session.startedAtMs),
      checkpointAtMs: session.statusChangedAtMs,
    },
};

function migrateValue(key: string, value: unknown): unknown {
  // `value` has passed the version 1 schema of its field, so it has the converter's parameter type.
  const convertValue = CONVERTERS[getFieldName(key)] as ((value: unknown) => unknown) | undefined;
  if (!convertValue) {
    return value;
  }
  return Array.isArray(value) ? value.map(convertValue) : convertValue(value);
}

export function migrateToVersion2(snapshot: Snapshot): Snapshot {
  return Object.fromEntries(
    Object.entries(snapshot).map(([key, value]) => [key, migrateValue(key, value)]),
  );
}
