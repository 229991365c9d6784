import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import type { CalendarPeriodKind } from '../../../../domain/analysis/period';
import { useLocale } from '../../../../i18n/LocaleContext';

interface PeriodChangeProps {
  kind: CalendarPeriodKind;
  changeMinutes: number;
  isInProgress: boolean;
}

export function PeriodChange({ kind, changeMinutes, isInProgress }: PeriodChangeProps) {
  const { t, formatDuration } = useLocale();
  const isIncrease = changeMinutes > 0;
  const change =
    changeMinutes === 0
      ? t('analysis.noChange')
      : `${isIncrease ? '+' : '−'}${formatDuration(Math.abs(changeMinutes))}`;
  const comparison = t(`analysis.${isInProgress ? 'versusElapsed' : 'versusPrior'}.${kind}`);

  return (
    <Row
      accessible
      role="group"
      aria-label={`${change} ${comparison}`}
      wrap
      justify="flex-end"
      style={styles.container}
    >
      <Badge label={change} tone={isIncrease ? 'success' : 'neutral'} />
      <Caption preset="axis" align="right">
        {comparison}
      </Caption>
    </Row>
  );
}

// The caption wraps beside the total until less than `flexBasis` remains.
const styles = StyleSheet.create({ container: { flexGrow: 1, flexBasis: 76, rowGap: 2 } });
