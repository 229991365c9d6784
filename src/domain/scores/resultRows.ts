// The Test Editor's rows, one per subject, as typed text.
import { findById } from '../collections/entity';
import { toNumberInput } from '../input/numberInput';
import { listSelectableSubjects, type Subject } from '../subjects/subject';
import { toSubjectInput, type SubjectInput } from '../subjects/subjectForm';
import { TEMPLATE_FIELDS, type ResultField } from './resultFields';
import type { TestResult } from './score';
import type { TestSheet } from './testHistory';

const DEFAULT_MAX_SCORE = 100;

interface ResultRow extends Record<ResultField, string> {
  subject: SubjectInput;
  /** True if only a template put the subject in the test. */
  isSuggested: boolean;
  /** The fields that the student has typed in, which no template refills. */
  editedFields: ResultField[];
}

/** The source of a new test's rows. */
export interface RowTemplate {
  /** The tests that the new one follows, such as those of its type, oldest first. */
  tests: readonly TestSheet[];
  subjects: readonly Subject[];
}

/** An empty `subjectId` gives a row that names a new subject. */
export function toResultRow(result: Partial<TestResult> & { subjectId: string }): ResultRow {
  return {
    subject: toSubjectInput(result.subjectId),
    isSuggested: false,
    editedFields: [],
    score: toNumberInput(result.score),
    maxScore: toNumberInput(result.maxScore ?? DEFAULT_MAX_SCORE),
    targetScore: toNumberInput(result.targetScore),
    classAverage: toNumberInput(result.classAverage),
    deviation: toNumberInput(result.deviation),
    targetDeviation: toNumberInput(result.targetDeviation),
    rank: result.rank ?? '',
  };
}

export function findSubjectRow(rows: readonly ResultRow[], subjectId: string) {
  return rows.find(row => row.subject.id === subjectId);
}

/** Returns `rows` in subject order, with those of new subjects last. */
export function sortRows(rows: readonly ResultRow[], subjects: readonly Subject[]): ResultRow[] {
  const getOrder = (row: ResultRow) =>
    findById(subjects, row.subject.id)?.order ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((first, second) => getOrder(first) - getOrder(second));
}

/** Returns a row with the max score and the targets of the last result of `subjectId`. */
export function createSubjectRow({ tests }: RowTemplate, subjectId: string): ResultRow {
  const lastResult = tests
    .flatMap(test => test.results)
    .filter(result => result.subjectId === subjectId)
    .at(-1);
  const { maxScore, targetScore, targetDeviation } = lastResult ?? {};
  return toResultRow({ subjectId, maxScore, targetScore, targetDeviation });
}

/** Suggests the active subjects of the template's last test, or else every active subject. */
export function listTemplateRows(template: RowTemplate): ResultRow[] {
  const activeSubjects = listSelectableSubjects(template.subjects);
  const lastSubjectIds = new Set(template.tests.at(-1)?.results.map(result => result.subjectId));
  const lastSubjects = activeSubjects.filter(subject => lastSubjectIds.has(subject.id));
  return (lastSubjects.length > 0 ? lastSubjects : activeSubjects).map(subject => ({
    ...createSubjectRow(template, subject.id),
    isSuggested: true,
  }));
}

function refillRow(row: ResultRow, template: RowTemplate): ResultRow {
  const templateRow = createSubjectRow(template, row.subject.id);
  const uneditedFields = TEMPLATE_FIELDS.filter(field => !row.editedFields.includes(field));
  return {
    ...row,
    ...Object.fromEntries(uneditedFields.map(field => [field, templateRow[field]])),
  };
}

/**
 * Replaces the unedited suggestions among `rows` with those of `template`, except for
 * `removedSubjectIds`, and refills the unedited fields of the other rows.
 */
export function applyRowTemplate(
  rows: readonly ResultRow[],
  template: RowTemplate,
  removedSubjectIds: ReadonlySet<string>,
): ResultRow[] {
  const keptRows = rows
    .filter(row => !row.isSuggested || row.editedFields.length > 0)
    .map(row => refillRow(row, template));
  const suggestedRows = listTemplateRows(template).filter(
    ({ subject }) => !removedSubjectIds.has(subject.id) && !findSubjectRow(keptRows, subject.id),
  );
  return sortRows([...keptRows, ...suggestedRows], template.subjects);
}

/** Returns whether `row` has a value that a template does not supply. */
export function hasEnteredResult(row: ResultRow): boolean {
  return [row.score, row.classAverage, row.deviation, row.rank].some(text => text.trim() !== '');
}
