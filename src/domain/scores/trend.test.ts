import fc from 'fast-check';
import { ENGLISH, MATH } from '../../../test/builders';
import { buildPastPaper, buildTestSeries, buildTestSheets } from '../../../test/builders/scores';
import { listTestSheets } from './testHistory';
import {
  calculateDeviationAxis,
  listTrendNames,
  listTrendPoints,
  listTrends,
  summarizeTrend,
} from './trend';

const listMathPoints = results =>
  listTrendPoints(listTestSheets(buildTestSeries(results)), MATH.id);

const calculateAxis = deviations =>
  calculateDeviationAxis(listMathPoints(deviations.map(deviation => ({ deviation }))));

it('has no point for a test without the subject', () => {
  const points = listMathPoints([{}, { subjectId: ENGLISH.id }, {}]);

  expect(points.map(point => point.test.name)).toEqual(['Mock 1', 'Mock 3']);
});

it.each([MATH.id, null])('has no point for a missing score in the trend of %p', subjectId => {
  const tests = listTestSheets(buildTestSeries([{}, { score: null }]));

  expect(listTrendPoints(tests, subjectId).map(point => point.test.name)).toEqual(['Mock 1']);
});

it('lists the total and then the subjects in their order', () => {
  const tests = buildTestSheets([{ results: [{ subjectId: ENGLISH.id, score: 70 }, {}] }]);

  expect(listTrends(tests, [ENGLISH, MATH])).toMatchObject([
    { subject: null, summary: { latestResult: { score: 200, maxScore: 400 } } },
    { subject: MATH, summary: { latestResult: { score: 130 } } },
    { subject: ENGLISH, summary: { latestResult: { score: 70 } } },
  ]);
});

it.each([
  [null, ['North Tech', 'Weekly quiz']],
  ['pastPaper', ['North Tech']],
])('offers the names of past papers and repeated names for the type %p', (testType, expected) => {
  const quiz = { name: 'Weekly quiz' };
  const points = listTrendPoints(buildTestSheets([buildPastPaper(), {}, quiz, quiz]), null);

  expect(listTrendNames(points, { testType, testName: null })).toEqual(expected);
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

  it.each([
    [
      'another type',
      [{ results: [{ score: 120 }] }, { type: 'regular', results: [{ score: 200 }] }, {}],
      5,
    ],
    [
      'another school',
      [
        buildPastPaper({ score: 400 }),
        buildPastPaper({ name: 'South', score: 800 }),
        buildPastPaper(),
      ],
      10,
    ],
    ['the only other type', [{ type: 'regular' }, {}], null],
    ['the only other school', [buildPastPaper({ name: 'South' }), buildPastPaper()], null],
  ])('does not compare with %s', (_description, tests, expected) => {
    const points = listTrendPoints(buildTestSheets(tests), MATH.id);

    expect(summarizeTrend(points).percentageChange).toBe(expected);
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
