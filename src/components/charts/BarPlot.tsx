import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { addToTotal } from '../../domain/collections/aggregate';
import type { SubjectMinutes } from '../../domain/records/studyTotals';
import { applyOpacity, useTheme } from '../../theme';
import { ChartLine, Drawing, DrawingLayer, STROKES } from './Drawing';
import { Plot } from './Plot';
import type { AxisLabel } from './axisLabels';
import { calculateY, getColumnPosition, PLOT_TOP, type ValueScale } from './plotGeometry';
import { useDurationScale } from './useDurationScale';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.64;
/** The gap under a segment is taken from its height, so a thinner segment has none. */
const MIN_HEIGHT_WITH_GAP = 3;
const UNSELECTED_OPACITY = 0.4;
/** Without a constant array, BarChart sets a new one as its state on mount, and renders twice. */
const NO_FOCUSED_BARS: number[] = [];

export interface StudyBar {
  /** Unique in its chart. */
  key: string;
  /** The full name of the bar's period, such as `Fri, Jan 8`. */
  title: string;
  /** A dense chart shows it for some bars only. */
  axisLabel: Omit<AxisLabel, 'position'>;
  totalMinutes: number;
  /** From bottom to top. Without them, the bar has a single colour. */
  segments?: readonly SubjectMinutes[];
  /** The level of the goal line over this bar. The line breaks where it is 0 or absent. */
  goalMinutes?: number;
}

export interface BarPlotProps {
  bars: readonly StudyBar[];
  /** The distance from the bottom gridline to the top one. */
  height: number;
  /** The colour of bars that have no segments. */
  color?: string;
  /** Dims the other bars. */
  selectedKey?: string;
  /** Lies over the bars. */
  children?: ReactNode;
}

export function listBarAxisLabels(bars: readonly StudyBar[]): AxisLabel[] {
  return bars.map((bar, index) => ({
    ...bar.axisLabel,
    position: getColumnPosition(index, bars.length),
  }));
}

/** Subjects of one colour share a stack, which bounds a bar's views however many subjects it has. */
function listStacks({ segments = [], totalMinutes }: StudyBar, defaultColor: string) {
  const minutesByColor = new Map<string, number>();
  segments.forEach(({ subject, minutes }) => addToTotal(minutesByColor, subject.color, minutes));
  // gifted-charts reads `stacks[0]` of every bar, so an empty bar has one stack of 0.
  return segments.length > 0 ? [...minutesByColor] : [[defaultColor, totalMinutes] as const];
}

function listGoalPoints(bars: readonly StudyBar[], scale: ValueScale, columnWidth: number) {
  return bars.flatMap(({ goalMinutes }, index) =>
    goalMinutes
      ? [index, index + 1].map(edge => ({
          x: edge * columnWidth,
          y: calculateY(goalMinutes, scale),
        }))
      : null,
  );
}

/** Study time as stacked bars, under a goal line that steps with each bar's goal. */
export function BarPlot({ bars, height, color, selectedKey, children }: BarPlotProps) {
  const { colors } = useTheme();
  const scale = useDurationScale(
    Math.max(...bars.flatMap(bar => [bar.totalMinutes, bar.goalMinutes ?? 0])),
    height,
  );

  const buildStackData = (barWidth: number) =>
    bars.map(bar => {
      const opacity = selectedKey === undefined || bar.key === selectedKey ? 1 : UNSELECTED_OPACITY;
      return {
        // The default label is an empty Text per bar.
        labelComponent: () => null,
        stacks: listStacks(bar, color ?? colors.accent).map(([stackColor, value], index) => ({
          value,
          color: applyOpacity(stackColor, opacity),
          borderRadius: barWidth / 7,
          marginBottom: index > 0 && (value / scale.max) * height >= MIN_HEIGHT_WITH_GAP ? 1 : 0,
        })),
      };
    });

  return (
    <Plot scale={scale} axisLabels={listBarAxisLabels(bars)}>
      {width => {
        const columnWidth = width / bars.length;
        const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
        return (
          <>
            <DrawingLayer testID="bars">
              <BarChart
                stackData={buildStackData(barWidth)}
                width={width}
                height={height}
                maxValue={scale.max}
                noOfSections={1}
                barWidth={barWidth}
                spacing={columnWidth - barWidth}
                initialSpacing={0}
                endSpacing={0}
                disableScroll
                disablePress
                focusedBarIndex={NO_FOCUSED_BARS}
                hideAxesAndRules
                // Centres the bars in their columns. BarChart applies `initialSpacing` twice to stacks.
                yAxisLabelWidth={(columnWidth - barWidth) / 2}
                yAxisThickness={0}
                yAxisExtraHeight={PLOT_TOP}
              />
            </DrawingLayer>
            {bars.some(bar => bar.goalMinutes) && (
              <Drawing>
                <ChartLine
                  testID="goal-line"
                  points={listGoalPoints(bars, scale, columnWidth)}
                  color={colors.textSecondary}
                  {...STROKES.reference}
                />
              </Drawing>
            )}
            {children}
          </>
        );
      }}
    </Plot>
  );
}
