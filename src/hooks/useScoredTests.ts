import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import type { TestType } from '../domain/scores/score';
import { listScoredTests, type ScoredTest } from '../domain/scores/testHistory';

/** Returns the stored tests of `testType` (null: all types), oldest first. */
export function useScoredTests(testType: TestType | null): ScoredTest[] {
  const tests = useAppData(data => data.tests);
  const testResults = useAppData(data => data.testResults);

  return useMemo(
    () => listScoredTests({ tests, testResults }, testType),
    [tests, testResults, testType],
  );
}
