import { Button } from '../../../../components/atoms/Button';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { BillingCalls } from '../hooks/useBillingCalls';
import { BillingNotice } from './BillingNotice';
import { BillingProgress } from './BillingProgress';
import { PurchaseLayout } from './PurchaseLayout';

/** For an owner whose offline grace period has ended. It sells nothing. */
export function PausedPurchase({
  calls,
  productId,
}: {
  calls: BillingCalls;
  productId: ProductId;
}) {
  const { t } = useLocale();

  return (
    <PurchaseLayout
      headline={t(`plus.products.${productId}.paused`)}
      tagline={t('plus.pausedTagline')}
      footer={
        calls.activeCall ? (
          <BillingProgress call="restorePurchases" onCancel={calls.dismissActiveCall} />
        ) : (
          <>
            <BillingNotice result="restorePurchasesFailed" />
            <Button size="large" label={t('plus.checkAgain')} onPress={calls.loadProducts} />
          </>
        )
      }
    >
      <Button
        variant="secondary"
        label={t('plus.restore')}
        disabled={calls.activeCall !== null}
        onPress={calls.restorePurchases}
      />
    </PurchaseLayout>
  );
}
