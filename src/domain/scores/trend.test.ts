import fc from 'fast-check';
import { ENGLISH, MATH } from '../../../test/builders';
import { buildTestSeries } from '../../../test/builders/scores';
import { listScoredTests } from './testHistory';
import { calculateDeviationAxis, listTrendPoints, summarizeTrend } from './trend';

const listMathPoints = results =>
  listTrendPoints(listScoredTests(buildTestSeries(results)), MATH.id);

const calculateAxis = deviations =>
  calculateDeviationAxis(listMathPoints(deviations.map(deviation => ({ deviation }))));

it('has no point for a test without the subject', () => {
  const points = listMathPoints([{}, { subjectId: ENGLISH.id }, {}]);

  expect(points.map(point => point.test.name)).toEqual(['Mock 1', 'Mock 3']);
});

describe('summarizeTrend', () => {
  it('compares results of different max scores as percentages', () => {
    const points = listMathPoints([
      { score: 45, maxScore: 50 },
      { score: 120, maxScore: 200 },
    ]);

    expect(summarizeTrend(points)).toMatchObject({
      bestPercentage: 90,
      averagePercentage: 75,
      percentageChange: -30,
    });
  });

  it('reports the change between the displayed 33.3% and 66.7%', () => {
    const points = listMathPoints([1, 2].map(score => ({ score, maxScore: 3 })));

    expect(summarizeTrend(points).percentageChange).toBe(33.4);
  });

  it('has no change for a single result', () => {
    expect(summarizeTrend(listMathPoints([{}])).percentageChange).toBeNull();
  });
});

describe('calculateDeviationAxis', () => {
  it.each([
    [[55, 58], { min: 40, max: 80 }],
    [[38.5, 58], { min: 30, max: 70 }],
    [[90], { min: 50, max: 90 }],
    [[20, 90], { min: 20, max: 100 }],
    [[null], null],
  ])('gives %j the axis %j', (deviations, expected) => {
    expect(calculateAxis(deviations)).toEqual(expected);
  });

  it('contains every deviation value', () => {
    const deviationArbitrary = fc.integer({ min: 200, max: 900 }).map(tenths => tenths / 10);

    fc.assert(
      fc.property(fc.array(deviationArbitrary, { minLength: 1 }), deviations => {
        const { min, max } = calculateAxis(deviations);

        expect(deviations.filter(value => value < min || value > max)).toEqual([]);
      }),
    );
  });
});
