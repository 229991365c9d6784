import { findById, removeById, upsertById } from '../domain/collections/entity';
import { propagatePassMark } from '../domain/scores/pastPapers';
import {
  addNewSubjects,
  applyTestForm,
  findTestEntities,
  mergeTestChanges,
  type TestEntities,
} from '../domain/scores/testChanges';
import type { TestFormValues } from '../domain/scores/testForm';
import type { AppStore } from './appStore';

/**
 * Stores a test, its results and its new subjects in one update. `original` is the stored test as
 * it was when its editor opened.
 */
export function saveTest(store: AppStore, values: TestFormValues, original?: TestEntities): void {
  store.setState(data => {
    const edited = applyTestForm(original, values);
    const current = findTestEntities(data, edited.test.id);
    const { test, results } =
      original && current ? mergeTestChanges(original, edited, current) : edited;
    const keptResults = data.testResults.filter(
      result => result.testId !== test.id || findById(results, result.id),
    );
    const tests = current ? propagatePassMark(data.tests, current.test, test) : data.tests;
    return {
      subjects: addNewSubjects(data.subjects, values.rows),
      tests: upsertById(tests, test),
      testResults: results.reduce(upsertById, keptResults),
    };
  });
}

export function deleteTest(store: AppStore, testId: string): void {
  store.setState(({ tests, testResults }) => ({
    tests: removeById(tests, testId),
    testResults: testResults.filter(result => result.testId !== testId),
  }));
}
