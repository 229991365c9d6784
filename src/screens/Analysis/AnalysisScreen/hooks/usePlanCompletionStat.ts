import { useMemo } from 'react';
import type { Stat } from '../../../../components/molecules/StatRow';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { calculateCompletionRate } from '../../../../domain/plans/completionRate';
import { getPlausibleRange } from '../../../../domain/records/recordSelection';
import { usePlanData } from '../../../../hooks/usePlanData';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatRatio } from '../formatRatio';

/** Returns null if the period has no plan up to today. */
export function usePlanCompletionStat({ period, subjectId, today }: AnalysisScope): Stat | null {
  const { t } = useLocale();
  const planData = usePlanData();
  // The range of All starts at the first record, and a plan can be older.
  const { startDate, endDate } = period.kind === 'all' ? getPlausibleRange(today) : period.range;
  const rate = useMemo(
    () => calculateCompletionRate(planData, { startDate, endDate }, today, subjectId),
    [planData, startDate, endDate, today, subjectId],
  );

  return rate === null ? null : { label: t('plans.completionRate'), value: formatRatio(rate) };
}
