// The entities that saving the Test Editor stores.
import type { AppData } from '../appData';
import { createId, findById, getChangedFields } from '../collections/entity';
import { createSubject, type Subject } from '../subjects/subject';
import { testResultSchema, type Test, type TestResult } from './score';
import { listIncludedRows, type TestFormValues } from './testForm';

export interface TestEntities {
  test: Test;
  results: readonly TestResult[];
}

export function findTestEntities(
  { tests, testResults }: Pick<AppData, 'tests' | 'testResults'>,
  testId: string | undefined,
): TestEntities | undefined {
  const test = findById(tests, testId);
  return test && { test, results: testResults.filter(result => result.testId === testId) };
}

function findResult(entities: TestEntities | undefined, subjectId: string) {
  return entities?.results.find(result => result.subjectId === subjectId);
}

/** Appends the subjects that `rows` name to `subjects`, each with the next colour and order. */
export function addNewSubjects(
  subjects: readonly Subject[],
  rows: TestFormValues['rows'],
): readonly Subject[] {
  return rows
    .flatMap(row => row.subject.newSubject ?? [])
    .reduce((list, { id, name }) => [...list, { ...createSubject(list, name), id }], subjects);
}

/** Keeps the ids of `original`. */
export function applyTestForm(
  original: TestEntities | undefined,
  { rows, ...testFields }: TestFormValues,
): TestEntities {
  const testId = original?.test.id ?? createId();
  // Parsing removes the fields that only the form has.
  const results = listIncludedRows(rows).map(row =>
    testResultSchema.parse({
      ...row,
      id: findResult(original, row.subject.id)?.id ?? createId(),
      testId,
      subjectId: row.subject.id,
    }),
  );
  return { test: { id: testId, ...testFields }, results };
}

function mergeResult(original: TestResult, edited: TestResult, current: TestResult): TestResult {
  const merged = { ...current, ...getChangedFields(original, edited) };
  // A score from one edit can exceed a max score from the other.
  return testResultSchema.safeParse(merged).success ? merged : edited;
}

/** Applies to `current` only what differs between `original` and `edited`. */
export function mergeTestChanges(
  original: TestEntities,
  edited: TestEntities,
  current: TestEntities,
): TestEntities {
  const subjectIds = new Set(
    [...current.results, ...edited.results].map(result => result.subjectId),
  );
  const results = [...subjectIds].flatMap(subjectId => {
    const originalResult = findResult(original, subjectId);
    const editedResult = findResult(edited, subjectId);
    const currentResult = findResult(current, subjectId);
    if (!originalResult) {
      return editedResult ?? currentResult ?? [];
    }
    return editedResult && currentResult
      ? mergeResult(originalResult, editedResult, currentResult)
      : [];
  });
  return { test: { ...current.test, ...getChangedFields(original.test, edited.test) }, results };
}
