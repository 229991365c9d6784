import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../../../../theme';
import { CHART_HEIGHT, type PlotLayout, type Tile } from './plotLayout';

const MARK_SIZE = 7;

/**
 * Draws the targets and deviation values, which a result can lack. LineChart cannot: it replaces a
 * missing value with an interpolated or extrapolated one or, with `interpolateMissingValues` off,
 * with a hidden 0 that disconnects its neighbours. It also draws no line for a single target.
 */
export function OptionalSeries({ tile, layout }: { tile: Tile; layout: PlotLayout }) {
  const { colors } = useTheme();
  const { columnWidth, targetPath, deviationMarks } = layout;
  const width = (tile.endIndex - tile.startIndex) * columnWidth;
  const allMarks = deviationMarks.filter(mark => mark !== null);
  const tileMarks = deviationMarks
    .slice(tile.startIndex, tile.endIndex)
    .filter(mark => mark !== null);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={CHART_HEIGHT}
        viewBox={`${tile.startIndex * columnWidth} 0 ${width} ${CHART_HEIGHT}`}
      >
        {targetPath !== '' && (
          <Path
            testID="target-line"
            d={targetPath}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        )}
        {allMarks.length > 1 && (
          <Polyline
            points={allMarks.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
        {tileMarks.map(({ x, y }) => (
          <Rect
            key={x}
            testID="deviation-point"
            x={x - MARK_SIZE / 2}
            y={y - MARK_SIZE / 2}
            width={MARK_SIZE}
            height={MARK_SIZE}
            fill={colors.text}
          />
        ))}
      </Svg>
    </View>
  );
}
