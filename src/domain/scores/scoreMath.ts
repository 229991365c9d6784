import { sumBy } from '../collections/aggregate';
import type { ScoredResult } from './score';

export type ScoreFraction = Pick<ScoredResult, 'score' | 'maxScore'>;

/** Rounds to the one decimal that is displayed. Only a full score rounds to 100. */
export function roundPercentage(percentage: number): number {
  const rounded = Math.round(percentage * 10) / 10;
  return roundPoints(percentage) < 100 ? Math.min(rounded, 99.9) : rounded;
}

/** Removes the floating-point error from a sum or difference of decimal scores. */
export function roundPoints(points: number): number {
  return Math.round(points * 1e6) / 1e6;
}

export function calculatePercentage({ score, maxScore }: ScoreFraction): number {
  return (score * 100) / maxScore;
}

export function calculateTargetPercentage({ targetScore, maxScore }: ScoredResult): number | null {
  return targetScore === null ? null : calculatePercentage({ score: targetScore, maxScore });
}

/** Returns `score - targetScore` in points, or null if there is no target. */
export function calculateTargetDifference({ score, targetScore }: ScoredResult): number | null {
  return targetScore === null ? null : roundPoints(score - targetScore);
}

export function sumPoints(values: readonly number[]): number {
  return roundPoints(sumBy(values, points => points));
}
