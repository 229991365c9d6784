import { TODAY } from '../../../test/builders';
import { buildPastPaper, buildTestSheets } from '../../../test/builders/scores';
import { listPaperTables, summarizePaperTable } from './pastPapers';

const listTables = papers => listPaperTables(buildTestSheets(papers.map(buildPastPaper)), TODAY);

const listMargins = papers =>
  listTables(papers)[0].rows.flatMap(row => row.attempts.map(attempt => attempt.passMargin));

it('groups names that differ in case and width, with the latest attempt first', () => {
  const tables = listTables([{ name: 'north ｔech' }, { name: 'South' }, {}]);

  expect(tables.map(table => table.name)).toEqual(['North Tech', 'South']);
});

it('arranges totals by exam year and attempt, between empty adjacent years', () => {
  const [{ rows }] = listTables([
    { examYear: 2023, score: 431 },
    { score: 512 },
    { score: 455, date: '2026-12-01' },
    { examYear: null, score: 300 },
  ]);

  expect(rows.map(row => [row.examYear, row.attempts.map(({ test }) => test.total.score)])).toEqual(
    [
      [2025, []],
      [2024, [455, 512]],
      [2023, [431]],
      [2022, []],
      [null, [300]],
    ],
  );
});

it('adds no row after the current year', () => {
  expect(listTables([{ examYear: 2027 }])[0].rows.map(row => row.examYear)).toEqual([2027, 2026]);
});

it('compares each year with its own pass mark', () => {
  expect(
    listMargins([{ passMark: 488 }, { examYear: 2023, passMark: 470 }, { examYear: 2022 }]),
  ).toEqual([-8, 10, null]);
});

it('applies a pass mark to the other attempts of its year', () => {
  expect(listMargins([{ score: 455 }, { passMark: 480 }])).toEqual([-25, 0]);
});

it('does not apply a pass mark to an attempt at a part of the paper', () => {
  expect(listMargins([{ results: [{ maxScore: 200 }] }, { passMark: 480 }])).toEqual([null, 0]);
});

it('counts a total equal to the pass mark as reached, and a missing one as neither', () => {
  const [table] = listTables([479, 480, null].map(score => ({ score, passMark: 480 })));

  expect(summarizePaperTable(table)).toMatchObject({ passedCount: 1, gradedCount: 2 });
});

it.each([
  [479, null],
  [490, 10],
])(
  'gives an incomplete total of %d against a pass mark of 480 the margin %p',
  (score, expected) => {
    const results = [
      { score, maxScore: 600 },
      { subjectId: 'english', score: null },
    ];

    expect(listMargins([{ passMark: 480, results }])).toEqual([expected]);
  },
);
