import { View } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import { ColorDot } from '../../../../../components/atoms/ColorDot';
import { LineSample } from '../../../../../components/atoms/LineSample';
import { Row } from '../../../../../components/atoms/Row';
import type { TrendPoint } from '../../../../../domain/scores/trend';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { createThemedStyles, spacing, useTheme } from '../../../../../theme';

/** Names each series that `points` has. */
export function TrendLegend({ points, color }: { points: readonly TrendPoint[]; color: string }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row wrap justify="center" style={styles.legend}>
      <Row gap="xs">
        <ColorDot color={color} />
        <Caption>{t('scores.trend.percentage')}</Caption>
      </Row>
      {points.some(point => point.result.deviation !== null) && (
        <Row gap="xs">
          <View style={styles.square} />
          <Caption>{t('scores.fields.deviation')}</Caption>
        </Row>
      )}
      {points.some(point => point.result.targetScore !== null) && (
        <Row gap="xs">
          <LineSample color={colors.accentText} thickness={1.5} dashArray={[5, 4]} />
          <Caption color="accentText">{t('scores.fields.targetScore')}</Caption>
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  square: { width: 8, height: 8, backgroundColor: colors.text },
}));
