import { isCalendarKind } from '../domain/analysis/period';
import type { AnalysisScope } from '../domain/analysis/scope';
import { getMonthLists } from '../domain/collections/monthlyLists';
import { countDaysInRange, isInRange } from '../domain/dates/dateRange';
import { useLocale } from '../i18n/LocaleContext';
import { useRangeFormatter } from './useRangeFormatter';

/** Returns the functions that describe the period of `scope`. */
export function usePeriodFormatters({ period, records, subjectId, today }: AnalysisScope) {
  const { t, formatDate, formatDuration } = useLocale();
  const formatRange = useRangeFormatter();
  const { kind, range } = period;

  function formatTitle({ includesYear = false } = {}): string {
    return kind === 'month' || kind === 'year'
      ? formatDate(range.startDate, kind === 'month' ? 'monthYear' : 'year')
      : formatRange(range, { includesYear });
  }

  /** Returns a `change` such as `+1h`, and a `comparison` such as `vs prior week`. */
  function formatChange(changeMinutes: number) {
    return {
      change:
        changeMinutes === 0
          ? t('analysis.noChange')
          : `${changeMinutes > 0 ? '+' : '−'}${formatDuration(Math.abs(changeMinutes))}`,
      comparison: isCalendarKind(kind)
        ? t(`analysis.${isInRange(today, range) ? 'versusElapsed' : 'versusPrior'}.${kind}`)
        : t('analysis.versusPriorDays', { count: countDaysInRange(range) }),
    };
  }

  function formatEmptyReason(): string {
    if (getMonthLists(records).length > 0) {
      return t('analysis.emptyReasons.period');
    }
    return t(`analysis.emptyReasons.${subjectId === null ? 'noRecords' : 'subject'}`);
  }

  return { formatTitle, formatChange, formatEmptyReason };
}
