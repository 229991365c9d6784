import { screen } from '@testing-library/react-native';
import { ENGLISH, YESTERDAY } from '../builders';
import { buildGoalRule, buildMinutesGoal } from '../builders/goals';
import { buildTestSeries } from '../builders/scores';
import { pressButton, selectOption } from '../interactions';
import { openAnalysis, openHome } from '../steps/analysis';
import { openBookDetail } from '../steps/books';
import {
  listBarMinutes,
  listLineValues,
  listGridVertices,
  listXAxisLabels,
  listYAxisLabels,
  readHeatmap,
  readTrend,
} from '../steps/charts';
import { openTestsTab } from '../steps/scores';

describe('the study bars', () => {
  it('are as high as the minutes of all subjects', async () => {
    await openHome([
      { date: YESTERDAY, minutes: 20 },
      { minutes: 45 },
      { minutes: 25, subjectId: ENGLISH.id },
    ]);

    expect(listBarMinutes()).toEqual([0, 0, 0, 0, 0, 20, 70]);
  });

  it('have a goal line that starts with the goal and steps with its target', async () => {
    const rules = [
      buildGoalRule({ effectiveDate: '2027-01-06', targetMinutes: 120 }),
      buildGoalRule({ effectiveDate: '2027-01-08', targetMinutes: 300 }),
    ];
    await openHome([{}], { goals: [buildMinutesGoal({ rules })] });

    expect(listLineValues('goal')).toEqual([120, 120, 120, 120, 300, 300]);
  });

  it('have gridlines that span the plot with one bar', async () => {
    await openAnalysis([{ minutes: 60 }]);
    await selectOption('All');

    expect(listBarMinutes()).toEqual([60]);
    // The content is 600 points wide, less 66 for the card and 29.5 for the value axis.
    expect(new Set(listGridVertices().map(({ x }) => x))).toEqual(new Set([0, 504.5]));
  });

  it('name the years on an axis that covers several', async () => {
    await openAnalysis([{ date: '2026-11-10' }]);
    await selectOption('All');

    expect(listXAxisLabels()).toEqual(['Nov\n2026', 'Dec', 'Jan\n2027']);
  });

  it.each([
    [45, ['0分', '15分', '30分', '45分']],
    [150, ['0時間', '1時間', '2時間', '3時間']],
  ])('have a Japanese axis for %i minutes', async (minutes, expectedLabels) => {
    await openHome([{ minutes }], { settings: { language: 'ja' } });

    expect(listYAxisLabels()).toEqual(expectedLabels);
  });
});

describe('the running total', () => {
  beforeEach(async () => {
    await openAnalysis([
      { date: '2026-12-29', minutes: 20 },
      { date: '2027-01-03', minutes: 100 },
      { date: '2027-01-04', minutes: 30 },
      { date: YESTERDAY, minutes: 45 },
    ]);
    await selectOption('Running total');
  });

  it('draws the week so far against the prior week from its first record', () => {
    expect(listLineValues('total')).toEqual([30, 30, 30, 75, 75]);
    expect(listLineValues('prior')).toEqual([20, 20, 20, 20, 20, 120]);
  });

  it('shows the values of a tapped day', async () => {
    await pressButton('Yesterday: Running total 1h 15m, Prior week 20m');

    expect(screen.getByText('Prior week').parent).toHaveTextContent('Prior week20m');
  });
});

describe('the heatmap', () => {
  it('shades each day by its minutes', async () => {
    await openAnalysis([
      { date: '2027-01-04', minutes: 30 },
      { date: '2027-01-06', minutes: 400 },
    ]);

    expect(readHeatmap().colors.slice(-7, -4)).toEqual(['#E6F4C4', '#F0F1F6', '#6FA224']);
  });

  it.each([
    [1, ['Mon', 'Wed', 'Fri', 'Sun']],
    [0, ['Sun', 'Tue', 'Thu', 'Sat']],
  ])(
    'labels the weekdays of a week that starts on day %i',
    async (weekStartsOn, expectedLabels) => {
      await openAnalysis([{}], { settings: { weekStartsOn } });

      expect(readHeatmap().weekdayLabels).toEqual(expectedLabels);
    },
  );
});

it('draws the progress, the quota and the forecast of a book', async () => {
  await openBookDetail({ pass: { totalUnits: 40 }, unitsByDate: { [YESTERDAY]: 10 } });

  expect(['actual', 'quota', 'forecast'].map(listLineValues)).toEqual([
    [0, 10, 10],
    [0, 10, 20, 30, 40],
    [10, 25, 40],
  ]);
});

describe('the score trend', () => {
  async function openTrend(results) {
    await openTestsTab(buildTestSeries(results));
    await pressButton(/^Math trend/);
  }

  it('draws its line through its marks', async () => {
    await openTrend([100, 0, 200].map(score => ({ score })));

    expect(readTrend()).toMatchObject({ percentages: [50, 0, 100], scoreLines: [[50, 0, 100]] });
  });

  it('interpolates no deviation value', async () => {
    await openTrend([null, 55, null, 58, null].map(deviation => ({ deviation })));

    expect(readTrend().deviations).toEqual([55, 58]);
  });

  it('steps the target line between targets, and breaks it at a result without one', async () => {
    await openTrend([100, 140, null, 160, null, 120].map(targetScore => ({ targetScore })));

    expect(readTrend().targetLines).toEqual([
      [50, 50, 70, 70],
      [80, 80],
      [60, 60],
    ]);
  });
});
