import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { calculateDurationAxis } from '../../../domain/analysis/durationAxis';
import { MINUTES_PER_HOUR } from '../../../domain/dates/localTime';
import { LIMITED_FONT_SCALE, useTheme } from '../../../theme';
import { Caption } from '../../atoms/Caption';
import { BarColumn, X_AXIS_HEIGHT } from './BarColumn';
import type { StudyBar } from './types';

const Y_AXIS_WIDTH = 34;
/** gifted-charts draws its top rule this far below the top of its container. */
const PLOT_TOP = 10;
const MAX_BAR_WIDTH = 26;
const BAR_WIDTH_RATIO = 0.64;
/** gifted-charts reads `stacks[0]` of every bar. */
const EMPTY_STACKS = [{ value: 0, color: 'transparent' }];

interface BarPlotProps {
  bars: readonly StudyBar[];
  width: number;
  height: number;
  goalMinutes?: number;
  selectedKey?: string;
  onSelect(key: string): void;
}

export function BarPlot({ bars, width, height, goalMinutes, selectedKey, onSelect }: BarPlotProps) {
  const { colors } = useTheme();
  const { stepMinutes, sectionCount } = calculateDurationAxis(
    Math.max(goalMinutes ?? 0, ...bars.map(bar => bar.totalMinutes)),
  );
  const columnWidth = (width - Y_AXIS_WIDTH) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const barSpacing = columnWidth - barWidth;
  const plotWidth = width - Y_AXIS_WIDTH - barSpacing;

  const stackData = bars.map(({ segments }) => ({
    stacks:
      segments.length === 0
        ? EMPTY_STACKS
        : segments.map(({ subject, minutes }, index) => ({
            value: minutes,
            color: subject.color,
            borderRadius: barWidth / 8,
            marginBottom: index === 0 ? 0 : 1,
          })),
  }));

  // The unit symbols are the same in every language, which keeps the axis narrow.
  const formatTick = (minutes: number) =>
    stepMinutes < MINUTES_PER_HOUR ? `${minutes}m` : `${minutes / MINUTES_PER_HOUR}h`;

  return (
    <View style={{ height: PLOT_TOP + height + X_AXIS_HEIGHT }}>
      <View style={styles.columns}>
        {bars.map(bar => (
          <BarColumn
            key={bar.key}
            bar={bar}
            isSelected={bar.key === selectedKey}
            onPress={() => onSelect(bar.key)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.drawing}>
        {Array.from({ length: sectionCount + 1 }, (_, index) => (
          <Caption
            key={index}
            preset="axis"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[styles.tick, { top: height * (1 - index / sectionCount) }]}
          >
            {formatTick(index * stepMinutes)}
          </Caption>
        ))}
        <BarChart
          stackData={stackData}
          width={plotWidth}
          height={height}
          maxValue={stepMinutes * sectionCount}
          noOfSections={sectionCount}
          barWidth={barWidth}
          spacing={barSpacing}
          initialSpacing={0}
          endSpacing={0}
          disableScroll
          disablePress
          hideYAxisText
          yAxisLabelWidth={Y_AXIS_WIDTH + barSpacing / 2}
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
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', marginLeft: Y_AXIS_WIDTH },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  tick: { position: 'absolute', lineHeight: 2 * PLOT_TOP },
});
