import { useNavigation } from '@react-navigation/native';
import { Stack } from '../../../../components/atoms/Stack';
import type { StudyBar } from '../../../../components/charts/BarPlot';
import type { ChartLink } from '../../../../components/charts/ChartDetails';
import { STROKES } from '../../../../components/charts/Drawing';
import { Legend } from '../../../../components/charts/Legend';
import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import { getBucketUnit } from '../../../../domain/analysis/buckets';
import { countDaysInRange, intersectRanges } from '../../../../domain/dates/dateRange';
import { useStudyBars, type DatedStudyBar } from '../../../../hooks/useStudyBars';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useTheme } from '../../../../theme';
import type { PeriodControlProps } from '../hooks/useAnalysisScope';
import { useHistoryLink } from '../hooks/useHistoryLink';

function GoalLegend({ bars }: { bars: readonly StudyBar[] }) {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const targets = bars.flatMap(bar => bar.goalMinutes || []);

  if (targets.length === 0) {
    return null;
  }
  const start = formatDuration(Math.min(...targets));
  const end = formatDuration(Math.max(...targets));
  const duration = start === end ? start : t('analysis.valueRange', { start, end });
  const count = bars.filter(bar => bar.goalMinutes && bar.totalMinutes >= bar.goalMinutes).length;
  const label =
    count > 0
      ? t('analysis.goalLineMet', { duration, count })
      : t('analysis.goalLine', { duration });

  return (
    <Legend items={[{ label, lineStyle: { ...STROKES.reference, color: colors.textSecondary } }]} />
  );
}

export function PeriodChart({
  scope,
  height,
  onSelectPeriod,
}: PeriodControlProps & { height: number }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const getHistoryLink = useHistoryLink(scope.subjectId);
  const bars = useStudyBars(scope);
  const unit = getBucketUnit(scope.period);

  function getLinks({ range, totalMinutes }: DatedStudyBar) {
    const countedRange = intersectRanges(range, scope.historyRange);
    const kind = unit === 'day' ? 'week' : unit;
    const links: ChartLink[] = totalMinutes > 0 ? [getHistoryLink(countedRange)] : [];
    if (unit === 'day') {
      links.push({
        label: t('analysis.reviewDay'),
        onPress: () => navigation.navigate('DayReview', { date: range.startDate }),
      });
    }
    if (kind !== scope.period.kind && countDaysInRange(countedRange) > 0) {
      links.push({
        label: t(`analysis.open.${kind}`),
        onPress: () => onSelectPeriod({ kind, date: range.startDate }),
      });
    }
    return links;
  }

  return (
    <Stack gap="sm">
      <StudyBarChart bars={bars} height={height} getLinks={getLinks} />
      <GoalLegend bars={bars} />
    </Stack>
  );
}
