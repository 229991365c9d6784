import fc from 'fast-check';
import { TODAY } from '../../../test/builders';
import { buildTest } from '../../../test/builders/scores';
import { en } from '../../i18n/en';
import { toResultRow } from './resultRows';
import { testResultSchema } from './score';
import { applyTestForm, createTestFormSchema } from './testForm';

const messages = en.scores.errors;

function parseForm({ row = {}, storedTest, ...fields }) {
  const schema = createTestFormSchema({
    storedTest,
    today: TODAY,
    messages,
    formatAboveMaxMessage: (field, maxScore) => `${field} above ${maxScore}`,
  });
  const rows = [{ ...toResultRow({ subjectId: 'math', score: 80 }), ...row }];
  return schema.safeParse({
    name: 'Finals',
    type: 'regular',
    date: TODAY,
    examYear: '',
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
  [{ score: ' ' }, 'score', messages.resultRequired],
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

it('rejects a future date', () => {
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

it('produces only results that the storage schema accepts', () => {
  const textArbitrary = fc.constantFrom('', '0', '-1', '２０', '57,3', '90', '100', '10000', 'x');
  const rowArbitrary = fc.dictionary(
    fc.constantFrom('score', 'maxScore', 'targetScore', 'deviation', 'rank'),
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
