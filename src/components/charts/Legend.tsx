import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { ChartLine, type LineStyle } from './Drawing';

const SAMPLE_WIDTH = 14;
const SAMPLE_HEIGHT = 4;
const SAMPLE_POINTS = [0, SAMPLE_WIDTH].map(x => ({ x, y: SAMPLE_HEIGHT / 2 }));

export interface LegendItem {
  label: string;
  lineStyle: LineStyle;
  value?: string;
}

export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <Row wrap justify="center" style={styles.legend}>
      {items.map(({ label, lineStyle, value }) => (
        <Row key={label} gap="xs" style={styles.item}>
          <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
            <ChartLine points={SAMPLE_POINTS} {...lineStyle} />
          </Svg>
          <Caption>{label}</Caption>
          {value !== undefined && <Text preset="captionStrong">{value}</Text>}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: 0 },
  item: { flexShrink: 1 },
});
