import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { calculatePercentage } from '../../../../../domain/scores/scoreMath';
import type { TrendPoint } from '../../../../../domain/scores/trend';
import { useTheme } from '../../../../../theme';
import { PERCENTAGE_AXIS, PLOT_HEIGHT, PLOT_TOP, SECTION_COUNT, type Tile } from './plotLayout';

interface ScoreLineProps {
  points: readonly TrendPoint[];
  color: string;
  tile: Tile;
  columnWidth: number;
}

/** Draws the grid and the score line. Every result has a score, so this series has no gap. */
export function ScoreLine({ points, color, tile, columnWidth }: ScoreLineProps) {
  const { colors } = useTheme();
  // One more point on each side, which the tile clips, continues the line into the adjacent tiles.
  const startIndex = Math.max(0, tile.startIndex - 1);
  const data = points
    .slice(startIndex, tile.endIndex + 1)
    .map(point => ({ value: calculatePercentage(point.result) }));
  const width = data.length * columnWidth;

  return (
    <View
      testID="score-line"
      style={{ width, marginLeft: (startIndex - tile.startIndex) * columnWidth }}
    >
      <LineChart
        data={data}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={PERCENTAGE_AXIS.max}
        noOfSections={SECTION_COUNT}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        endSpacing={0}
        color={color}
        thickness={3}
        hideDataPoints
        disableScroll
        hideYAxisText
        yAxisLabelWidth={0}
        // LineChart draws `maxValue` at a y of `yAxisExtraHeight - 1`.
        yAxisExtraHeight={PLOT_TOP + 1}
        yAxisThickness={0}
        xAxisColor={colors.border}
        rulesType="solid"
        rulesColor={colors.border}
      />
    </View>
  );
}
