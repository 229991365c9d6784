import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { ProgressPoint, SeriesName } from '../../../../../domain/books/progressSeries';
import { countDaysBetween } from '../../../../../domain/dates/localDate';
import { useTheme } from '../../../../../theme';
import {
  PLOT_HEIGHT,
  PLOT_INSET,
  PLOT_TOP,
  type ChartLayout,
  type LineStyles,
} from './chartLayout';

const DOT_RADIUS = 5;

interface ChartLinesProps {
  points: readonly ProgressPoint[];
  layout: ChartLayout;
  lineStyles: LineStyles;
}

export function ChartLines({ points, layout, lineStyles }: ChartLinesProps) {
  const { colors } = useTheme();
  const { actual, quota, forecast } = lineStyles;

  // Each item has an `x`, so that a series has no gaps for gifted-charts to fill with invented values.
  const listItems = (name: SeriesName) =>
    points.flatMap(({ date, [name]: value }) =>
      value === null ? [] : { x: countDaysBetween(layout.range.startDate, date), value },
    );

  return (
    <View aria-hidden style={styles.drawing}>
      {/* Numbered props, because LineChart does not redraw its lines when `dataSet` changes. */}
      <LineChart
        data={listItems('actual').map((item, index, items) => ({
          ...item,
          // An empty label would be replaced by `x`.
          label: ' ',
          hideDataPoint: index < items.length - 1,
        }))}
        color1={actual.color}
        thickness1={actual.thickness}
        dataPointsColor1={actual.color}
        dataPointsRadius1={DOT_RADIUS}
        data2={listItems('quota')}
        color2={quota.color}
        thickness2={quota.thickness}
        strokeDashArray2={quota.dashArray}
        hideDataPoints2
        data3={listItems('forecast')}
        color3={forecast.color}
        thickness3={forecast.thickness}
        strokeDashArray3={forecast.dashArray}
        hideDataPoints3
        width={layout.plotWidth}
        height={PLOT_HEIGHT}
        maxValue={layout.maxUnits}
        noOfSections={layout.sectionCount}
        xOffset={0}
        xScale={layout.dayWidth}
        initialSpacing={PLOT_INSET}
        // LineChart sizes its canvas from the item count and ignores `xScale`; this widens it enough.
        spacing={1}
        endSpacing={layout.plotWidth}
        disableScroll
        hideYAxisText
        yAxisLabelWidth={layout.yAxisWidth}
        yAxisExtraHeight={PLOT_TOP}
        yAxisThickness={0}
        xAxisColor={colors.border}
        rulesType="solid"
        rulesColor={colors.border}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
