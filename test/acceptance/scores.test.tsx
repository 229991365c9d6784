import { screen, within } from '@testing-library/react-native';
import {
  PLOT_HEIGHT,
  PLOT_TOP,
} from '../../src/screens/Scores/SubjectTrend/components/TrendChart/plotLayout';
import { buildTest, buildTestResult, buildTestSeries } from '../builders/scores';
import { openNewTest, openTestsTab, saveFields } from '../flows/scores';
import { pressButton, selectOption } from '../interactions';

async function openMathTrend(data) {
  await openTestsTab(data);
  await pressButton(/^Math trend/);
}

const toPercentage = y => ((PLOT_TOP + PLOT_HEIGHT - y) * 100) / PLOT_HEIGHT;
const listMarks = testId => screen.queryAllByTestId(testId, { includeHiddenElements: true });
const listScorePoints = () => listMarks('score-point').map(circle => circle.props);
const listPlottedPercentages = () => listScorePoints().map(({ cy }) => toPercentage(cy));

describe('acceptance check 5: a mock exam out of 200', () => {
  it('plots a saved score of 130 at 65%', async () => {
    await openNewTest();
    await selectOption('Mock');
    await saveFields({ 'Math score': '130', 'Math max score': '200' });
    await pressButton(/^Math trend/);

    expect(listPlottedPercentages()).toEqual([65]);
  });

  it('rejects a score of 210 with a message', async () => {
    const app = await openNewTest();
    await saveFields({ 'Math score': '210', 'Math max score': '200' });

    expect(screen.getByRole('alert')).toHaveTextContent("Score can't be higher than 200.");
    expect((await app.readStoredData()).tests).toEqual([]);
  });
});

describe('acceptance check 6: two mock results with a target and deviation values', () => {
  const data = buildTestSeries([55, 58].map(deviation => ({ deviation, targetScore: 140 })));

  it('draws the target of 140 out of 200 as a line at 70%', async () => {
    await openMathTrend(data);
    const [targetLine] = listMarks('target-line');
    const yValues = targetLine.props.d.match(/(?<=,)[\d.]+/g);

    expect(yValues.map(toPercentage)).toEqual([70, 70]);
  });

  it('draws both deviation points', async () => {
    await openMathTrend(data);

    expect(listMarks('deviation-point')).toHaveLength(2);
  });
});

describe('the trend chart', () => {
  it('draws two deviation points for the values none, 55, none, 58', async () => {
    await openMathTrend(buildTestSeries([null, 55, null, 58].map(deviation => ({ deviation }))));

    expect(listMarks('deviation-point')).toHaveLength(2);
  });

  it('draws no target line if no result has a target', async () => {
    await openMathTrend(buildTestSeries([{}, {}]));

    expect(listMarks('target-line')).toEqual([]);
  });

  it('plots a score of 0 at 0%', async () => {
    await openMathTrend(buildTestSeries([100, 0, 200].map(score => ({ score }))));

    expect(listPlottedPercentages()).toEqual([50, 0, 100]);
  });

  it('draws the score line through the score points and no others', async () => {
    await openMathTrend(buildTestSeries([100, 0, 200].map(score => ({ score }))));
    // The earlier paths are the grid lines.
    const path = listMarks('score-line')[0]
      .queryAll(element => element.type === 'RNSVGPath')
      .at(-1);

    expect(path.props.d.match(/[\d.]+/g).map(Number)).toEqual(
      listScorePoints().flatMap(({ cx, cy }) => [cx, cy]),
    );
  });

  it('plots two results of one date side by side', async () => {
    const testIds = ['morning', 'afternoon'];
    await openMathTrend({
      tests: testIds.map(id => buildTest({ id })),
      testResults: testIds.map(testId => buildTestResult({ testId })),
    });
    const [first, second] = listScorePoints();

    expect(second.cx - first.cx).toBeGreaterThanOrEqual(44);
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

    expect(screen.getAllByText(/^Mock \d+$/)).toHaveLength(10);
  });
});
