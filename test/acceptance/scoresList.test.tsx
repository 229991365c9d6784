import { screen } from '@testing-library/react-native';
import { ENGLISH } from '../builders';
import { buildTest, buildTestResult, buildTestSeries } from '../builders/scores';
import { openTestsTab } from '../flows/scores';
import { pressButton, selectOption } from '../interactions';

/** Opens the tab with one Math result in each test of `overridesList`. */
async function openTests(overridesList) {
  const tests = overridesList.map((overrides, index) =>
    buildTest({ id: String(index), ...overrides }),
  );
  await openTestsTab({
    tests,
    testResults: tests.map(({ id }) => buildTestResult({ testId: id })),
  });
}

const MIXED_TESTS = [
  { name: 'Test A', type: 'mock', date: '2026-11-01' },
  { name: 'Test B', type: 'regular', date: '2026-10-01' },
  { name: 'Test C', type: 'mock', date: '2026-12-01' },
];

const listTitles = () =>
  screen
    .getAllByText(/^(Test [A-C]|Regular tests|Mock exams|Past papers)$/)
    .map(element => element.props.children);

it('invites the first test', async () => {
  await openTestsTab();

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

it('groups tests by type, newest first', async () => {
  await openTests(MIXED_TESTS);

  expect(listTitles()).toEqual(['Regular tests', 'Test B', 'Mock exams', 'Test C', 'Test A']);
});

it('shows only the group of the selected type', async () => {
  await openTests(MIXED_TESTS);
  await selectOption('Mock');

  expect(listTitles()).toEqual(['Mock exams', 'Test C', 'Test A']);
});

it.each([/^Math trend/, /^Add test/])('opens %s on the selected type', async buttonName => {
  await openTests(MIXED_TESTS);
  await selectOption('Regular');
  await pressButton(buttonName);

  expect(screen.getByRole('radio', { name: 'Regular' })).toBeChecked();
});

it("shows a subject's latest percentage and its change", async () => {
  await openTestsTab(buildTestSeries([130, 144].map(score => ({ score }))));

  expect(screen.getByLabelText('Math trend, latest 72%, +7 vs last')).toBeOnTheScreen();
});

it("shows a test's total and each subject against its target", async () => {
  const testResults = [
    buildTestResult({ score: 144, targetScore: 140 }),
    buildTestResult({ subjectId: ENGLISH.id, score: 66, maxScore: 100, targetScore: 80 }),
  ];
  await openTestsTab({ tests: [buildTest()], testResults });

  expect(screen.getByRole('button', { name: /^January mock/ })).toHaveTextContent(
    /Total.*210 \/ 300.*70%.*Math.*144 \/ 200.*Target \+4.*English.*66 \/ 100.*Target −14/,
  );
});

it('shows the exam year of a past paper, and the attempt number of a repeat', async () => {
  const paper = { type: 'pastPaper', examYear: 2024 };
  await openTests([{ ...paper, date: '2026-12-01' }, paper]);

  expect(screen.getByText('Dec 1, 2026 · 2024 paper')).toBeOnTheScreen();
  expect(screen.getByText('Jan 8, 2027 · 2024 paper · Attempt 2')).toBeOnTheScreen();
});

it.each([30, 300])('mounts the first 5 of %d tests', async testCount => {
  await openTestsTab(buildTestSeries(Array(testCount).fill({})));

  expect(screen.getAllByText(/^Mock \d+$/)).toHaveLength(5);
});
