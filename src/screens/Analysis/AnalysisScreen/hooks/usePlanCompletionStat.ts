import { useMemo } from 'react';
import type { Stat } from '../../../../components/molecules/StatRow';
import { useToday } from '../../../../context/TodayContext';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { calculateCompletionRate } from '../../../../domain/plans/completionRate';
import { usePlanData } from '../../../../hooks/usePlanData';
import { useLocale } from '../../../../i18n/LocaleContext';

/** Returns null if `range` has no plan up to today. */
export function usePlanCompletionStat(
  { startDate, endDate }: DateRange,
  subjectId: string | null,
): Stat | null {
  const { t } = useLocale();
  const planData = usePlanData();
  const today = useToday();
  const rate = useMemo(
    () => calculateCompletionRate(planData, { startDate, endDate }, today, subjectId),
    [planData, startDate, endDate, today, subjectId],
  );
  return rate === null
    ? null
    : { label: t('plans.completionRate'), value: `${Math.round(rate * 100)}%` };
}
