import { removeById, upsertById } from '../domain/collections/entity';
import type { Test, TestResult } from '../domain/scores/score';
import type { AppStore } from './appStore';

/** Inserts or replaces `test`; `results` replace all of its stored results. */
export function saveTest(store: AppStore, test: Test, results: readonly TestResult[]): void {
  store.setState(({ tests, testResults }) => ({
    tests: upsertById(tests, test),
    testResults: [...testResults.filter(result => result.testId !== test.id), ...results],
  }));
}

export function deleteTest(store: AppStore, testId: string): void {
  store.setState(({ tests, testResults }) => ({
    tests: removeById(tests, testId),
    testResults: testResults.filter(result => result.testId !== testId),
  }));
}
