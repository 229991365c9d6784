import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { DrawingLayer, type LineStyle } from '../../../../../components/charts/Drawing';
import {
  calculateY,
  PLOT_TOP,
  type ValueScale,
} from '../../../../../components/charts/plotGeometry';

const SCORE_MARK_RADIUS = 5.5;
const DEVIATION_MARK_SIZE = 7;
/** LineChart clips a mark at its own baseline, so that baseline lies this far below the plot's. */
const BASELINE_OFFSET = 10;

export const TREND_SERIES_NAMES = ['percentage', 'deviation', 'targetPercentage'] as const;

type TrendSeriesName = (typeof TREND_SERIES_NAMES)[number];

/** The values of one column; null where a series has none. */
export type TrendValues = Record<TrendSeriesName, number | null>;

export type TrendSeries = Record<TrendSeriesName, { lineStyle: LineStyle; scale: ValueScale }>;

interface TrendLinesProps {
  /** The whole trend, oldest first. */
  columns: readonly TrendValues[];
  series: TrendSeries;
  /** The drawn columns are those from `startIndex` up to, but not including, `endIndex`. */
  startIndex: number;
  endIndex: number;
  columnWidth: number;
}

/** Draws the three series over some columns of a trend. */
export function TrendLines({
  columns,
  series,
  startIndex,
  endIndex,
  columnWidth,
}: TrendLinesProps) {
  const width = (endIndex - startIndex) * columnWidth;
  const height = series.percentage.scale.height + BASELINE_OFFSET;

  /**
   * Returns the vertices of a series in points. Each has an `x`, so the series has no gap for
   * LineChart to interpolate. One vertex beyond each edge continues the line into the next tile.
   */
  function listVertices(name: TrendSeriesName) {
    const vertices = columns.flatMap(({ [name]: value }, index) =>
      value === null
        ? []
        : {
            x: (index - startIndex + 0.5) * columnWidth,
            value: PLOT_TOP + height - calculateY(value, series[name].scale),
          },
    );
    return [
      ...vertices.filter(({ x }) => x < 0).slice(-1),
      ...vertices.filter(({ x }) => x > 0 && x < width),
      ...vertices.filter(({ x }) => x > width).slice(0, 1),
    ];
  }

  function createDataSet(name: TrendSeriesName, vertices = listVertices(name)): DataSet {
    const { color, thickness, dashArray } = series[name].lineStyle;
    // An empty label would be replaced by `x`.
    const data = vertices.map(vertex => ({ ...vertex, label: ' ' }));
    return { data, color, dataPointsColor: color, thickness, strokeDashArray: dashArray };
  }

  // A target spans its own column. The line steps between adjacent targets, and breaks at a gap.
  const targets = listVertices('targetPercentage');
  const targetEdges = targets.flatMap(({ x, value }) => [
    { x: x - columnWidth / 2, value },
    { x: x + columnWidth / 2, value },
  ]);
  const targetGaps = targets.flatMap(({ x }, index) =>
    (targets[index + 1]?.x ?? x) > x + columnWidth
      ? { startIndex: 2 * index + 1, endIndex: 2 * index + 2, color: 'transparent' }
      : [],
  );
  const dataSets: DataSet[] = [
    {
      ...createDataSet('targetPercentage', targetEdges),
      lineSegments: targetGaps,
      hideDataPoints: true,
    },
    { ...createDataSet('percentage'), dataPointsRadius: SCORE_MARK_RADIUS },
    {
      ...createDataSet('deviation'),
      dataPointsShape: 'rectangular',
      dataPointsWidth: DEVIATION_MARK_SIZE,
      dataPointsHeight: DEVIATION_MARK_SIZE,
    },
  ];

  return (
    <DrawingLayer testID="trend-lines">
      <LineChart
        // LineChart does not redraw its lines when `dataSet` changes.
        key={JSON.stringify(dataSets)}
        dataSet={dataSets.filter(({ data }) => data.length > 0)}
        width={width}
        height={height}
        maxValue={height}
        noOfSections={1}
        xOffset={0}
        xScale={1}
        initialSpacing={0}
        // LineChart sizes its canvas from the item count and ignores `xScale`; this widens it enough.
        spacing={1}
        endSpacing={width}
        disableScroll
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        // LineChart draws `maxValue` at a y of `yAxisExtraHeight - 1`.
        yAxisExtraHeight={PLOT_TOP + 1}
      />
    </DrawingLayer>
  );
}
