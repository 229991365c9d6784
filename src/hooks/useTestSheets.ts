import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import type { TestType } from '../domain/scores/score';
import { listTestSheets, type TestSheet } from '../domain/scores/testHistory';

/** Returns the stored tests of `testType` (null: all types), oldest first. */
export function useTestSheets(testType: TestType | null): TestSheet[] {
  const tests = useAppData(data => data.tests);
  const testResults = useAppData(data => data.testResults);

  return useMemo(
    () => listTestSheets({ tests, testResults }, testType),
    [tests, testResults, testType],
  );
}
