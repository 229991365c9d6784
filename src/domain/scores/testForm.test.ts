import fc from 'fast-check';
import { ENGLISH, MATH, SUBJECT_INPUT_SCHEMA, TODAY } from '../../../test/builders';
import { buildTest } from '../../../test/builders/scores';
import { en } from '../../i18n/en';
import { toResultRow } from './resultRows';
import { testResultSchema } from './score';
import { addNewSubjects, applyTestForm } from './testChanges';
import { createTestFormSchema } from './testForm';

const messages = en.scores.errors;

function parseForm({ row = {}, storedTest, ...fields }) {
  const schema = createTestFormSchema({
    storedTest,
    today: TODAY,
    subjectSchema: SUBJECT_INPUT_SCHEMA,
    messages,
    formatAboveMaxMessage: (field, maxScore) => `${field} above ${maxScore}`,
  });
  const rows = [{ ...toResultRow({ subjectId: 'math', score: 80 }), ...row }];
  return schema.safeParse({
    name: 'Finals',
    type: 'regular',
    date: TODAY,
    examYear: '',
    passMark: '',
    deviation: '',
    rank: '',
    note: '',
    rows,
    ...fields,
  });
}

const listErrors = input =>
  (parseForm(input).error?.issues ?? []).map(({ path, message }) => [path.at(-1), message]);

it.each([
  { score: '0' },
  { score: '100', targetScore: '100' },
  { deviation: '20' },
  { deviation: '90' },
])('accepts the boundary values %j', row => {
  expect(listErrors({ row })).toEqual([]);
});

it.each([
  [{ score: 'abc' }, 'score', messages.scoreRange],
  [{ score: '100.5' }, 'score', 'score above 100'],
  [{ classAverage: '101' }, 'classAverage', 'classAverage above 100'],
  [{ targetDeviation: '91' }, 'targetDeviation', messages.deviationRange],
  [{ deviation: '19.9' }, 'deviation', messages.deviationRange],
  [{ score: '', maxScore: '' }, 'maxScore', messages.maxScoreRange],
  [{ score: '', rank: '12' }, 'score', messages.scoreRequired],
  [{ score: '', deviation: '55' }, 'score', messages.scoreRequired],
  [{ maxScore: '' }, 'maxScore', messages.maxScoreRange],
  [{ maxScore: '0' }, 'maxScore', messages.maxScoreRange],
  [{ maxScore: '10000' }, 'maxScore', messages.maxScoreRange],
  [{ targetScore: '70%' }, 'targetScore', messages.targetScoreRange],
  [{ rank: 'x'.repeat(31) }, 'rank', messages.rankLength],
])('reports one error for %j, on %s', (row, field, message) => {
  expect(listErrors({ row })).toEqual([[field, message]]);
});

it('asks for a subject when there is no row', () => {
  expect(listErrors({ rows: [] })).toEqual([['rows', messages.subjectRequired]]);
});

it('accepts a future date with a target and no score', () => {
  expect(listErrors({ date: '2027-01-22', row: { score: '', targetScore: '80' } })).toEqual([]);
});

it.each([
  [{ deviation: '91' }, 'deviation', messages.deviationRange],
  [{ rank: '12', row: { score: '' } }, 'rank', messages.resultRequired],
  [{ type: 'pastPaper', passMark: '-1' }, 'passMark', messages.passMarkRange],
  [{ type: 'pastPaper', passMark: '101' }, 'passMark', 'passMark above 100'],
])('reports one error for the test %j, on %s', (fields, field, message) => {
  expect(listErrors(fields)).toEqual([[field, message]]);
});

it('rejects a note of 501 characters', () => {
  expect(listErrors({ note: 'x'.repeat(501) })).toEqual([['note', messages.noteLength]]);
});

it('rejects a score on a future date', () => {
  expect(listErrors({ date: '2027-01-09' })).toEqual([['date', messages.futureDate]]);
});

it('accepts the unedited date of a stored test that is after today', () => {
  const storedTest = buildTest({ date: '2027-01-09' });

  expect(listErrors({ storedTest, date: storedTest.date })).toEqual([]);
});

it('rejects a two-digit exam year of a past paper', () => {
  expect(listErrors({ type: 'pastPaper', examYear: '24' })).toEqual([
    ['examYear', messages.examYearRange],
  ]);
});

it('discards the hidden exam year of another type', () => {
  expect(parseForm({ type: 'mock', examYear: '24' }).data.examYear).toBeNull();
});

describe('an English row with a prefilled target and no score', () => {
  function listSavedSubjectIds(mathScore, englishOverrides) {
    const rows = [
      toResultRow({ subjectId: 'math', score: mathScore }),
      { ...toResultRow({ subjectId: 'english', targetScore: 70 }), ...englishOverrides },
    ];
    return applyTestForm(undefined, parseForm({ rows }).data).results.map(
      result => result.subjectId,
    );
  }

  it('is omitted if it was only suggested and the test has a score', () => {
    expect(listSavedSubjectIds(80, { isSuggested: true })).toEqual(['math']);
  });

  it.each([
    ['the test has no score', null, { isSuggested: true }],
    ['its target was typed', 80, { isSuggested: true, editedFields: ['targetScore'] }],
    ['it was added or stored', 80, { isSuggested: false }],
  ])('is saved if %s', (_description, mathScore, overrides) => {
    expect(listSavedSubjectIds(mathScore, overrides)).toEqual(['math', 'english']);
  });
});

describe('rows that name subjects', () => {
  const buildNamingRow = newName => ({
    ...toResultRow({ subjectId: '' }),
    subject: { id: '', newName },
  });

  it.each([
    ['one new name twice', buildNamingRow('Biology'), ' ｂiology'],
    ["the name of another row's subject", toResultRow({ subjectId: 'math' }), 'math'],
  ])('rejects %s', (_description, firstRow, name) => {
    expect(listErrors({ rows: [firstRow, buildNamingRow(name)] })).toEqual([
      ['subject', messages.subjectDuplicate],
    ]);
  });

  it('gives each new subject its own colour and order', () => {
    const { rows } = parseForm({ rows: ['Biology', 'Art'].map(buildNamingRow) }).data;

    expect(addNewSubjects([MATH, ENGLISH], rows).slice(2)).toMatchObject([
      { name: 'Biology', color: '#1F9D62', order: 2 },
      { name: 'Art', color: '#D9730D', order: 3 },
    ]);
  });
});

it('produces only results that the storage schema accepts', () => {
  const textArbitrary = fc.constantFrom('', '0', '-1', '２０', '57,3', '90', '100', '10000', 'x');
  const rowArbitrary = fc.dictionary(
    fc.constantFrom('score', 'maxScore', 'targetScore', 'classAverage', 'deviation', 'rank'),
    textArbitrary,
  );

  fc.assert(
    fc.property(rowArbitrary, row => {
      const { success, data } = parseForm({ row });
      fc.pre(success);
      const [result] = applyTestForm(undefined, data).results;

      expect(testResultSchema.parse(result)).toEqual(result);
    }),
  );
});
