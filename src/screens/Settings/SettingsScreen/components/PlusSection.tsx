import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useAppData } from '../../../../context/StoreContext';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useOpenSubscriptionManagement } from '../../../../hooks/useOpenSubscriptionManagement';
import { usePendingProductId } from '../../../../hooks/usePendingProductId';
import { useLocale } from '../../../../i18n/LocaleContext';
import { ThemeContext } from '../../../../theme';

export function PlusSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const isPlusActive = useIsPlusActive();
  const entitlement = useAppData(data => data.settings.entitlement);
  const hasPurchase = entitlement !== 'free';
  const isPaused = hasPurchase && !isPlusActive;
  const isPending = usePendingProductId() !== null;

  function getHint(): string {
    if (isPaused) {
      return t('plus.settings.pausedHint');
    }
    if (isPending) {
      return t('plus.settings.pendingHint');
    }
    return t(hasPurchase ? 'plus.settings.activeHint' : 'plus.settings.freeHint');
  }

  return (
    <>
      <ThemeContext value="navy">
        <RowGroup>
          <ListRow
            icon={Sparkles}
            label={t('plus.title')}
            description={getHint()}
            value={t(`plus.entitlements.${entitlement}`)}
            onPress={() => navigation.navigate('Purchase')}
          />
          {hasPurchase && (
            <ListRow
              icon={CreditCard}
              label={t('plus.manageSubscription')}
              description={t(`plus.products.${entitlement}.manageHint`)}
              onPress={openSubscriptionManagement}
            />
          )}
        </RowGroup>
      </ThemeContext>
      {isPaused && <Notice message={t('plus.settings.unconfirmed')} />}
    </>
  );
}
