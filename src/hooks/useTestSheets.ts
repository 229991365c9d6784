import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import type { AppData } from '../domain/appData';
import { memoizeByIdentity } from '../domain/collections/memoize';
import type { TestType } from '../domain/scores/score';
import { listTestSheets, type TestSheet } from '../domain/scores/testHistory';
import { matchesFilter } from '../domain/scores/trend';

/** Cached outside React, so that a trend reuses the sheets of the Tests tab. */
const listAllSheets = memoizeByIdentity((tests: AppData['tests']) =>
  memoizeByIdentity((testResults: AppData['testResults']) =>
    listTestSheets({ tests, testResults }),
  ),
);

/** Returns the stored tests of `testType` (null: all types), oldest first. */
export function useTestSheets(testType: TestType | null): TestSheet[] {
  const allSheets = useAppData(data => listAllSheets(data.tests)(data.testResults));

  return useMemo(
    () => allSheets.filter(test => matchesFilter(test, { testType, testName: null })),
    [allSheets, testType],
  );
}
