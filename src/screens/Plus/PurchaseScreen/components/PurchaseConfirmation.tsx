import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Notice } from '../../../../components/molecules/Notice';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useOpenSubscriptionManagement } from '../../../../hooks/useOpenSubscriptionManagement';
import { usePendingProductId } from '../../../../hooks/usePendingProductId';
import { useLocale } from '../../../../i18n/LocaleContext';
import { BillingNotice } from './BillingNotice';
import { PurchaseLayout } from './PurchaseLayout';

interface PurchaseConfirmationProps {
  productId: ProductId;
  isRestored: boolean;
  wasSubscriber: boolean;
}

export function PurchaseConfirmation({
  productId,
  isRestored,
  wasSubscriber,
}: PurchaseConfirmationProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const isSubscriptionPending = usePendingProductId() === 'plusMonthly';

  return (
    <PurchaseLayout
      headline={t(`plus.products.${productId}.owned`)}
      tagline={t('plus.thanks')}
      footer={
        <>
          {isRestored && <BillingNotice result="restored" />}
          {/* Neither store ends a subscription when its owner buys a one-time product. */}
          {(wasSubscriber || isSubscriptionPending) && (
            <Notice
              message={t(
                wasSubscriber ? 'plus.cancelSubscription' : 'plus.cancelPendingSubscription',
              )}
              action={{ label: t('plus.manageSubscription'), onPress: openSubscriptionManagement }}
            />
          )}
          <Button size="large" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    />
  );
}
