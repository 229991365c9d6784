import { useAppData } from '../../../../context/StoreContext';
import { calculateTimeOfDay, listDayHours } from '../../../../domain/analysis/timeOfDay';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { AnalysisScope } from '../hooks/useAnalysisScope';
import { DistributionCard } from './DistributionCard';

export function TimeOfDayCard({ scope }: { scope: AnalysisScope }) {
  const { t } = useLocale();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const { minutesByHour, untimedRecordCount } = calculateTimeOfDay(
    scope.records,
    scope.period.range,
  );

  return (
    <DistributionCard
      title={t('analysis.timeOfDay')}
      color={scope.color}
      bars={listDayHours(dayStartHour).map(hour => ({
        key: String(hour),
        title: t('analysis.hourRange', { startHour: hour, endHour: hour + 1 }),
        axisLabel: { text: t('analysis.hour', { hour }) },
        totalMinutes: minutesByHour.get(hour) ?? 0,
      }))}
      footnote={
        untimedRecordCount > 0
          ? t('analysis.untimedRecords', { count: untimedRecordCount })
          : undefined
      }
    />
  );
}
