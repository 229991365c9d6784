import { useState } from 'react';
import { View } from 'react-native';
import { Stack } from '../../../../../components/atoms/Stack';
import { WidthMeasurer } from '../../../../../components/atoms/WidthMeasurer';
import type { TrendPoint } from '../../../../../domain/scores/trend';
import { createThemedStyles, radii, spacing } from '../../../../../theme';
import { ResultValues } from '../ResultValues';
import { TrendLegend } from './TrendLegend';
import { TrendPlot } from './TrendPlot';

/** The score, target and deviation series of `points`. Tapping a result shows its values. */
export function TrendChart({ points, color }: { points: readonly TrendPoint[]; color: string }) {
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPoint = points.find(point => point.result.id === selectedId);

  return (
    <Stack gap="sm">
      <WidthMeasurer>
        {width => (
          <TrendPlot
            points={points}
            color={color}
            width={width}
            selectedId={selectedId}
            onSelect={resultId => setSelectedId(resultId === selectedId ? undefined : resultId)}
          />
        )}
      </WidthMeasurer>
      {selectedPoint && (
        <View testID="selected-result" style={styles.details}>
          <ResultValues point={selectedPoint} />
        </View>
      )}
      <TrendLegend points={points} color={color} />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  details: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.muted },
}));
