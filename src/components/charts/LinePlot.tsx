import { Circle } from 'react-native-svg';
import { useLocale } from '../../i18n/LocaleContext';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ChartLine, Drawing } from './Drawing';
import { Legend, type LegendItem } from './Legend';
import { Plot } from './Plot';
import { TouchColumns, useColumnSelection } from './TouchColumns';
import type { AxisLabel } from './axisLabels';
import { calculateY, type ValueScale } from './plotGeometry';

const DOT_RADIUS = 5;

interface LineSeries extends LegendItem {
  /** Unique in its chart. */
  name: string;
  /** One per column; null where the series has no value. */
  values: readonly (number | null)[];
}

interface LinePlotProps {
  scale: ValueScale;
  axisLabels: readonly AxisLabel[];
  /** `position` is a ratio of the plot's width, and ascends from column to column. */
  columns: readonly { key: string; title: string; position: number }[];
  /** The first lies on top, and has a dot at the selected column or else at its end. */
  series: readonly LineSeries[];
  formatValue(value: number): string;
}

/** A line chart in plain SVG. Tapping a column shows its values in the legend. */
export function LinePlot({ scale, axisLabels, columns, series, formatValue }: LinePlotProps) {
  const { formatLabel } = useLocale();
  const selection = useColumnSelection();
  const selectedIndex = columns.findIndex(column => column.key === selection.selectedKey);
  const selectedColumn = columns[selectedIndex];
  const drawnSeries = series.filter(({ values }) => values.some(value => value !== null));

  const listValues = (index: number) =>
    series.flatMap(item => {
      const value = item.values[index] ?? null;
      return value === null ? [] : { ...item, value: formatValue(value) };
    });

  function renderLines(width: number) {
    // The inset keeps a dot on the first or last column inside the drawing.
    const xValues = columns.map(({ position }) => DOT_RADIUS + position * (width - 2 * DOT_RADIUS));
    const lines = drawnSeries.map(({ name, lineStyle, values }) => ({
      ...lineStyle,
      testID: `${name}-line`,
      points: xValues.map((x, index) => {
        const value = values[index] ?? null;
        return value === null ? null : { x, y: calculateY(value, scale) };
      }),
    }));
    const [topLine] = lines;
    const dot = topLine?.points[selectedIndex] ?? topLine?.points.filter(Boolean).at(-1);
    // A column reaches halfway to each neighbour.
    const edges = xValues.slice(1).map((x, index) => (x + (xValues[index] ?? 0)) / 2);
    const touchColumns = columns.map(({ key, title }, index) => ({
      key,
      label: `${title}: ${formatLabel(listValues(index).map(({ label, value }) => `${label} ${value}`))}`,
      flex: (edges[index] ?? width) - (edges[index - 1] ?? 0),
    }));

    return (
      <>
        <Drawing>
          {lines.map(line => <ChartLine key={line.testID} {...line} />).reverse()}
          {dot && <Circle cx={dot.x} cy={dot.y} r={DOT_RADIUS} fill={topLine?.color} />}
        </Drawing>
        <TouchColumns columns={touchColumns} selection={selection} />
      </>
    );
  }

  return (
    <Stack gap="sm">
      <Plot scale={scale} axisLabels={axisLabels}>
        {renderLines}
      </Plot>
      {selectedColumn && (
        <Text preset="captionStrong" align="center">
          {selectedColumn.title}
        </Text>
      )}
      <Legend items={selectedColumn ? listValues(selectedIndex) : drawnSeries} />
    </Stack>
  );
}
