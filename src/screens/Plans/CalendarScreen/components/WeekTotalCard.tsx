import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { PlannedTimeBar } from '../../../../components/organisms/PlannedTimeBar';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { listSubjectComparisons, sumComparisons } from '../../../../domain/plans/planComparison';
import { useGoalTarget } from '../../../../hooks/useGoalTarget';
import { usePlanData } from '../../../../hooks/usePlanData';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';

/** The planned time of `week` by subject, against the weekly goal. */
export function WeekTotalCard({ week }: { week: DateRange }) {
  const { t, formatDuration } = useLocale();
  const comparisons = listSubjectComparisons(usePlanData(), week, useSubjectLookup());
  const targetMinutes = useGoalTarget('weeklyMinutes', null)(week.endDate);
  const { plannedMinutes } = sumComparisons(comparisons);

  return (
    <Card>
      <CardHeader
        title={
          plannedMinutes > 0
            ? t('plans.week.planned', { duration: formatDuration(plannedMinutes) })
            : t('plans.week.empty')
        }
        detail={
          targetMinutes > 0
            ? t('plans.week.goal', { duration: formatDuration(targetMinutes) })
            : undefined
        }
      />
      <PlannedTimeBar comparisons={comparisons} targetMinutes={targetMinutes} />
      {plannedMinutes === 0 && <Caption>{t('plans.week.emptyHint')}</Caption>}
    </Card>
  );
}
