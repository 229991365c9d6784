import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { normalizeText } from '../input/textInput';
import { hasScore, type ScoredResult, type Test, type TestResult, type TestType } from './score';
import { sumPoints } from './scoreMath';

/** A test with its results and the values that derive from them. */
export interface TestSheet extends Test {
  /** In entry order, including those that have no score. */
  results: readonly TestResult[];
  /** Null until a result has a score. */
  total: ScoredResult | null;
  /** 2 or more for a past paper whose name and exam year were taken before; otherwise 1. */
  attemptNumber: number;
}

/** Tests with equal keys are attempts at the same paper. */
export function getAttemptKey({ id, type, name, examYear }: Test): string {
  return type === 'pastPaper' ? `${examYear}/${normalizeText(name)}` : id;
}

/** Returns null if a value is missing, because a partial sum is not comparable with the total. */
function sumOptionalPoints(values: readonly (number | null)[]): number | null {
  return values.every(points => points !== null) ? sumPoints(values) : null;
}

/** Sums the `results` that have a score. The deviation value and the rank are those of `test`. */
function calculateTotal(test: Test, results: readonly TestResult[]): ScoredResult | null {
  const scoredResults = results.filter(hasScore);
  if (scoredResults.length === 0) {
    return null;
  }
  return {
    id: test.id,
    score: sumPoints(scoredResults.map(result => result.score)),
    maxScore: sumPoints(scoredResults.map(result => result.maxScore)),
    targetScore: sumOptionalPoints(scoredResults.map(result => result.targetScore)),
    classAverage: sumOptionalPoints(scoredResults.map(result => result.classAverage)),
    deviation: test.deviation,
    targetDeviation: null,
    rank: test.rank,
  };
}

/**
 * Returns the tests of `testType` (null: all types) with their results, oldest first. Tests on one
 * date keep their entry order.
 */
export function listTestSheets(
  { tests, testResults }: Pick<AppData, 'tests' | 'testResults'>,
  testType: TestType | null = null,
): TestSheet[] {
  const resultsByTestId = groupBy(testResults, result => result.testId);
  const attemptCounts = new Map<string, number>();

  return tests
    .filter(test => testType === null || test.type === testType)
    .sort(compareByDate)
    .map(test => {
      const results = resultsByTestId.get(test.id) ?? [];
      const attemptKey = getAttemptKey(test);
      const attemptNumber = (attemptCounts.get(attemptKey) ?? 0) + 1;
      attemptCounts.set(attemptKey, attemptNumber);
      return { ...test, results, total: calculateTotal(test, results), attemptNumber };
    });
}

/** Ignores case and character width. A group's `name` is spelled as in its first test. */
export function groupTestsByName(tests: readonly TestSheet[]) {
  return Array.from(
    groupBy(tests, test => normalizeText(test.name)),
    ([key, group]) => ({ name: group[0]?.name ?? key, tests: group }),
  );
}
