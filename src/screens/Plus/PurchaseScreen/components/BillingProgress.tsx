import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useTheme } from '../../../../theme';
import type { BillingCall } from '../hooks/useBillingCalls';

export function BillingProgress({ call, onCancel }: { call: BillingCall; onCancel(): void }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const label = t(`plus.progress.${call}`);

  return (
    <Row style={styles.progress}>
      <Row accessible role="progressbar" aria-label={label} gap="md" fill>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text preset="bodyStrong">{label}</Text>
      </Row>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The height of the purchase button and its caption, which this row replaces.
  progress: { minHeight: 78 },
});
