import { screen } from '@testing-library/react-native';
import { ENGLISH, MATH } from '../builders';
import { buildScoreData, buildTest, buildTestResult, buildTestSeries } from '../builders/scores';
import { pressButton, selectOption } from '../interactions';
import { openTestsTab, saveFields } from '../steps/scores';

const openTests = overridesList => openTestsTab(buildScoreData(overridesList));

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

  expect(screen.getByLabelText('Math trend, latest 72%, +7 pt vs last')).toHaveTextContent(
    'Math72%+7 pt',
  );
});

it("shows a test's total and each subject against its target", async () => {
  const testResults = [
    buildTestResult({ score: 144, targetScore: 140 }),
    buildTestResult({ subjectId: ENGLISH.id, score: 66, maxScore: 100, targetScore: 80 }),
  ];
  await openTestsTab({ tests: [buildTest()], testResults });

  expect(screen.getByRole('button', { name: /^January mock/ })).toHaveTextContent(
    /210 \/ 300.*Total.*70%.*Math.*144 \/ 200.*Target \+4.*English.*66 \/ 100.*Target −14/,
  );
});

it('shows the whole result sheet on its card', async () => {
  const results = [
    { deviation: 57.7, targetDeviation: 60, classAverage: 104.5, rank: '12345/380000' },
  ];
  await openTests([{ deviation: 58.4, rank: '8214', note: 'North Tech: grade C.', results }]);

  expect(screen.getByRole('button', { name: /^January mock/ })).toHaveTextContent(
    /58\.4Deviation8214Rank.*Deviation 57\.7.*Target dev\. 60Average 104\.5Rank 12345\/380000North Tech: grade C\./,
  );
});

it('orders the rows of a card as the subjects are ordered', async () => {
  const data = buildScoreData([{ results: [{}, { subjectId: ENGLISH.id }] }]);
  await openTestsTab({ ...data, subjects: [{ ...MATH, order: 2 }, ENGLISH] });

  expect(screen.getByRole('button', { name: /^January mock/ })).toHaveTextContent(/English.*Math/);
});

it('shows a saved test that the filter would hide', async () => {
  await openTests(MIXED_TESTS);
  await selectOption('Regular');
  await pressButton('Add test');
  await selectOption('Mock');
  await saveFields({ 'Test name': 'Winter mock', 'Math score': '150' });

  expect(screen.getByRole('button', { name: /^Winter mock/ })).toBeOnTheScreen();
});

it.each([30, 300])('mounts the first 2 of %d tests', async testCount => {
  await openTestsTab(buildTestSeries(Array(testCount).fill({})));

  expect(screen.getAllByText(/^Mock \d+$/)).toHaveLength(2);
});
