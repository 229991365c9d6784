import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** Aligns the columns with those of another row. */
  hasEqualColumns?: boolean;
}

/** Columns of a value above its label. */
export function StatRow({ stats, hasEqualColumns }: StatRowProps) {
  const { t } = useLocale();

  return (
    <Row wrap align="flex-start">
      {stats.map(({ label, value }) => (
        <Stack
          key={label}
          fill={hasEqualColumns}
          style={styles.column}
          accessible
          role="group"
          aria-label={t('common.labelledValue', { label, value })}
        >
          <Text preset="heading" align="center">
            {value}
          </Text>
          <Caption align="center">{label}</Caption>
        </Stack>
      ))}
    </Row>
  );
}

// Columns start from their content's width, so that a long value takes space from a short one.
const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
