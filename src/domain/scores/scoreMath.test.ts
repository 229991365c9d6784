import { buildTestResult } from '../../../test/builders/scores';
import {
  calculatePercentage,
  calculateTargetDifference,
  calculateTargetPercentage,
  roundPercentage,
  sumPoints,
} from './scoreMath';

it.each([
  [130, 200, 65],
  [0, 200, 0],
  [199, 200, 99.5],
  [2999, 3000, 99.9],
  [3000, 3000, 100],
  [100, 150, 66.7],
])('rounds %d out of %d to %d%%', (score, maxScore, expected) => {
  expect(roundPercentage(calculatePercentage({ score, maxScore }))).toBe(expected);
});

it.each([
  [140, 70],
  [0, 0],
  [null, null],
])('converts a target of %p out of 200 to the percentage %p', (targetScore, expected) => {
  expect(calculateTargetPercentage(buildTestResult({ targetScore }))).toBe(expected);
});

it.each([
  [144, 140, 4],
  [70.1, 70.3, -0.2],
  [10, 0, 10],
  [10, null, null],
])('gives a score of %p and a target of %p the difference %p', (score, targetScore, expected) => {
  expect(calculateTargetDifference(buildTestResult({ score, targetScore }))).toBe(expected);
});

it('sums decimal scores without floating-point error', () => {
  expect(sumPoints([0.1, 0.2])).toBe(0.3);
});
