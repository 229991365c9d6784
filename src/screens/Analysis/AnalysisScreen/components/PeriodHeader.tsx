import { StyleSheet } from 'react-native';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { PeriodStepper } from '../../../../components/molecules/PeriodStepper';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';
import { MIN_TOUCH_SIZE, spacing } from '../../../../theme';
import type { AnalysisScope } from '../hooks/useAnalysisScope';

interface PeriodHeaderProps {
  scope: AnalysisScope;
  onStep(offset: -1 | 1): void;
}

export function PeriodHeader({ scope, onStep }: PeriodHeaderProps) {
  const { t, formatDate } = useLocale();
  const formatRange = useRangeFormatter();
  const { kind, range } = scope.period;

  return (
    <Stack justify="center" style={styles.container}>
      {kind === 'all' ? (
        <Text preset="bodyStrong" align="center">
          {formatRange(range)}
        </Text>
      ) : (
        <PeriodStepper
          title={
            kind === 'week'
              ? formatRange(range)
              : formatDate(range.startDate, kind === 'month' ? 'monthYear' : 'year')
          }
          previousLabel={t(`analysis.previous.${kind}`)}
          nextLabel={t(`analysis.next.${kind}`)}
          hasNext={range.endDate < scope.historyRange.endDate}
          onStep={onStep}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the chevrons, not their touch targets, with the card's content.
  container: { minHeight: MIN_TOUCH_SIZE, margin: -spacing.md, marginTop: -spacing.sm },
});
