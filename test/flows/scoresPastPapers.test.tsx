import { screen } from '@testing-library/react-native';
import { buildPastPaper, buildScoreData } from '../builders/scores';
import { pressButton } from '../interactions';
import { readTrend } from '../steps/charts';
import { openTestsTab, saveFields } from '../steps/scores';

const openPapers = papers => openTestsTab(buildScoreData(papers.map(buildPastPaper)));

const ATTEMPTS = [
  { score: 455, passMark: 480, date: '2026-12-01' },
  { score: 512, passMark: 480 },
];

it('shows each attempt against the pass mark', async () => {
  await openPapers(ATTEMPTS);

  expect(
    screen.getByLabelText(
      'North Tech, Dec 1, 2026, 2024 paper, Total 455 / 800, Pass mark 480, 25 points short',
    ),
  ).toHaveTextContent('455−25');
  expect(
    screen.getByLabelText(
      'North Tech, Jan 8, 2027, 2024 paper, Attempt 2, Total 512 / 800, Pass mark 480, reached',
    ),
  ).toHaveTextContent('512');
});

it('shows the max score of an incomplete total instead of missing points', async () => {
  await openPapers([
    { passMark: 240, results: [{ score: 150 }, { subjectId: 'english', score: null }] },
  ]);

  expect(screen.getByLabelText(/Total 150 \/ 200, Pass mark 240$/)).toHaveTextContent('150/200');
});

it.each([
  ['Pass mark 480 of 800 · reached 1 of 2', ATTEMPTS],
  ['Pass mark 470–480 of 800 · reached 2 of 3', [...ATTEMPTS, { examYear: 2023, passMark: 470 }]],
  ['Out of 800 · 1 paper', [{}]],
])('summarises a table as %j', async (expected, papers) => {
  await openPapers(papers);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('needs only an empty cell, the score and Save for another attempt', async () => {
  const otherPapers = [
    { examYear: 2023, passMark: 100, results: [{ maxScore: 200 }] },
    { name: 'South', results: [{ subjectId: 'english' }] },
  ];
  const app = await openPapers([...ATTEMPTS, ...otherPapers]);
  await pressButton('Add attempt 3, North Tech, 2024 paper');
  await saveFields({ 'Math score': '535' });
  const { tests, testResults } = await app.readStoredData();

  expect(tests[4]).toMatchObject({
    name: 'North Tech',
    type: 'pastPaper',
    examYear: 2024,
    passMark: 480,
  });
  expect(testResults.slice(4)).toMatchObject([{ subjectId: 'math', score: 535, maxScore: 800 }]);
});

it('fills the first attempt of a year from the last paper of the name', async () => {
  await openPapers([{}, { name: 'South', results: [{ maxScore: 300 }] }]);
  await pressButton('Add attempt 1, North Tech, 2025 paper');

  expect(screen.getByLabelText('Exam year')).toHaveDisplayValue('2025');
  expect(screen.getByLabelText('Math max score')).toHaveDisplayValue('800');
});

it('opens a paper that has no year', async () => {
  await openPapers([{ examYear: null, score: 300 }]);
  await pressButton('North Tech, Jan 8, 2027, Total 300 / 800');

  expect(screen.getByLabelText('Math score')).toHaveDisplayValue('300');
});

it('has a deviation or rank input only where it holds a value', async () => {
  await openPapers([{ results: [{ deviation: 55 }, { subjectId: 'english' }] }]);
  await pressButton(/^North Tech, Jan 8/);

  expect(screen.getByLabelText(/deviation|rank/)).toHaveDisplayValue('55');
});

it("opens the trend of one name's totals", async () => {
  await openPapers([{ score: 400 }, { name: 'South', score: 800 }, {}]);
  await pressButton(/^North Tech trend/);

  expect(readTrend().percentages).toEqual([50, 60]);
});

it('mounts the first 2 of 20 tables', async () => {
  await openPapers(Array.from({ length: 20 }, (_, index) => ({ name: `School ${index}` })));

  expect(screen.getAllByText(/^School \d+$/)).toHaveLength(2);
});
