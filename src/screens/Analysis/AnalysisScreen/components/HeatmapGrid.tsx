import { StyleSheet, View } from 'react-native';
import { AxisText, XAxis } from '../../../../components/charts/Axes';
import { Boxes } from '../../../../components/charts/Boxes';
import { Drawing } from '../../../../components/charts/Drawing';
import { TouchColumns, type ColumnSelection } from '../../../../components/charts/TouchColumns';
import { estimateLabelWidth, selectAxisLabels } from '../../../../components/charts/axisLabels';
import { getColumnPosition } from '../../../../components/charts/plotGeometry';
import { useToday } from '../../../../context/TodayContext';
import type { HeatmapWeek } from '../../../../domain/analysis/heatmap';
import { isInRange } from '../../../../domain/dates/dateRange';
import { getMonth, getYear, listWeekdays } from '../../../../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../../../../domain/dates/timeUnits';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { applyOpacity, spacing } from '../../../../theme';
import { useHeatmapColor } from '../hooks/useHeatmapColor';

const CELL_SIZE_RATIO = 0.84;
const FUTURE_OPACITY = 0.4;
const LABEL_HEIGHT = 16;

interface HeatmapGridProps {
  weeks: readonly HeatmapWeek[];
  /** The number of columns that fill `width`; at least the number of `weeks`. */
  columnCount: number;
  width: number;
  hasYearLabels: boolean;
  selection: ColumnSelection;
}

/** Returns whether `week` contains the 7th, which makes it the first whole week of its month. */
function isFirstWeekOfMonth({ range }: HeatmapWeek): boolean {
  return isInRange(`${getMonth(range.startDate)}-07`, range);
}

/** A column of days per week. One week is one touch target, because a day is too small to tap. */
export function HeatmapGrid({
  weeks,
  columnCount,
  width,
  hasYearLabels,
  selection,
}: HeatmapGridProps) {
  const { t, formatDate, formatDuration, formatWeekday } = useLocale();
  const formatRange = useRangeFormatter();
  const getColor = useHeatmapColor();
  const today = useToday();
  const weekdayLabels = listWeekdays(useWeekStart()).map(weekday => formatWeekday(weekday));
  const labelWidth = Math.max(...weekdayLabels.map(estimateLabelWidth));
  const pitch = (width - labelWidth) / columnCount;
  const cellSize = pitch * CELL_SIZE_RATIO;
  const gridWidth = pitch * weeks.length;
  const getOffset = (index: number) => index * pitch + (pitch - cellSize) / 2;

  const cells = weeks.flatMap(({ days, firstDayIndex }, weekIndex) =>
    days.map(({ date, totalMinutes }, dayIndex) => ({
      x: getOffset(weekIndex),
      y: getOffset(firstDayIndex + dayIndex),
      width: cellSize,
      height: cellSize,
      color: date > today ? applyOpacity(getColor(0), FUTURE_OPACITY) : getColor(totalMinutes),
    })),
  );
  const columns = weeks.map(({ range, days, totalMinutes }) => ({
    key: range.startDate,
    label: t('analysis.heatmapWeek', {
      title: formatRange(range),
      duration: formatDuration(totalMinutes),
      count: days.filter(day => day.totalMinutes > 0).length,
    }),
  }));
  const monthLabels = weeks.flatMap((week, index) =>
    isFirstWeekOfMonth(week)
      ? {
          text: formatDate(week.range.startDate, 'month'),
          group: hasYearLabels ? getYear(week.range.startDate) : undefined,
          position: getColumnPosition(index, weeks.length),
        }
      : [],
  );

  return (
    <View testID="heatmap" style={styles.grid}>
      <View aria-hidden testID="y-axis">
        {weekdayLabels.map(
          (label, index) =>
            index % 2 === 0 && (
              <AxisText
                key={label}
                style={[styles.weekday, { top: (index + 0.5) * pitch - LABEL_HEIGHT / 2 }]}
              >
                {label}
              </AxisText>
            ),
        )}
      </View>
      <View style={{ marginLeft: labelWidth, width: gridWidth }}>
        <View style={{ height: pitch * DAYS_PER_WEEK }}>
          <Drawing>
            <Boxes testID="heatmap-cells" boxes={cells} radius={cellSize / 4} />
          </Drawing>
          <TouchColumns columns={columns} selection={selection} hasOutline />
        </View>
        <XAxis labels={selectAxisLabels(monthLabels, gridWidth)} width={gridWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: spacing.xs },
  weekday: { position: 'absolute', lineHeight: LABEL_HEIGHT },
});
