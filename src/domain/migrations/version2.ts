import { sumBy } from '../collections/aggregate';
import { getEarlierDate } from '../dates/dateOrder';
import type { LocalDate } from '../dates/localDate';
import { getUtcOffsetMinutes } from '../dates/localTime';
import { getFieldName, type Snapshot } from './snapshot';
import type { Version1 } from './version1Schemas';

type Version1Pass = Version1<'books'>['passes'][number];
type Version1Records = readonly Version1<'records'>[];
type Converter<Value> = (value: Value, records: Version1Records) => unknown;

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
    suspended: false,
  };
  return { id, kind, subjectId, rules: [rule] };
}

/**
 * Version 1 gave every new record to the last pass, even before its `quotaStart`, which can be in the
 * future. A pass therefore starts no later than the last record of a finished `previousPass`. An
 * unfinished one ended at the next `quotaStart`, and keeps that end.
 */
function getPassStartDate(
  { quotaStart }: Version1Pass,
  previousPass: Version1Pass | undefined,
  records: Version1Records,
): LocalDate {
  if (!previousPass) {
    return quotaStart;
  }
  const previousRecords = records.filter(record => record.bookPassId === previousPass.id);
  const loggedUnits = sumBy(previousRecords, record => record.unitsDone ?? 0);
  const isFinished = previousPass.initialUnits + loggedUnits >= previousPass.totalUnits;
  const recordDates = previousRecords.map(record => record.date).sort();
  return isFinished ? getEarlierDate(quotaStart, recordDates.at(-1)) : quotaStart;
}

/** By field name. The function of a list converts one item. */
const CONVERTERS: Partial<Record<string, Converter<never>>> = {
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
  books: (book: Version1<'books'>, records) => ({
    ...book,
    passes: book.passes.map((pass, index) => ({
      ...pass,
      startDate: getPassStartDate(pass, book.passes[index - 1], records),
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

function migrateValue(key: string, value: unknown, records: Version1Records): unknown {
  // `value` has passed the version 1 schema of its field, so it has the converter's parameter type.
  const convertValue = CONVERTERS[getFieldName(key)] as Converter<unknown> | undefined;
  if (!convertValue) {
    return value;
  }
  return Array.isArray(value)
    ? value.map(item => convertValue(item, records))
    : convertValue(value, records);
}

export function migrateToVersion2(snapshot: Snapshot): Snapshot {
  const entries = Object.entries(snapshot);
  const records = entries
    .filter(([key]) => getFieldName(key) === 'records')
    .flatMap(([, list]) => list as Version1Records);
  return Object.fromEntries(
    entries.map(([key, value]) => [key, migrateValue(key, value, records)]),
  );
}
