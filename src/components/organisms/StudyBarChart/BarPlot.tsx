import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { applyOpacity, LIMITED_FONT_SCALE, useTheme } from '../../../theme';
import { Caption } from '../../atoms/Caption';
import { BarColumn, X_AXIS_HEIGHT } from './BarColumn';
import { calculatePlotLayout } from './plotLayout';
import type { StudyBar } from './types';

/** gifted-charts draws its top rule this far below the top of its container. */
const PLOT_TOP = 10;
/** The gap under a segment is taken from its height, so a thinner segment has none. */
const MIN_HEIGHT_WITH_GAP = 3;
const UNSELECTED_OPACITY = 0.4;

export interface BarPlotOptions {
  /** The height of the plot area. */
  height: number;
  /** Draws a dashed line at this value. */
  goalMinutes?: number;
  /** The colour of bars that have no segments. */
  color?: string;
}

interface BarPlotProps extends BarPlotOptions {
  bars: readonly StudyBar[];
  width: number;
  selectedKey?: string;
  onSelect(key: string): void;
}

export function BarPlot({
  bars,
  width,
  height,
  goalMinutes,
  color,
  selectedKey,
  onSelect,
}: BarPlotProps) {
  const { colors } = useTheme();
  const { maxMinutes, sectionCount, tickLabels, yAxisWidth, barWidth, barSpacing, hasAxisLabel } =
    calculatePlotLayout(bars, { width, height }, goalMinutes);
  const plotWidth = width - yAxisWidth - barSpacing;

  const stackData = bars.map(({ key, totalMinutes, segments = [] }) => {
    const opacity = selectedKey === undefined || key === selectedKey ? 1 : UNSELECTED_OPACITY;
    // gifted-charts reads `stacks[0]` of every bar, so an empty bar has one stack of 0.
    const stacks =
      segments.length > 0
        ? segments.map(({ subject, minutes }) => ({ value: minutes, color: subject.color }))
        : [{ value: totalMinutes, color: color ?? colors.accent }];
    return {
      stacks: stacks.map((stack, index) => ({
        value: stack.value,
        color: applyOpacity(stack.color, opacity),
        borderRadius: barWidth / 7,
        marginBottom:
          index > 0 && (stack.value / maxMinutes) * height >= MIN_HEIGHT_WITH_GAP ? 1 : 0,
      })),
    };
  });

  return (
    <View style={{ height: PLOT_TOP + height + X_AXIS_HEIGHT }}>
      <View aria-hidden style={styles.drawing}>
        {tickLabels.map((tickLabel, index) => (
          <Caption
            key={index}
            preset="axis"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[styles.tick, { top: height * (1 - index / sectionCount) }]}
          >
            {tickLabel}
          </Caption>
        ))}
        <BarChart
          stackData={stackData}
          width={plotWidth}
          height={height}
          maxValue={maxMinutes}
          noOfSections={sectionCount}
          barWidth={barWidth}
          spacing={barSpacing}
          initialSpacing={0}
          endSpacing={0}
          disableScroll
          disablePress
          hideYAxisText
          yAxisLabelWidth={yAxisWidth + barSpacing / 2}
          yAxisExtraHeight={PLOT_TOP}
          yAxisThickness={0}
          xAxisColor={colors.border}
          rulesType="solid"
          rulesColor={colors.border}
          showReferenceLine1={goalMinutes !== undefined}
          referenceLine1Position={goalMinutes}
          referenceLine1Config={{
            color: colors.textSecondary,
            type: 'dashed',
            dashWidth: 4,
            dashGap: 4,
            width: plotWidth,
          }}
        />
      </View>
      <View style={[styles.columns, { marginLeft: yAxisWidth }]}>
        {bars.map((bar, index) => (
          <BarColumn
            key={bar.key}
            bar={bar}
            hasAxisLabel={hasAxisLabel(index)}
            isSelected={bar.key === selectedKey}
            onPress={() => onSelect(bar.key)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  tick: { position: 'absolute', lineHeight: 2 * PLOT_TOP },
});
