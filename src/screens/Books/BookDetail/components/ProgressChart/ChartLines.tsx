import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { ColorDot } from '../../../../../components/atoms/ColorDot';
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
  const lastActual = points
    .flatMap(({ date, actual: units }) => (units === null ? [] : { date, units }))
    .at(-1);

  return (
    <View aria-hidden style={styles.drawing}>
      {/* Numbered props, because LineChart does not redraw its lines when `dataSet` changes. */}
      <LineChart
        // An empty label would be replaced by `x`.
        data={listItems('actual').map(item => ({ ...item, label: ' ' }))}
        color1={actual.color}
        thickness1={actual.thickness}
        data2={listItems('quota')}
        color2={quota.color}
        thickness2={quota.thickness}
        strokeDashArray2={quota.dashArray}
        data3={listItems('forecast')}
        color3={forecast.color}
        thickness3={forecast.thickness}
        strokeDashArray3={forecast.dashArray}
        hideDataPoints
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
      {/* LineChart omits its own data point near the right edge. */}
      {lastActual && (
        <View
          style={[
            styles.dot,
            {
              left: layout.getX(lastActual.date),
              top: PLOT_TOP + PLOT_HEIGHT * (1 - lastActual.units / layout.maxUnits),
            },
          ]}
        >
          <ColorDot color={actual.color} size={2 * DOT_RADIUS} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  dot: { position: 'absolute', margin: -DOT_RADIUS },
});
