import { View } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import { Row } from '../../../../../components/atoms/Row';
import { STROKES } from '../../../../../components/charts/Drawing';
import { Legend } from '../../../../../components/charts/Legend';
import { Plot } from '../../../../../components/charts/Plot';
import type { ColumnSelection } from '../../../../../components/charts/TouchColumns';
import { createScale } from '../../../../../components/charts/plotGeometry';
import type { AxisRange } from '../../../../../domain/scores/trend';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { useTheme } from '../../../../../theme';
import { TREND_SERIES_NAMES } from './TrendLines';
import { TrendTiles, type TrendColumn } from './TrendTiles';

const SCALE_LAYOUT = { height: 180, sectionCount: 4 };
const PERCENTAGE_SCALE = createScale({ ...SCALE_LAYOUT, max: 100 });

interface TrendPlotProps {
  /** Oldest first. */
  columns: readonly TrendColumn[];
  /** Null if no column has a deviation value. */
  deviationAxis: AxisRange | null;
  color: string;
  selection: ColumnSelection;
}

/** Fixed axes and a legend around columns that scroll sideways. */
export function TrendPlot({ columns, deviationAxis, color, selection }: TrendPlotProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const deviationScale = deviationAxis
    ? createScale({ ...SCALE_LAYOUT, ...deviationAxis })
    : undefined;
  const series = {
    percentage: {
      label: t('scores.trend.percentage'),
      lineStyle: { ...STROKES.actual, color },
      scale: PERCENTAGE_SCALE,
    },
    deviation: {
      label: t('scores.fields.deviation'),
      lineStyle: { ...STROKES.secondary, color: colors.text },
      scale: deviationScale ?? PERCENTAGE_SCALE,
    },
    targetPercentage: {
      label: t('scores.fields.targetScore'),
      lineStyle: { ...STROKES.reference, color: colors.accentText },
      scale: PERCENTAGE_SCALE,
    },
  };
  const drawnNames = TREND_SERIES_NAMES.filter(name =>
    columns.some(column => column[name] !== null),
  );

  return (
    <View>
      <Row aria-hidden justify="space-between">
        <Caption preset="badge">{series.percentage.label}</Caption>
        {deviationScale && <Caption preset="badge">{series.deviation.label}</Caption>}
      </Row>
      <Plot scale={PERCENTAGE_SCALE} secondScale={deviationScale}>
        {width => (
          <TrendTiles columns={columns} series={series} selection={selection} width={width} />
        )}
      </Plot>
      <Legend items={drawnNames.map(name => series[name])} />
    </View>
  );
}
