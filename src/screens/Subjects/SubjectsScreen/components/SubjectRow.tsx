import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Touchable } from '../../../../components/atoms/Touchable';
import { RowContent } from '../../../../components/molecules/RowContent';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

interface SubjectRowProps {
  subject: Subject;
  isFirst: boolean;
  isLast: boolean;
  onEdit(): void;
  onMove(offset: -1 | 1): void;
}

export function SubjectRow({
  subject: { name, color },
  isFirst,
  isLast,
  onEdit,
  onMove,
}: SubjectRowProps) {
  const { t } = useLocale();

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        aria-label={t('subjects.editNamed', { name })}
        onPress={onEdit}
        style={styles.editTarget}
      >
        <RowContent label={name} dotColor={color}>
          <Icon source={Pencil} color="textSecondary" size={18} />
        </RowContent>
      </Touchable>
      <IconButton
        icon={ArrowUp}
        variant="plain"
        label={t('subjects.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="plain"
        label={t('subjects.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md },
  editTarget: { flex: 1, paddingRight: spacing.md },
});
