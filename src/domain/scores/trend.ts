import { groupBy, sumBy } from '../collections/aggregate';
import { clampNumber } from '../input/numberInput';
import { normalizeText } from '../input/textInput';
import { sortSubjects, type Subject } from '../subjects/subject';
import { hasScore, type ScoredResult, type Test, type TestType } from './score';
import { calculatePercentage, roundPercentage } from './scoreMath';
import { groupTestsByName, type TestSheet } from './testHistory';

export interface TrendFilter {
  /** Null selects the total of each test. */
  subjectId: string | null;
  /** Null selects all types. */
  testType: TestType | null;
  /** Null selects all names. */
  testName: string | null;
}

export interface TrendPoint {
  test: TestSheet;
  result: ScoredResult;
}

interface TrendSummary {
  latestResult: ScoredResult;
  /** Percentage points since the previous comparable result; null if there is none. */
  percentageChange: number | null;
  bestPercentage: number;
  /** Each result has equal weight, whatever its max score. */
  averagePercentage: number;
}

export interface Trend {
  /** Null for the trend of the totals. */
  subject: Subject | null;
  summary: TrendSummary;
}

export interface AxisRange {
  min: number;
  max: number;
}

export function matchesFilter(
  test: Test,
  { testType, testName }: Omit<TrendFilter, 'subjectId'>,
): boolean {
  return (
    (testType === null || test.type === testType) &&
    (testName === null || normalizeText(test.name) === normalizeText(testName))
  );
}

/** Returns a point for each of `tests` that has a score for `subjectId` (null: a total). */
export function listTrendPoints(
  tests: readonly TestSheet[],
  subjectId: string | null,
): TrendPoint[] {
  return tests.flatMap(test => {
    const result =
      subjectId === null
        ? test.total
        : test.results.filter(hasScore).find(candidate => candidate.subjectId === subjectId);
    return result ? { test, result } : [];
  });
}

/**
 * Returns the names within `testType` that a trend of `points` can be limited to: the selected
 * `testName`, those of past papers, and repeated ones.
 */
export function listTrendNames(
  points: readonly TrendPoint[],
  { testType, testName }: TrendFilter,
): string[] {
  const tests = points
    .map(point => point.test)
    .filter(test => matchesFilter(test, { testType, testName: null }));
  const otherNames = groupTestsByName(tests)
    .filter(group => group.tests.length > 1 || group.tests.some(test => test.type === 'pastPaper'))
    .map(group => group.name)
    .filter(name => normalizeText(name) !== normalizeText(testName ?? ''));
  return testName === null ? otherNames : [testName, ...otherNames];
}

/** Subtracts rounded percentages, so that the change agrees with the two displayed values. */
function calculatePercentageChange(previous: ScoredResult, latest: ScoredResult): number {
  return roundPercentage(
    roundPercentage(calculatePercentage(latest)) - roundPercentage(calculatePercentage(previous)),
  );
}

/** Tests are comparable within one type and, for past papers, within one name. */
function areComparable(test: Test, { type, name }: Test): boolean {
  return matchesFilter(test, { testType: type, testName: type === 'pastPaper' ? name : null });
}

/** Takes `points` oldest first. Returns null if there are none. */
export function summarizeTrend(points: readonly TrendPoint[]): TrendSummary | null {
  const latest = points.at(-1);
  if (!latest) {
    return null;
  }
  const previous = points.filter(point => areComparable(point.test, latest.test)).at(-2);
  const percentages = points.map(point => calculatePercentage(point.result));
  return {
    latestResult: latest.result,
    percentageChange: previous ? calculatePercentageChange(previous.result, latest.result) : null,
    bestPercentage: Math.max(...percentages),
    averagePercentage: sumBy(percentages, percentage => percentage) / points.length,
  };
}

/** Returns the trend of the totals, then of each of `subjects` that has a score, in subject order. */
export function listTrends(tests: readonly TestSheet[], subjects: readonly Subject[]): Trend[] {
  const pointsBySubjectId = groupBy(
    tests.flatMap(test => test.results.filter(hasScore).map(result => ({ test, result }))),
    point => point.result.subjectId,
  );
  return [null, ...sortSubjects(subjects)].flatMap(subject => {
    const points = subject ? pointsBySubjectId.get(subject.id) : listTrendPoints(tests, null);
    const summary = summarizeTrend(points ?? []);
    return summary ? { subject, summary } : [];
  });
}

const DEFAULT_DEVIATION_AXIS: AxisRange = { min: 40, max: 80 };
const FULL_DEVIATION_AXIS: AxisRange = { min: 20, max: 100 };
const DEVIATION_STEP = 10;

/**
 * Shifts the default axis by whole steps until it contains every deviation value of `points`, or
 * returns the full axis if no shift does. Returns null if `points` has no deviation value.
 */
export function calculateDeviationAxis(points: readonly TrendPoint[]): AxisRange | null {
  const deviations = points.flatMap(point => point.result.deviation ?? []);
  if (deviations.length === 0) {
    return null;
  }
  const span = DEFAULT_DEVIATION_AXIS.max - DEFAULT_DEVIATION_AXIS.min;
  const lowerBound = Math.floor(Math.min(...deviations) / DEVIATION_STEP) * DEVIATION_STEP;
  const upperBound = Math.ceil(Math.max(...deviations) / DEVIATION_STEP) * DEVIATION_STEP;
  if (upperBound - lowerBound > span) {
    return FULL_DEVIATION_AXIS;
  }
  const min = clampNumber(DEFAULT_DEVIATION_AXIS.min, upperBound - span, lowerBound);
  return { min, max: min + span };
}
