import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { DividedList } from '../../../../components/molecules/DividedList';
import { COUNTED_ENTITIES, type EntityCounts } from '../../../../domain/backup/entityCounts';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

interface CountTableProps {
  currentCounts: EntityCounts;
  backupCounts: EntityCounts;
}

export function CountTable({ currentCounts, backupCounts }: CountTableProps) {
  const { t } = useLocale();

  return (
    <DividedList>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        <Caption align="right" style={styles.cell}>
          {t('data.restore.currentColumn')}
        </Caption>
        <Caption align="right" style={styles.cell}>
          {t('data.restore.backupColumn')}
        </Caption>
      </Row>
      {COUNTED_ENTITIES.map(name => {
        const label = t(`data.entities.${name}`);
        const currentCount = currentCounts[name];
        const backupCount = backupCounts[name];
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={t('data.restore.countRow', { label, currentCount, backupCount })}
            style={styles.row}
          >
            <Text fill>{label}</Text>
            <Text color="textSecondary" align="right" style={styles.cell}>
              {currentCount}
            </Text>
            <Text preset="bodyStrong" align="right" style={styles.cell}>
              {backupCount}
            </Text>
          </Row>
        );
      })}
    </DividedList>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm }, cell: { width: '32%' } });
