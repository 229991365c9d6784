import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Row } from '../atoms/Row';
import { WidthMeasurer } from '../atoms/WidthMeasurer';
import { calculateXAxisHeight, calculateYAxisWidth, XAxis, YAxis } from './Axes';
import { ChartLine, Drawing } from './Drawing';
import { selectAxisLabels, type AxisLabel } from './axisLabels';
import { calculateY, PLOT_TOP, type ValueScale } from './plotGeometry';

interface PlotProps {
  scale: ValueScale;
  /** Has as many ticks as `scale`, and its axis on the right. */
  secondScale?: ValueScale;
  /** Omit it if `children` draws its own x-axis, which then has two lines of space. */
  axisLabels?: readonly AxisLabel[];
  /** `width` is that of the area between the value axes. */
  children(width: number): ReactNode;
}

/** The axes and gridlines of a chart, as wide as its container. */
export function Plot({ scale, secondScale, axisLabels, children }: PlotProps) {
  const { colors } = useTheme();
  const axesWidth =
    calculateYAxisWidth(scale) + (secondScale ? calculateYAxisWidth(secondScale) : 0);
  const baselineY = PLOT_TOP + scale.height;
  const height = baselineY + calculateXAxisHeight(axisLabels?.some(label => label.group) ?? true);

  return (
    <WidthMeasurer>
      {containerWidth => {
        const width = containerWidth - axesWidth;
        const gridPoints = scale.ticks.flatMap(({ value }) => {
          const y = calculateY(value, scale);
          return [{ x: 0, y }, { x: width, y }, null];
        });
        return (
          <Row testID="plot" gap="none" align="stretch">
            <YAxis scale={scale} />
            <View style={{ width, height }}>
              <Drawing>
                <ChartLine
                  testID="gridlines"
                  points={gridPoints}
                  color={colors.border}
                  thickness={1}
                />
              </Drawing>
              {axisLabels && (
                <View style={{ marginTop: baselineY }}>
                  <XAxis labels={selectAxisLabels(axisLabels, width)} width={width} />
                </View>
              )}
              {children(width)}
            </View>
            {secondScale && <YAxis scale={secondScale} align="right" />}
          </Row>
        );
      }}
    </WidthMeasurer>
  );
}
