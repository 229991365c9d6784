import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import type { AxisRange } from '../../../../../domain/scores/trend';
import { LIMITED_FONT_SCALE, textPresets } from '../../../../../theme';
import { calculateY, CHART_HEIGHT, SECTION_COUNT, Y_AXIS_WIDTH } from './plotLayout';

export function ValueAxis({ range, align }: { range: AxisRange; align?: 'right' }) {
  const step = (range.max - range.min) / SECTION_COUNT;
  const ticks = Array.from({ length: SECTION_COUNT + 1 }, (_, index) => range.min + index * step);

  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(value => (
        <Caption
          key={value}
          preset="axis"
          align={align}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[styles.tick, { top: calculateY(value, range) - textPresets.axis.lineHeight / 2 }]}
        >
          {value}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { width: Y_AXIS_WIDTH, height: CHART_HEIGHT },
  tick: { position: 'absolute', left: 0, right: 0 },
});
