import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

/** Opens the editor of `goalId`. The text of `children` is its accessibility label. */
export function GoalButton({ goalId, children }: { goalId: string; children: ReactNode }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint={t('goals.editTitle')}
      onPress={() => navigation.navigate('GoalEditor', { goalId })}
      style={styles.target}
    >
      <Row>
        <Stack fill>{children}</Stack>
        <Icon source={ChevronRight} color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { paddingVertical: spacing.md } });
