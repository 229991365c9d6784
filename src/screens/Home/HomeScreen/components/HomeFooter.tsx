import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { ErrorBoundary } from '../../../../components/organisms/ErrorBoundary';
import { useServices } from '../../../../context/ServicesContext';
import { styles } from '../styles';

export function HomeFooter({ hasAdSlot }: { hasAdSlot: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adSlot } = useServices();

  return (
    <>
      <Button
        label={t('home.addRecord')}
        size="large"
        onPress={() => navigation.navigate('RecordEditor')}
        style={[styles.recordButton, hasAdSlot && styles.adSlotOffset]}
      />
      {hasAdSlot && (
        <View testID="ad-slot" style={styles.adSlot}>
          <ErrorBoundary fallback={null}>
            <adSlot.Banner onOpenPurchase={() => navigation.navigate('Purchase')} />
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}
