// The Test Editor's rows, one per subject, as typed text.
import { findById } from '../collections/entity';
import { toNumberInput } from '../input/numberInput';
import { listSelectableSubjects, type Subject } from '../subjects/subject';
import type { TestResult, TestType } from './score';
import type { ScoredTest } from './testHistory';

const RESULT_FIELDS = ['score', 'maxScore', 'targetScore', 'deviation', 'rank'] as const;
const DEFAULT_MAX_SCORE = 100;

export type ResultField = (typeof RESULT_FIELDS)[number];
export type ResultRow = Record<'subjectId' | ResultField, string>;

export function toResultRow(result: Partial<TestResult> & { subjectId: string }): ResultRow {
  return {
    subjectId: result.subjectId,
    score: toNumberInput(result.score),
    maxScore: toNumberInput(result.maxScore ?? DEFAULT_MAX_SCORE),
    targetScore: toNumberInput(result.targetScore),
    deviation: toNumberInput(result.deviation),
    rank: result.rank ?? '',
  };
}

/**
 * Returns the rows of a new test: the active subjects, max scores and targets of the last of
 * `tests` that has `testType`, or else a default row for each active subject.
 */
export function listTemplateRows(
  tests: readonly ScoredTest[],
  subjects: readonly Subject[],
  testType: TestType,
): ResultRow[] {
  const activeSubjects = listSelectableSubjects(subjects);
  const lastResults = tests.filter(test => test.type === testType).at(-1)?.results ?? [];
  const rows = lastResults
    .filter(result => findById(activeSubjects, result.subjectId))
    .map(({ subjectId, maxScore, targetScore }) =>
      toResultRow({ subjectId, maxScore, targetScore }),
    );
  return rows.length > 0 ? rows : activeSubjects.map(({ id }) => toResultRow({ subjectId: id }));
}

export function findSubjectRow(rows: readonly ResultRow[], subjectId: string) {
  return rows.find(row => row.subjectId === subjectId);
}

/** Returns the rows of `nextTemplate`, but keeps each of `rows` that differs from `previousTemplate`. */
export function replaceTemplateRows(
  rows: readonly ResultRow[],
  previousTemplate: readonly ResultRow[],
  nextTemplate: readonly ResultRow[],
): ResultRow[] {
  const editedRows = rows.filter(row => {
    const templateRow = findSubjectRow(previousTemplate, row.subjectId);
    return RESULT_FIELDS.some(field => row[field] !== templateRow?.[field]);
  });
  return [
    ...nextTemplate.map(row => findSubjectRow(editedRows, row.subjectId) ?? row),
    ...editedRows.filter(row => !findSubjectRow(nextTemplate, row.subjectId)),
  ];
}

/** Returns whether `row` has a value that a template does not supply. */
export function hasEnteredResult(row: ResultRow): boolean {
  return [row.score, row.deviation, row.rank].some(text => text.trim() !== '');
}
