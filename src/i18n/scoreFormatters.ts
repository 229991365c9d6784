import type { TestResult } from '../domain/scores/score';
import {
  calculatePercentage,
  roundPercentage,
  type ScoreFraction,
} from '../domain/scores/scoreMath';
import type { TestSheet } from '../domain/scores/testHistory';
import { useLocale } from './LocaleContext';

const OPTIONAL_RESULT_FIELDS = [
  'targetScore',
  'deviation',
  'targetDeviation',
  'classAverage',
  'rank',
] as const;

type OptionalResultField = (typeof OPTIONAL_RESULT_FIELDS)[number];

export function formatPercentage(percentage: number): string {
  return `${roundPercentage(percentage)}%`;
}

export function formatScorePercentage(fraction: ScoreFraction): string {
  return formatPercentage(calculatePercentage(fraction));
}

export function formatScore({ score, maxScore }: ScoreFraction): string {
  return `${score} / ${maxScore}`;
}

/** Formats `difference` as `+4`, `−4` or `±0`. */
export function formatDifference(difference: number): string {
  if (difference === 0) {
    return '±0';
  }
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

export function useScoreFormatters() {
  const { t, formatDate } = useLocale();

  /** `difference` is the score minus the target, in points. */
  function formatTargetDistance(difference: number): string {
    if (difference === 0) {
      return t('scores.targetDistance.equal');
    }
    const direction = difference > 0 ? 'above' : 'below';
    return t(`scores.targetDistance.${direction}`, { count: Math.abs(difference) });
  }

  /** Formats a difference of two percentages as `+3.1 pt`. */
  function formatPercentageChange(change: number): string {
    return t('scores.percentagePoints', { difference: formatDifference(change) });
  }

  /** Returns the date, then the exam year and the attempt number where they apply. */
  function listTestDetails({ date, examYear, attemptNumber }: TestSheet): string[] {
    return [
      formatDate(date, 'monthDayYear'),
      ...(examYear === null ? [] : [t('scores.examYearValue', { year: examYear })]),
      ...(attemptNumber === 1 ? [] : [t('scores.attempt', { attemptNumber })]),
    ];
  }

  /** Returns each of `fields` that `result` has, with its label. */
  function listResultDetails(
    result: Pick<TestResult, OptionalResultField>,
    fields: readonly OptionalResultField[] = OPTIONAL_RESULT_FIELDS,
  ): string[] {
    return fields
      .filter(field => result[field] !== null)
      .map(field => `${t(`scores.fields.${field}`)} ${result[field]}`);
  }

  return { formatTargetDistance, formatPercentageChange, listTestDetails, listResultDetails };
}
