import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../../../../theme';
import { CHART_HEIGHT, type PlotLayout, type Tile } from './plotLayout';

const SCORE_MARK_RADIUS = 5.5;
const DEVIATION_MARK_SIZE = 7;

interface SeriesOverlayProps {
  color: string;
  tile: Tile;
  layout: PlotLayout;
}

/**
 * Draws what LineChart cannot. A result can lack a target or a deviation value, and LineChart
 * replaces a missing value with an interpolated or extrapolated one or, with
 * `interpolateMissingValues` off, with a hidden 0 that disconnects its neighbours. Its own score
 * marks overflow its container at 0%, where a browser clips them.
 */
export function SeriesOverlay({ color, tile, layout }: SeriesOverlayProps) {
  const { colors } = useTheme();
  const { startIndex, endIndex } = tile;
  const { columnWidth, targetPath, scoreMarks, deviationMarks } = layout;
  const width = (endIndex - startIndex) * columnWidth;
  const deviationVertices = deviationMarks.flatMap(mark => (mark ? `${mark.x},${mark.y}` : []));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={CHART_HEIGHT}
        viewBox={`${startIndex * columnWidth} 0 ${width} ${CHART_HEIGHT}`}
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
        {deviationVertices.length > 1 && (
          <Polyline
            points={deviationVertices.join(' ')}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
        {scoreMarks.slice(startIndex, endIndex).map(({ x, y }) => (
          <Circle key={x} testID="score-point" cx={x} cy={y} r={SCORE_MARK_RADIUS} fill={color} />
        ))}
        {deviationMarks
          .slice(startIndex, endIndex)
          .filter(mark => mark !== null)
          .map(({ x, y }) => (
            <Rect
              key={x}
              testID="deviation-point"
              x={x - DEVIATION_MARK_SIZE / 2}
              y={y - DEVIATION_MARK_SIZE / 2}
              width={DEVIATION_MARK_SIZE}
              height={DEVIATION_MARK_SIZE}
              fill={colors.text}
            />
          ))}
      </Svg>
    </View>
  );
}
