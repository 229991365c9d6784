import type { SubjectComparison } from '../../domain/plans/planComparison';
import { useLocale } from '../../i18n/LocaleContext';
import { MeterRow } from '../molecules/MeterRow';
import { PagedList } from '../molecules/PagedList';

interface ComparisonMeterProps extends SubjectComparison {
  /** The minutes of a full bar if nothing is planned. Defaults to `actualMinutes`. */
  scaleMinutes?: number;
  /** False omits the planned time, where no subject has any. */
  hasDetail?: boolean;
}

/** A subject's actual minutes against its planned minutes. */
export function ComparisonMeter({
  subject,
  plannedMinutes,
  actualMinutes,
  scaleMinutes = actualMinutes,
  hasDetail = true,
}: ComparisonMeterProps) {
  const { t, formatDuration } = useLocale();
  const isPlanned = plannedMinutes > 0;
  const detail = isPlanned
    ? t('plans.ofPlanned', { planned: formatDuration(plannedMinutes) })
    : t('plans.notPlanned');

  return (
    <MeterRow
      label={subject.name}
      color={subject.color}
      value={formatDuration(actualMinutes)}
      detail={hasDetail ? detail : undefined}
      progress={actualMinutes / (isPlanned ? plannedMinutes : scaleMinutes)}
    />
  );
}

/** The bars of unplanned study are scaled to the longest study among `comparisons`. */
export function ComparisonMeterList({
  comparisons,
}: {
  comparisons: readonly SubjectComparison[];
}) {
  const scaleMinutes = Math.max(...comparisons.map(({ actualMinutes }) => actualMinutes));
  const hasPlans = comparisons.some(({ plannedMinutes }) => plannedMinutes > 0);

  return (
    <PagedList items={comparisons} initialCount={8}>
      {visibleComparisons =>
        visibleComparisons.map(comparison => (
          <ComparisonMeter
            key={comparison.subject.id}
            scaleMinutes={scaleMinutes}
            hasDetail={hasPlans}
            {...comparison}
          />
        ))
      }
    </PagedList>
  );
}
