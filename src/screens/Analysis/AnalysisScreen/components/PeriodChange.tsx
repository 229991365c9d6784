import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Caption } from '../../../../components/atoms/Caption';
import { Stack } from '../../../../components/atoms/Stack';
import type { CalendarPeriodKind } from '../../../../domain/analysis/period';
import { useFormatters } from '../../../../i18n/formatters';

interface PeriodChangeProps {
  kind: CalendarPeriodKind;
  changeMinutes: number;
  isInProgress: boolean;
}

export function PeriodChange({ kind, changeMinutes, isInProgress }: PeriodChangeProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isIncrease = changeMinutes > 0;
  const change =
    changeMinutes === 0
      ? t('analysis.noChange')
      : `${isIncrease ? '+' : '−'}${formatDuration(Math.abs(changeMinutes))}`;
  const comparison = t(`analysis.${isInProgress ? 'versusElapsed' : 'versusPrior'}.${kind}`);

  return (
    <Stack
      accessible
      role="group"
      aria-label={`${change} ${comparison}`}
      align="flex-end"
      style={styles.container}
    >
      <Badge label={change} tone={isIncrease ? 'success' : 'neutral'} />
      <Caption preset="axis" align="right">
        {comparison}
      </Caption>
    </Stack>
  );
}

// The caption wraps beside the total until less than `flexBasis` remains.
const styles = StyleSheet.create({ container: { flexGrow: 1, flexBasis: 76, gap: 2 } });
