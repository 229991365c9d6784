import { useNavigation } from '@react-navigation/native';
import { Stack } from '../../../../components/atoms/Stack';
import type { ChartLink } from '../../../../components/charts/ChartDetails';
import { STROKES } from '../../../../components/charts/Drawing';
import { Legend } from '../../../../components/charts/Legend';
import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import { getBucketUnit } from '../../../../domain/analysis/periodTotals';
import { useGoalTarget } from '../../../../hooks/useGoalTarget';
import { useStudyBars, type DatedStudyBar } from '../../../../hooks/useStudyBars';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useTheme } from '../../../../theme';
import type { AnalysisScope } from '../hooks/useAnalysisScope';

const CHART_HEIGHT = 140;

export function PeriodChart({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { period, records, subjectId } = scope;
  const unit = getBucketUnit(period);
  const bars = useStudyBars(records, period.range, unit);
  const getGoalTarget = useGoalTarget('dailyMinutes', subjectId);
  const hasGoalLine = unit === 'day' && bars.some(bar => bar.totalMinutes > 0);
  const goalMinutes = hasGoalLine ? getGoalTarget(period.range.endDate) || undefined : undefined;

  function getLinks({ range, totalMinutes }: DatedStudyBar) {
    const links: ChartLink[] = [];
    if (totalMinutes > 0) {
      links.push({
        label: t('analysis.seeRecords'),
        onPress: () => navigation.navigate('History', { range, subjectId: subjectId ?? undefined }),
      });
    }
    if (unit === 'day') {
      links.push({
        label: t('analysis.reviewDay'),
        onPress: () => navigation.navigate('DayReview', { date: range.startDate }),
      });
    }
    return links;
  }

  return (
    <Stack gap="sm">
      <StudyBarChart
        bars={
          hasGoalLine
            ? bars.map(bar => ({ ...bar, goalMinutes: getGoalTarget(bar.range.startDate) }))
            : bars
        }
        height={CHART_HEIGHT}
        getLinks={getLinks}
      />
      {goalMinutes !== undefined && (
        <Legend
          items={[
            {
              lineStyle: { ...STROKES.reference, color: colors.textSecondary },
              label: t('analysis.goalLineMet', {
                duration: formatDuration(goalMinutes),
                count: bars.filter(bar => bar.totalMinutes >= goalMinutes).length,
              }),
            },
          ]}
        />
      )}
    </Stack>
  );
}
