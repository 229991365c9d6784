import { View } from 'react-native';
import { Stack } from '../../../../../components/atoms/Stack';
import { useColumnSelection } from '../../../../../components/charts/TouchColumns';
import { getYear } from '../../../../../domain/dates/localDate';
import {
  calculatePercentage,
  calculateTargetPercentage,
} from '../../../../../domain/scores/scoreMath';
import { calculateDeviationAxis, type TrendPoint } from '../../../../../domain/scores/trend';
import { useLocale } from '../../../../../i18n/LocaleContext';
import {
  formatScore,
  formatScorePercentage,
  useScoreFormatters,
} from '../../../../../i18n/scoreFormatters';
import { createThemedStyles, radii, spacing } from '../../../../../theme';
import { ResultValues } from '../ResultValues';
import { TrendPlot } from './TrendPlot';

/** The score, target and deviation series of `points`. Tapping a result shows its values. */
export function TrendChart({ points, color }: { points: readonly TrendPoint[]; color: string }) {
  const { formatDate, formatLabel } = useLocale();
  const { listResultDetails, listTestDetails } = useScoreFormatters();
  const styles = useStyles();
  const selection = useColumnSelection();
  const selectedPoint = points.find(point => point.result.id === selection.selectedKey);
  const columns = points.map(({ test, result }) => ({
    key: result.id,
    getLabel: () =>
      formatLabel([
        `${test.name}: ${formatScorePercentage(result)}`,
        formatScore(result),
        ...listResultDetails(result),
        ...listTestDetails(test),
      ]),
    axisLabel: { text: formatDate(test.date, 'monthDayShort'), group: getYear(test.date) },
    percentage: calculatePercentage(result),
    deviation: result.deviation,
    targetPercentage: calculateTargetPercentage(result),
  }));

  return (
    <Stack gap="sm">
      <TrendPlot
        columns={columns}
        deviationAxis={calculateDeviationAxis(points)}
        color={color}
        selection={selection}
      />
      {selectedPoint && (
        <View testID="selected-result" style={styles.details}>
          <ResultValues point={selectedPoint} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  details: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.muted },
}));
