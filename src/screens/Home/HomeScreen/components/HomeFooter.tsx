import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { ErrorBoundary } from '../../../../components/organisms/ErrorBoundary';
import { useServices } from '../../../../context/ServicesContext';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useSideInset } from '../../../../theme';
import { styles } from '../styles';

export function HomeFooter({ hasAdSlot }: { hasAdSlot: boolean }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { adSlot } = useServices();
  const sideInset = useSideInset();

  return (
    <>
      <Button
        label={t('home.addRecord')}
        size="large"
        onPress={() => navigation.navigate('RecordEditor')}
        style={[styles.recordButton, hasAdSlot && styles.adSlotOffset]}
      />
      {hasAdSlot && (
        <View testID="ad-slot" style={[styles.adSlot, { left: sideInset, right: sideInset }]}>
          <ErrorBoundary>
            <adSlot.Banner onOpenPurchase={() => navigation.navigate('Purchase')} />
          </ErrorBoundary>
        </View>
      )}
    </>
  );
}
