import { sumBy } from '../collections/aggregate';
import { clampNumber } from '../input/numberInput';
import { sortSubjects, type Subject } from '../subjects/subject';
import type { ScoredResult, TestType } from './score';
import { calculatePercentage, roundPercentage } from './scoreMath';
import type { ScoredTest } from './testHistory';

export interface TrendFilter {
  subjectId: string;
  /** Null selects all types. */
  testType: TestType | null;
}

export interface TrendPoint {
  test: ScoredTest;
  result: ScoredResult;
}

export interface TrendSummary {
  latestResult: ScoredResult;
  /** Percentage points since the previous result; null if there is none. */
  percentageChange: number | null;
  bestPercentage: number;
  /** Each result has equal weight, whatever its max score. */
  averagePercentage: number;
}

export interface AxisRange {
  min: number;
  max: number;
}

export function listTrendPoints(tests: readonly ScoredTest[], subjectId: string): TrendPoint[] {
  return tests.flatMap(test => {
    const result = test.results.find(candidate => candidate.subjectId === subjectId);
    return result ? { test, result } : [];
  });
}

/** Subtracts rounded percentages, so that the change agrees with the two displayed values. */
function calculatePercentageChange(previous: ScoredResult, latest: ScoredResult): number {
  return roundPercentage(
    roundPercentage(calculatePercentage(latest)) - roundPercentage(calculatePercentage(previous)),
  );
}

/** Takes `points` oldest first. Returns null if there are none. */
export function summarizeTrend(points: readonly TrendPoint[]): TrendSummary | null {
  const [latest, previous] = points.slice(-2).reverse();
  if (!latest) {
    return null;
  }
  const percentages = points.map(point => calculatePercentage(point.result));
  return {
    latestResult: latest.result,
    percentageChange: previous ? calculatePercentageChange(previous.result, latest.result) : null,
    bestPercentage: Math.max(...percentages),
    averagePercentage: sumBy(percentages, percentage => percentage) / points.length,
  };
}

/** Returns the summary of each of `subjects` that has a result in `tests`, in subject order. */
export function listSubjectTrends(tests: readonly ScoredTest[], subjects: readonly Subject[]) {
  return sortSubjects(subjects).flatMap(subject => {
    const summary = summarizeTrend(listTrendPoints(tests, subject.id));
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
