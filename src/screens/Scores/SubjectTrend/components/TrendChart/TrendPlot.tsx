import { FlatList, View } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import { Row } from '../../../../../components/atoms/Row';
import { calculateDeviationAxis } from '../../../../../domain/scores/trend';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { PlotTile, type PlotProps } from './PlotTile';
import { ValueAxis } from './ValueAxis';
import { calculatePlotLayout, PERCENTAGE_AXIS, Y_AXIS_WIDTH } from './plotLayout';

/**
 * Fixed value axes beside a virtualised list of tiles. On Android, react-native-svg allocates a
 * bitmap as large as its view, so a single SVG of 300 results would need over 100 MB.
 */
export function TrendPlot({ width, ...plotProps }: PlotProps & { width: number }) {
  const { t } = useLocale();
  const deviationAxis = calculateDeviationAxis(plotProps.points);
  const viewportWidth = width - Y_AXIS_WIDTH * (deviationAxis ? 2 : 1);
  const layout = calculatePlotLayout(plotProps.points, deviationAxis, viewportWidth);

  return (
    <View>
      <Row aria-hidden justify="space-between">
        <Caption preset="badge">{t('scores.trend.percentage')}</Caption>
        {deviationAxis && <Caption preset="badge">{t('scores.fields.deviation')}</Caption>}
      </Row>
      <Row gap="none">
        <ValueAxis range={PERCENTAGE_AXIS} />
        {/* An inverted list starts at its right edge, on the newest result. */}
        <FlatList
          testID="trend-plot"
          horizontal
          inverted
          data={layout.tiles}
          keyExtractor={tile => String(tile.endIndex)}
          initialNumToRender={1}
          windowSize={5}
          bounces={false}
          renderItem={({ item }) => <PlotTile tile={item} layout={layout} {...plotProps} />}
        />
        {deviationAxis && <ValueAxis range={deviationAxis} align="right" />}
      </Row>
    </View>
  );
}
