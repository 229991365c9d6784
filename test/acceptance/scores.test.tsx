import { screen } from '@testing-library/react-native';
import { buildTestSeries } from '../builders/scores';
import { pressButton, selectOption } from '../interactions';
import { readTrend } from '../steps/charts';
import { listPlottedPercentages, openMathTrend, openNewTest, saveFields } from '../steps/scores';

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

    expect(readTrend().targetLines).toEqual([[70, 70, 70, 70]]);
  });

  it('draws both deviation points', async () => {
    await openMathTrend(data);

    expect(readTrend().deviations).toEqual([55, 58]);
  });
});
