import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { WidthMeasurer } from '../../../../components/atoms/WidthMeasurer';
import { ChartDetails } from '../../../../components/charts/ChartDetails';
import { useColumnSelection } from '../../../../components/charts/TouchColumns';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { getHeatmapRange, listHeatmapWeeks } from '../../../../domain/analysis/heatmap';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { getElapsedRange } from '../../../../domain/dates/dateRange';
import { getYear } from '../../../../domain/dates/localDate';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { HEAT_LEVELS } from '../../../../theme';
import { useHeatmapColor } from '../hooks/useHeatmapColor';
import { useHistoryLink } from '../hooks/useHistoryLink';
import { HeatmapGrid } from './HeatmapGrid';

/** More weeks are split into two grids, which keeps the cells legible. */
const MAX_COLUMN_COUNT = 27;

/** The days up to the end of the period, shaded by study time. Tapping a week shows its values. */
export function Heatmap({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration, formatRelativeDate } = useLocale();
  const { formatEmptyReason } = usePeriodFormatters(scope);
  const formatRange = useRangeFormatter();
  const getColor = useHeatmapColor();
  const getHistoryLink = useHistoryLink(scope.subjectId);
  const weekStartsOn = useWeekStart();
  const selection = useColumnSelection();
  const { period, today } = scope;
  const range = getHeatmapRange(period, today, weekStartsOn);
  const weeks = listHeatmapWeeks(scope.records, range, weekStartsOn);
  const selectedWeek = weeks.find(week => week.range.startDate === selection.selectedKey);
  const gridIndexes = weeks.length > MAX_COLUMN_COUNT ? [0, 1] : [0];
  const columnCount = Math.ceil(weeks.length / gridIndexes.length);

  if (weeks.every(week => week.totalMinutes === 0)) {
    return <EmptyChart reason={formatEmptyReason()} />;
  }
  return (
    <Stack gap="sm">
      {period.kind !== 'year' && (
        <Caption>
          {t('analysis.heatmapRange', {
            weekCount: weeks.length,
            date: formatRange({ ...range, startDate: range.endDate }),
          })}
        </Caption>
      )}
      <WidthMeasurer>
        {width =>
          gridIndexes.map(index => (
            <HeatmapGrid
              key={index}
              weeks={weeks.slice(index * columnCount, (index + 1) * columnCount)}
              columnCount={columnCount}
              width={width}
              hasYearLabels={getYear(range.startDate) !== getYear(range.endDate)}
              selection={selection}
            />
          ))
        }
      </WidthMeasurer>
      <Row aria-hidden wrap justify="flex-end">
        {HEAT_LEVELS.map(({ minMinutes }) => (
          <Stack key={minMinutes} gap="xs">
            <View style={[styles.swatch, { backgroundColor: getColor(minMinutes) }]} />
            <Caption preset="axis">
              {t('analysis.atLeast', { duration: formatDuration(minMinutes) })}
            </Caption>
          </Stack>
        ))}
      </Row>
      {selectedWeek && (
        <ChartDetails
          title={formatRange(selectedWeek.range)}
          totalMinutes={selectedWeek.totalMinutes}
          rows={selectedWeek.days.map(({ date, totalMinutes }) => ({
            key: date,
            label: formatRelativeDate(date, today),
            color: getColor(totalMinutes),
            minutes: totalMinutes,
          }))}
          links={
            selectedWeek.totalMinutes > 0
              ? [getHistoryLink(getElapsedRange(selectedWeek.range, today))]
              : []
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { minWidth: 44, height: 8, borderRadius: 3 },
});
