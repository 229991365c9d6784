import type { SubjectComparison } from '../../domain/plans/planComparison';
import { useLocale } from '../../i18n/LocaleContext';
import { MeterRow } from '../molecules/MeterRow';

/** A subject's actual minutes against its planned minutes. Unplanned study fills the bar. */
export function ComparisonMeter({ subject, plannedMinutes, actualMinutes }: SubjectComparison) {
  const { t, formatDuration } = useLocale();
  const isPlanned = plannedMinutes > 0;

  return (
    <MeterRow
      label={subject.name}
      color={subject.color}
      value={formatDuration(actualMinutes)}
      detail={
        isPlanned
          ? t('plans.ofPlanned', { planned: formatDuration(plannedMinutes) })
          : t('plans.notPlanned')
      }
      progress={isPlanned ? actualMinutes / plannedMinutes : 1}
    />
  );
}
