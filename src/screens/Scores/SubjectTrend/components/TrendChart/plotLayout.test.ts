import { MATH } from '../../../../../../test/builders';
import { buildTestSeries } from '../../../../../../test/builders/scores';
import { listScoredTests } from '../../../../../domain/scores/testHistory';
import { listTrendPoints } from '../../../../../domain/scores/trend';
import { calculatePlotLayout } from './plotLayout';

// A y of 10 is the top of an axis, and 190 its bottom.
function calculateLayout(results) {
  const points = listTrendPoints(listScoredTests(buildTestSeries(results)), MATH.id);
  return calculatePlotLayout(points, { min: 40, max: 80 }, 240);
}

it('steps the target line where the target percentage changes', () => {
  const layout = calculateLayout([
    { targetScore: 100, maxScore: 200 },
    { targetScore: 100, maxScore: 400 },
  ]);

  expect(layout.targetPath).toBe('M0,100 h120 L120,145 h120');
});

it('breaks the target line at a result without a target', () => {
  const layout = calculateLayout([100, null, 100].map(targetScore => ({ targetScore })));

  expect(layout.targetPath).toBe('M0,100 h80 M160,100 h80');
});

it('positions each deviation value in the column of its result, on the deviation axis', () => {
  const layout = calculateLayout([null, 60, null, 80].map(deviation => ({ deviation })));

  expect(layout.deviationMarks).toEqual([null, { x: 90, y: 100 }, null, { x: 210, y: 10 }]);
});

it('fits a whole number of columns in the viewport of a long trend', () => {
  expect(calculateLayout(Array(26).fill({})).columnWidth).toBe(60);
});

it('assigns each result to one tile, newest first', () => {
  expect(calculateLayout(Array(26).fill({})).tiles).toEqual([
    { startIndex: 14, endIndex: 26 },
    { startIndex: 2, endIndex: 14 },
    { startIndex: 0, endIndex: 2 },
  ]);
});
