import { buildTest, buildTestResult, buildTestSheets } from '../../../test/builders/scores';
import { listTestSheets } from './testHistory';

const PAPER = buildTest({ id: 'first', type: 'pastPaper', name: 'Tokyo A', examYear: 2024 });

const listTests = tests => listTestSheets({ tests, testResults: [] });

it('orders tests by date, then by entry', () => {
  const tests = [
    buildTest({ id: 'second', date: '2027-01-05' }),
    buildTest({ id: 'third', date: '2027-01-05' }),
    buildTest({ id: 'first', date: '2026-12-31' }),
  ];

  expect(listTests(tests).map(test => test.id)).toEqual(['first', 'second', 'third']);
});

it('ignores a result whose test is not stored', () => {
  const data = { tests: [buildTest()], testResults: [buildTestResult({ testId: 'missing' })] };

  expect(listTestSheets(data)).toMatchObject([{ results: [] }]);
});

it.each([
  ['the same name and year', {}, 2],
  ['a name that differs only in case and width', { name: 'tokyo Ａ' }, 2],
  ['another year', { examYear: 2025 }, 1],
  ['another name', { name: 'Kyoto A' }, 1],
])('numbers a later past paper with %s', (_description, overrides, expected) => {
  const tests = [PAPER, { ...PAPER, id: 'second', ...overrides }];

  expect(listTests(tests)[1].attemptNumber).toBe(expected);
});

it('numbers attempts by date, not by entry', () => {
  const tests = [PAPER, { ...PAPER, id: 'backdated', date: '2026-11-01' }];

  expect(listTests(tests)).toMatchObject([
    { id: 'backdated', attemptNumber: 1 },
    { id: 'first', attemptNumber: 2 },
  ]);
});

it('does not count mock exams of one name as attempts', () => {
  const tests = [buildTest({ id: 'first' }), buildTest({ id: 'second' })];

  expect(listTests(tests)[1].attemptNumber).toBe(1);
});

describe('the total', () => {
  const getTotal = overrides => buildTestSheets([overrides])[0].total;

  it('omits the max score of a subject with no score', () => {
    const results = [{}, { subjectId: 'english', score: null, maxScore: 100 }];

    expect(getTotal({ results })).toMatchObject({ score: 130, maxScore: 200 });
  });

  it('counts a score of 0', () => {
    expect(getTotal({ results: [{ score: 0 }] })).toMatchObject({ score: 0, maxScore: 200 });
  });

  it('is null until a subject has a score', () => {
    expect(getTotal({ results: [{ score: null }] })).toBeNull();
  });

  it.each([
    [150, 290],
    [null, null],
  ])('gives the targets 140 and %p the target %p', (targetScore, expected) => {
    const results = [{ targetScore: 140 }, { subjectId: 'english', targetScore }];

    expect(getTotal({ results }).targetScore).toBe(expected);
  });

  it.each([58.4, null])("has the entered deviation value %p, not the subjects' mean", deviation => {
    expect(getTotal({ deviation, results: [{ deviation: 61 }] }).deviation).toBe(deviation);
  });
});
