import { Circle } from 'react-native-svg';
import { ChartLine, Drawing, type LineStyle } from './Drawing';
import { Plot } from './Plot';
import { TouchColumns, type ColumnSelection, type TouchColumn } from './TouchColumns';
import type { AxisLabel } from './axisLabels';
import { calculateY, type ValueScale } from './plotGeometry';

const DOT_RADIUS = 5;

export interface LineSeries {
  /** Unique in its chart. */
  name: string;
  lineStyle: LineStyle;
  /** One per column; null where the series has no value. */
  values: readonly (number | null)[];
}

export interface LineColumn extends Omit<TouchColumn, 'flex'> {
  /** A ratio of the plot's width. Ascending from column to column. */
  position: number;
}

interface LinePlotProps {
  scale: ValueScale;
  axisLabels: readonly AxisLabel[];
  columns: readonly LineColumn[];
  /** The first lies on top, and has a dot at the selected column or else at its end. */
  series: readonly LineSeries[];
  selection: ColumnSelection;
}

/** A line chart in plain SVG. */
export function LinePlot({ scale, axisLabels, columns, series, selection }: LinePlotProps) {
  const selectedIndex = columns.findIndex(column => column.key === selection.selectedKey);

  return (
    <Plot scale={scale} axisLabels={axisLabels}>
      {width => {
        // The inset keeps a dot on the first or last column inside the drawing.
        const xValues = columns.map(
          ({ position }) => DOT_RADIUS + position * (width - 2 * DOT_RADIUS),
        );
        const lines = series.map(({ name, lineStyle, values }) => ({
          name,
          lineStyle,
          points: xValues.map((x, index) => {
            const value = values[index] ?? null;
            return value === null ? null : { x, y: calculateY(value, scale) };
          }),
        }));
        const [topLine] = lines;
        const dot = topLine?.points[selectedIndex] ?? topLine?.points.filter(Boolean).at(-1);
        // A column reaches halfway to each neighbour.
        const edges = xValues.slice(1).map((x, index) => (x + (xValues[index] ?? 0)) / 2);

        return (
          <>
            <Drawing>
              {lines
                .map(({ name, lineStyle, points }) => (
                  <ChartLine key={name} testID={`${name}-line`} points={points} {...lineStyle} />
                ))
                .reverse()}
              {dot && (
                <Circle cx={dot.x} cy={dot.y} r={DOT_RADIUS} fill={topLine?.lineStyle.color} />
              )}
            </Drawing>
            <TouchColumns
              columns={columns.map((column, index) => ({
                ...column,
                flex: (edges[index] ?? width) - (edges[index - 1] ?? 0),
              }))}
              selection={selection}
            />
          </>
        );
      }}
    </Plot>
  );
}
