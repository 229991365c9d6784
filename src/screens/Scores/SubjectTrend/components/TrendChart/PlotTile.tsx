import { StyleSheet, View } from 'react-native';
import type { TrendPoint } from '../../../../../domain/scores/trend';
import { PointColumn } from './PointColumn';
import { ScoreLine } from './ScoreLine';
import { SeriesOverlay } from './SeriesOverlay';
import { CHART_HEIGHT, type PlotLayout, type Tile } from './plotLayout';

export interface PlotProps {
  /** The whole trend, oldest first. */
  points: readonly TrendPoint[];
  color: string;
  selectedId?: string;
  onSelect(resultId: string): void;
}

export function PlotTile({
  points,
  color,
  selectedId,
  onSelect,
  tile,
  layout,
}: PlotProps & { tile: Tile; layout: PlotLayout }) {
  return (
    <View style={styles.tile}>
      {points.slice(tile.startIndex, tile.endIndex).map((point, index) => (
        <PointColumn
          key={point.result.id}
          point={point}
          previousDate={points[tile.startIndex + index - 1]?.test.date}
          width={layout.columnWidth}
          isSelected={point.result.id === selectedId}
          onPress={() => onSelect(point.result.id)}
        />
      ))}
      <View aria-hidden style={styles.drawing}>
        <ScoreLine points={points} color={color} tile={tile} columnWidth={layout.columnWidth} />
        <SeriesOverlay color={color} tile={tile} layout={layout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', height: CHART_HEIGHT },
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
