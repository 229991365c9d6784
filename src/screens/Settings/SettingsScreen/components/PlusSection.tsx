import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useAppData } from '../../../../context/StoreContext';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useOpenSubscriptionManagement } from '../../../../hooks/useOpenSubscriptionManagement';
import { useLocale } from '../../../../i18n/LocaleContext';
import { ThemeContext } from '../../../../theme';

export function PlusSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const isPlusActive = useIsPlusActive();
  const entitlement = useAppData(data => data.settings.entitlement);
  const hasPurchase = entitlement !== 'free';

  return (
    <>
      <ThemeContext value="navy">
        <RowGroup>
          <ListRow
            icon={Sparkles}
            label={t('plus.title')}
            description={t(isPlusActive ? 'plus.settings.activeHint' : 'plus.settings.freeHint')}
            value={t(`plus.entitlements.${isPlusActive ? entitlement : 'free'}`)}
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
      {hasPurchase && !isPlusActive && <Notice message={t('plus.settings.unconfirmed')} />}
    </>
  );
}
