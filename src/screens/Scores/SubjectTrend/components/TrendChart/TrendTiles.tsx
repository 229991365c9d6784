import { FlatList, View } from 'react-native';
import { Deferred } from '../../../../../components/atoms/Deferred';
import { XAxis } from '../../../../../components/charts/Axes';
import { TouchColumns, type ColumnSelection } from '../../../../../components/charts/TouchColumns';
import { omitRepeatedGroups, type AxisLabel } from '../../../../../components/charts/axisLabels';
import { getColumnPosition, PLOT_TOP } from '../../../../../components/charts/plotGeometry';
import { clampNumber } from '../../../../../domain/input/numberInput';
import { TrendLines, type TrendSeries, type TrendValues } from './TrendLines';

/** Fits a date label at the limited font scale. */
const MIN_COLUMN_WIDTH = 49;
const TILE_COLUMN_COUNT = 12;

export interface TrendColumn extends TrendValues {
  key: string;
  /** Returns the accessibility label. Lazy, so that only mounted tiles format theirs. */
  getLabel(): string;
  axisLabel: Omit<AxisLabel, 'position'>;
}

interface TrendTilesProps {
  /** Oldest first. */
  columns: readonly TrendColumn[];
  series: TrendSeries;
  selection: ColumnSelection;
  width: number;
}

/** Returns the tiles newest first. */
function listTiles(columnCount: number) {
  return Array.from({ length: Math.ceil(columnCount / TILE_COLUMN_COUNT) }, (_, index) => {
    const endIndex = columnCount - index * TILE_COLUMN_COUNT;
    return { startIndex: Math.max(0, endIndex - TILE_COLUMN_COUNT), endIndex };
  });
}

/**
 * A virtualised list of tiles of `columns`. On Android, react-native-svg allocates a bitmap as
 * large as its view, so a single SVG of 300 results would need over 100 MB.
 */
export function TrendTiles({ columns, series, selection, width }: TrendTilesProps) {
  // A whole number of columns fills `width`, so that no date label is clipped.
  const columnWidth = Math.floor(
    width / clampNumber(Math.floor(width / MIN_COLUMN_WIDTH), 1, columns.length),
  );
  const axisLabels = omitRepeatedGroups(columns.map(column => column.axisLabel));

  return (
    // An inverted list starts at its right edge, on the newest result.
    <FlatList
      testID="trend-plot"
      horizontal
      inverted
      data={listTiles(columns.length)}
      keyExtractor={tile => String(tile.endIndex)}
      initialNumToRender={1}
      windowSize={5}
      bounces={false}
      renderItem={({ item: tile }) => {
        const columnCount = tile.endIndex - tile.startIndex;
        const tileWidth = columnCount * columnWidth;
        return (
          <View style={{ width: tileWidth, paddingTop: PLOT_TOP + series.percentage.scale.height }}>
            <XAxis
              width={tileWidth}
              labels={axisLabels.slice(tile.startIndex, tile.endIndex).map((label, index) => ({
                ...label,
                position: getColumnPosition(index, columnCount),
              }))}
            />
            <Deferred>
              <TrendLines {...tile} columns={columns} series={series} columnWidth={columnWidth} />
            </Deferred>
            <TouchColumns
              columns={columns
                .slice(tile.startIndex, tile.endIndex)
                .map(column => ({ key: column.key, label: column.getLabel() }))}
              selection={selection}
            />
          </View>
        );
      }}
    />
  );
}
