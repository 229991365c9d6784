import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Notice } from '../../../../components/molecules/Notice';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useOpenSubscriptionManagement } from '../../../../hooks/useOpenSubscriptionManagement';
import { useLocale } from '../../../../i18n/LocaleContext';
import { PurchaseLayout } from './PurchaseLayout';

interface PurchaseConfirmationProps {
  productId: ProductId;
  /** Neither store ends a subscription when its owner buys a one-time product. */
  mustCancelSubscription: boolean;
}

export function PurchaseConfirmation({
  productId,
  mustCancelSubscription,
}: PurchaseConfirmationProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();

  return (
    <PurchaseLayout
      ownedId={productId}
      footer={
        <>
          {mustCancelSubscription && (
            <Notice
              message={t('plus.cancelSubscription')}
              action={{ label: t('plus.manageSubscription'), onPress: openSubscriptionManagement }}
            />
          )}
          <Button size="large" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    />
  );
}
