import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { StatRow } from '../../../../components/molecules/StatRow';
import { useToday } from '../../../../context/TodayContext';
import { getHeatmapRange, listHeatmapWeeks } from '../../../../domain/analysis/heatmap';
import { calculateStreaks } from '../../../../domain/records/streak';
import { listStudyDays } from '../../../../domain/records/studyTotals';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { AnalysisScope } from '../hooks/useAnalysisScope';
import { Heatmap } from './Heatmap';

export function StudyDaysCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDate, formatDuration } = useLocale();
  const today = useToday();
  const weekStartsOn = useWeekStart();
  const { period, records } = scope;
  const range = getHeatmapRange(period, scope.historyRange, weekStartsOn);
  const weeks = listHeatmapWeeks(records, range, weekStartsOn);
  const studyDays = listStudyDays(records, range);
  const maxDayMinutes = Math.max(0, ...studyDays.map(day => day.totalMinutes));
  const { longestDayCount } = calculateStreaks(records, today);

  return (
    <Card>
      <CardHeader
        title={t('analysis.studyDays')}
        detail={
          period.kind === 'year'
            ? formatDate(range.startDate, 'year')
            : t('analysis.weekCount', { weekCount: weeks.length })
        }
      />
      {studyDays.length === 0 ? <EmptyChart /> : <Heatmap weeks={weeks} scope={scope} />}
      <Divider />
      <StatRow
        stats={[
          {
            label: t('analysis.studied'),
            value: t('common.dayCount', { count: studyDays.length }),
          },
          { label: t('analysis.bestDay'), value: formatDuration(maxDayMinutes) },
          {
            label: t('analysis.longestStreak'),
            value: t('common.dayCount', { count: longestDayCount }),
          },
        ]}
      />
    </Card>
  );
}
