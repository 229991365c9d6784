// The text with which the Test Editor opens.
import type { AppData } from '../appData';
import { compareByDate } from '../collections/compare';
import type { LocalDate } from '../dates/localDate';
import { toNumberInput } from '../input/numberInput';
import type { Subject } from '../subjects/subject';
import {
  applyRowTemplate,
  createSubjectRow,
  sortRows,
  toResultRow,
  type RowTemplate,
} from './resultRows';
import type { Test, TestType } from './score';
import type { TestEntities } from './testChanges';
import type { TestFormInput } from './testForm';
import { listTestSheets } from './testHistory';
import { matchesFilter } from './trend';

type ScoreData = Pick<AppData, 'subjects' | 'tests' | 'testResults'>;
type PastPaper = Pick<Test, 'name' | 'examYear'>;

interface TestPrefill {
  testType?: TestType | null;
  subjectId?: string;
  pastPaper?: PastPaper;
}

const EMPTY_FIELDS = { name: '', examYear: '', passMark: '', deviation: '', rank: '', note: '' };

export function getRowTemplate(data: ScoreData, testType: TestType): RowTemplate {
  return { tests: listTestSheets(data, testType), subjects: data.subjects };
}

export function toTestFormInput(
  { test, results }: TestEntities,
  subjects: readonly Subject[],
): TestFormInput {
  return {
    name: test.name,
    type: test.type,
    date: test.date,
    examYear: toNumberInput(test.examYear),
    passMark: toNumberInput(test.passMark),
    deviation: toNumberInput(test.deviation),
    rank: test.rank ?? '',
    note: test.note,
    rows: sortRows(results.map(toResultRow), subjects),
  };
}

/** Copies the last attempt at the paper, or else the last paper of its name. */
function createAttemptFields(data: ScoreData, { name, examYear }: PastPaper) {
  const papers = listTestSheets(data, 'pastPaper').filter(test =>
    matchesFilter(test, { testType: 'pastPaper', testName: name }),
  );
  const source = papers.filter(paper => paper.examYear === examYear).at(-1) ?? papers.at(-1);
  const rows = (source?.results ?? []).map(({ subjectId, maxScore, targetScore }) =>
    toResultRow({ subjectId, maxScore, targetScore }),
  );
  return {
    name,
    examYear: toNumberInput(examYear),
    passMark: toNumberInput(source?.passMark),
    rows: sortRows(rows, data.subjects),
  };
}

/** The default type is that of the last test up to `today`. */
export function createNewTestInput(
  data: ScoreData,
  { testType, subjectId, pastPaper }: TestPrefill,
  today: LocalDate,
): TestFormInput {
  const emptyFields = { ...EMPTY_FIELDS, date: today };
  if (pastPaper) {
    return { ...emptyFields, type: 'pastPaper', ...createAttemptFields(data, pastPaper) };
  }
  const takenTests = data.tests.filter(test => test.date <= today).sort(compareByDate);
  const type = testType ?? takenTests.at(-1)?.type ?? 'regular';
  const template = getRowTemplate(data, type);
  const requiredRows = subjectId ? [createSubjectRow(template, subjectId)] : [];
  const rows = applyRowTemplate(requiredRows, template, new Set());
  return { ...emptyFields, type, rows: rows.length > 0 ? rows : [toResultRow({ subjectId: '' })] };
}
