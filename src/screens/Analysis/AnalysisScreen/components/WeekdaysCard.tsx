import { useAppData } from '../../../../context/StoreContext';
import {
  calculateWeekdayAverages,
  getAveragingRange,
} from '../../../../domain/analysis/weekdayAverages';
import { listWeekdays } from '../../../../domain/dates/localDate';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { AnalysisScope } from '../hooks/useAnalysisScope';
import { DistributionCard } from './DistributionCard';

export function WeekdaysCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatWeekday } = useLocale();
  const formatRange = useRangeFormatter();
  const weekStartsOn = useAppData(data => data.settings.weekStartsOn);
  const range = getAveragingRange(scope.period, scope.historyRange);
  const minutesByWeekday = calculateWeekdayAverages(scope.records, range);
  const bars = listWeekdays(weekStartsOn).map(weekday => ({
    key: String(weekday),
    title: formatWeekday(weekday, 'weekdayLong'),
    axisLabel: { text: formatWeekday(weekday) },
    totalMinutes: minutesByWeekday.get(weekday) ?? 0,
  }));
  const hasData = bars.some(bar => bar.totalMinutes > 0);

  return (
    <DistributionCard
      title={t('analysis.byWeekday')}
      color={scope.color}
      bars={bars}
      footnote={hasData ? t('analysis.averageOver', { range: formatRange(range) }) : undefined}
    />
  );
}
