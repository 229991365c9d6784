import { StyleSheet, View } from 'react-native';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';
import { Text, type TextProps } from '../atoms/Text';
import { calculateLabelBounds, estimateLabelWidth, type AxisLabel } from './axisLabels';
import { calculateY, PLOT_TOP, type ValueScale } from './plotGeometry';

/** Fits one line of the axis font at LIMITED_FONT_SCALE. */
const LINE_HEIGHT = 20;
/** Keeps a label that is wider than its estimate from wrapping. */
const LABEL_EXTRA_WIDTH = 16;

export function calculateYAxisWidth(scale: ValueScale): number {
  return Math.max(...scale.ticks.map(tick => estimateLabelWidth(tick.label)));
}

export function calculateXAxisHeight(hasGroups: boolean): number {
  return spacing.sm + LINE_HEIGHT * (hasGroups ? 2 : 1);
}

export function AxisText({ isEmphasized, ...props }: TextProps & { isEmphasized?: boolean }) {
  return (
    <Text
      preset={isEmphasized ? 'badge' : 'axis'}
      color={isEmphasized ? 'text' : 'textSecondary'}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      {...props}
    />
  );
}

export function YAxis({ scale, align }: { scale: ValueScale; align?: 'right' }) {
  return (
    <View aria-hidden testID="y-axis" style={{ width: calculateYAxisWidth(scale) }}>
      {scale.ticks.map(({ value, label }) => (
        <AxisText
          key={value}
          align={align}
          style={[styles.tick, { top: calculateY(value, scale) - PLOT_TOP }]}
        >
          {label}
        </AxisText>
      ))}
    </View>
  );
}

/** Draws every one of `labels`; `selectAxisLabels` gives those that fit. */
export function XAxis({ labels, width }: { labels: readonly AxisLabel[]; width: number }) {
  return (
    <View
      aria-hidden
      testID="x-axis"
      style={[styles.xAxis, { height: calculateXAxisHeight(labels.some(label => label.group)) }]}
    >
      {labels.map(label => (
        <AxisText
          key={label.position}
          isEmphasized={label.isEmphasized}
          style={[
            styles.label,
            calculateLabelBounds(label, width, LABEL_EXTRA_WIDTH),
            { textAlign: label.align ?? 'center' },
          ]}
        >
          {label.group ? `${label.text}\n${label.group}` : label.text}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', left: 0, right: 0, lineHeight: 2 * PLOT_TOP },
  xAxis: { pointerEvents: 'none' },
  label: { position: 'absolute', top: spacing.sm },
});
