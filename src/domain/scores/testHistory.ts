import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { normalizeText } from '../input/textInput';
import { hasScore, TEST_TYPES, type ScoredResult, type Test, type TestType } from './score';

export interface ScoredTest extends Test {
  /** In entry order. */
  results: readonly ScoredResult[];
  /** 2 or more for a past paper whose name and exam year were taken before; otherwise 1. */
  attemptNumber: number;
}

/** Tests with equal keys are attempts at the same paper. */
function getAttemptKey({ id, type, name, examYear }: Test): string {
  return type === 'pastPaper' ? `${examYear}/${normalizeText(name)}` : id;
}

/**
 * Returns the tests of `testType` (null: all types) with their results, oldest first. Tests on one
 * date keep their entry order.
 */
export function listScoredTests(
  { tests, testResults }: Pick<AppData, 'tests' | 'testResults'>,
  testType: TestType | null = null,
): ScoredTest[] {
  const resultsByTestId = groupBy(testResults.filter(hasScore), result => result.testId);
  const attemptCounts = new Map<string, number>();

  return tests
    .filter(test => testType === null || test.type === testType)
    .sort(compareByDate)
    .map(test => {
      const attemptKey = getAttemptKey(test);
      const attemptNumber = (attemptCounts.get(attemptKey) ?? 0) + 1;
      attemptCounts.set(attemptKey, attemptNumber);
      return { ...test, results: resultsByTestId.get(test.id) ?? [], attemptNumber };
    });
}

/** Takes `tests` oldest first, and returns the non-empty group of each type, newest first. */
export function groupTestsByType(tests: readonly ScoredTest[]) {
  return TEST_TYPES.map(type => ({
    type,
    tests: tests.filter(test => test.type === type).reverse(),
  })).filter(group => group.tests.length > 0);
}
