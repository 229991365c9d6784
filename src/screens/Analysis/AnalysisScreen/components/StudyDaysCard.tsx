import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { StatRow } from '../../../../components/molecules/StatRow';
import { summarizePeriod } from '../../../../domain/analysis/periodTotals';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { calculateStreaks } from '../../../../domain/records/streak';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useLocale } from '../../../../i18n/LocaleContext';
import { Heatmap } from './Heatmap';

export function StudyDaysCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const { formatTitle } = usePeriodFormatters(scope);
  const { studyDayCount, bestDayMinutes } = summarizePeriod(scope);
  const { startDate, endDate } = scope.countedRange;
  const { longestDayCount } = calculateStreaks(scope.records, endDate, startDate);

  return (
    <Card>
      <CardHeader
        title={t('analysis.studyDays')}
        detail={scope.period.kind === 'all' ? t('analysis.allTime') : formatTitle()}
      />
      <StatRow
        stats={[
          { label: t('analysis.studied'), value: t('common.dayCount', { count: studyDayCount }) },
          { label: t('analysis.bestDay'), value: formatDuration(bestDayMinutes) },
          {
            label: t('analysis.longestStreak'),
            value: t('common.dayCount', { count: longestDayCount }),
          },
        ]}
      />
      <Divider />
      <Heatmap scope={scope} />
    </Card>
  );
}
