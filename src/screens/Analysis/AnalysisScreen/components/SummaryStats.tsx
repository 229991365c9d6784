import { useDeferredValue, useMemo } from 'react';
import { StatRow, type Stat } from '../../../../components/molecules/StatRow';
import type { PeriodSummary } from '../../../../domain/analysis/periodTotals';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { isInRange } from '../../../../domain/dates/dateRange';
import { calculateCompletionRate } from '../../../../domain/plans/completionRate';
import { getPlausibleRange } from '../../../../domain/records/recordSelection';
import { calculateStreaks } from '../../../../domain/records/streak';
import { usePlanData } from '../../../../hooks/usePlanData';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatRatio } from '../formatRatio';

/** Returns null if the period has no plan up to today. */
function usePlanCompletionStat(scope: AnalysisScope): Stat | null {
  const { t } = useLocale();
  // The first rate of a long period reads each of its plans, which must not delay the chart.
  const { period, subjectId, today } = useDeferredValue(scope);
  const planData = usePlanData();
  // The range of All starts at the first record, and a plan can be older.
  const { startDate, endDate } = period.kind === 'all' ? getPlausibleRange(today) : period.range;
  const rate = useMemo(
    () => calculateCompletionRate(planData, { startDate, endDate }, today, subjectId),
    [planData, startDate, endDate, today, subjectId],
  );

  return rate === null ? null : { label: t('plans.completionRate'), value: formatRatio(rate) };
}

interface SummaryStatsProps {
  scope: AnalysisScope;
  summary: PeriodSummary;
}

export function SummaryStats({ scope, summary }: SummaryStatsProps) {
  const { t, formatDuration } = useLocale();
  const { dailyAverageMinutes, studyDayCount, dayCount } = summary;
  const planCompletionStat = usePlanCompletionStat(scope);
  const daysStat = isInRange(scope.today, scope.period.range)
    ? {
        label: t('analysis.streak'),
        value: t('common.dayCount', {
          count: calculateStreaks(scope.records, scope.today).currentDayCount,
        }),
      }
    : {
        label: t('analysis.daysStudied'),
        value: t('analysis.studyDayRatio', { studyDayCount, dayCount }),
      };

  return (
    <StatRow
      stats={[
        { label: t('analysis.dailyAverage'), value: formatDuration(dailyAverageMinutes) },
        ...(planCompletionStat ? [planCompletionStat] : []),
        daysStat,
      ]}
    />
  );
}
