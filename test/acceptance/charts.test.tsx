import { buildStudyRecord, ENGLISH, MATH, YESTERDAY } from '../builders';
import { buildGoalRule, buildMinutesGoal } from '../builders/goals';
import { buildTestSeries } from '../builders/scores';
import { openBookDetail } from '../flows/books';
import { listBarMinutes, listLineValues, listYAxisLabels, readTrend } from '../flows/charts';
import { openTestsTab } from '../flows/scores';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

function openHome(overridesList, otherData = {}) {
  const records = overridesList.map(overrides => buildStudyRecord(overrides));
  return renderApp({ data: { subjects: [MATH, ENGLISH], records, ...otherData } });
}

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

  it.each([
    [45, ['0分', '15分', '30分', '45分']],
    [150, ['0時間', '1時間', '2時間', '3時間']],
  ])('have a Japanese axis for %i minutes', async (minutes, expectedLabels) => {
    await openHome([{ minutes }], { settings: { language: 'ja' } });

    expect(listYAxisLabels()).toEqual(expectedLabels);
  });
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
