import { screen, within } from '@testing-library/react-native';
import { buildStudyRecord } from '../builders';
import { buildPastPaper, buildScoreData, buildTestSeries } from '../builders/scores';
import { pressButton, selectOption, selectRowOption } from '../interactions';
import { readTrend } from '../steps/charts';
import { listPlottedPercentages, openMathTrend, openTestsTab, saveFields } from '../steps/scores';

describe('the trend chart', () => {
  it('plots two results of one date side by side', async () => {
    await openMathTrend(buildScoreData([{}, {}]));
    const [firstX, secondX] = readTrend().xValues;

    expect(secondX - firstX).toBeGreaterThanOrEqual(44);
  });

  it('mounts only the newest columns of 300 results', async () => {
    await openMathTrend(buildTestSeries(Array(300).fill({})));
    const columns = screen.getAllByLabelText(/^Mock \d+: 65%/);

    expect(columns).toHaveLength(12);
    expect(columns.at(-1)).toHaveAccessibleName(/^Mock 300:/);
  });

  it('shows the values of a tapped point', async () => {
    await openMathTrend(buildTestSeries([{ targetScore: 140, deviation: 57.3, rank: '12' }, {}]));
    await pressButton(/^Mock 1: 65%/);

    expect(
      within(screen.getByTestId('selected-result')).getByText(
        'Target 140 · Deviation 57.3 · Rank 12',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Subject Trend', () => {
  it('shows the best and the average percentage', async () => {
    await openMathTrend(buildTestSeries([160, 120].map(score => ({ score }))));

    expect(screen.getByLabelText('Best, 80%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average, 70%')).toBeOnTheScreen();
  });

  it.each([
    [144, '4 points above target'],
    [139, '1 point below target'],
    [140, 'On target'],
  ])('describes a latest score of %d against a target of 140', async (score, expected) => {
    await openMathTrend(buildTestSeries([{}, { score, targetScore: 140 }]));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('plots only the selected test type', async () => {
    const { tests, testResults } = buildTestSeries([100, 160].map(score => ({ score })));
    await openMathTrend({ tests: [{ ...tests[0], type: 'regular' }, tests[1]], testResults });
    await selectOption('Regular');

    expect(listPlottedPercentages()).toEqual([50]);
  });

  it('names the unit of the change', async () => {
    await openMathTrend(buildTestSeries([160, 120].map(score => ({ score }))));

    expect(screen.getByLabelText('vs last, −20 pt')).toBeOnTheScreen();
  });

  it('plots only the selected name', async () => {
    await openMathTrend(
      buildScoreData([buildPastPaper(), buildPastPaper({ name: 'South', score: 400 })]),
    );
    await selectRowOption('Test name', 'South');

    expect(listPlottedPercentages()).toEqual([50]);
  });

  it('plots the total of each test with its overall deviation value', async () => {
    const results = [{ deviation: 70 }, { subjectId: 'english', score: 170 }];
    await openTestsTab(buildScoreData([{ deviation: 58, results }]));
    await pressButton(/^Total trend/);

    expect(readTrend()).toMatchObject({ percentages: [75], deviations: [58] });
  });

  it.each([
    [/^Math trend/, '45m studied since last result'],
    [/^Total trend/, '1h 15m studied since last result'],
  ])('shows the study time between two results of %s', async (cardName, expected) => {
    const records = [buildStudyRecord({ minutes: 45 }), buildStudyRecord({ subjectId: 'english' })];
    await openTestsTab({ ...buildTestSeries([{}, {}]), records });
    await pressButton(cardName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows no study time between two results of one day', async () => {
    await openMathTrend(buildScoreData([buildPastPaper(), buildPastPaper()]));

    expect(listPlottedPercentages()).toHaveLength(2);
    expect(screen.queryByText(/since last result/)).toBeNull();
  });

  it('says "No data yet" for a type without results', async () => {
    await openMathTrend(buildTestSeries([{}]));
    await selectOption('Past paper');

    expect(screen.getByText('No data yet')).toBeOnTheScreen();
  });

  it('replots a result that was edited from the list', async () => {
    await openMathTrend(buildTestSeries([{}]));
    await pressButton(/^Mock 1\s*130 \/ 200/);
    await saveFields({ 'Math score': '150' });

    expect(listPlottedPercentages()).toEqual([75]);
  });

  it('mounts only the first rows of 300 results', async () => {
    await openMathTrend(buildTestSeries(Array(300).fill({})));

    expect(screen.getAllByText(/^Mock \d+$/)).toHaveLength(3);
  });
});

describe('Add test in a trend', () => {
  async function openNewTestFromMathTrend() {
    await openMathTrend(
      buildScoreData([{}, { type: 'regular', results: [{ subjectId: 'english' }] }]),
    );
    await selectOption('Regular');
    await pressButton('Add test');
  }

  it('includes the subject, which the last test of the type lacks', async () => {
    await openNewTestFromMathTrend();

    expect(screen.getByLabelText('Math max score')).toHaveDisplayValue('100');
  });

  it('shows a result that was saved with another type', async () => {
    await openNewTestFromMathTrend();
    await selectOption('Past paper');
    await saveFields({ 'Test name': 'North Tech', 'Math score': '40' });

    expect(listPlottedPercentages()).toEqual([40]);
  });

  it('says where a test with no score is', async () => {
    await openNewTestFromMathTrend();
    await saveFields({ 'Test name': 'Finals' });

    expect(screen.getByText(/^Saved to the Tests tab/)).toBeOnTheScreen();
  });
});
