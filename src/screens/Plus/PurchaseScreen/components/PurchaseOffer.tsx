import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { useDialogs } from '../../../../context/DialogContext';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { usePendingProductId } from '../../../../hooks/usePendingProductId';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { BillingCalls } from '../hooks/useBillingCalls';
import { BillingNotice } from './BillingNotice';
import { BillingProgress } from './BillingProgress';
import { ProductOption } from './ProductOption';
import { PurchaseLayout } from './PurchaseLayout';
import { PurchaseTerms } from './PurchaseTerms';

export function PurchaseOffer({
  calls,
  isSubscriber,
}: {
  calls: BillingCalls;
  isSubscriber: boolean;
}) {
  const { t } = useLocale();
  const { requestConfirmation } = useDialogs();
  const { products, activeCall, result } = calls;
  const pendingId = usePendingProductId();
  const [selectedId, setSelectedId] = useState<ProductId>(pendingId ?? 'plusMonthly');
  const ownedId = isSubscriber ? 'plusMonthly' : null;
  const purchasableProducts = products.filter(product => product.id !== ownedId);
  const selectedProduct =
    purchasableProducts.find(product => product.id === selectedId) ?? purchasableProducts[0];

  async function handlePurchase(productId: ProductId) {
    if (pendingId && pendingId !== productId) {
      const dialog = t('plus.pendingDialog', {
        returnObjects: true,
        pendingProduct: t(`plus.entitlements.${pendingId}`),
        product: t(`plus.entitlements.${productId}`),
      });
      if (!(await requestConfirmation(dialog))) {
        return;
      }
    }
    await calls.purchaseProduct(productId);
  }

  function renderAction() {
    if (activeCall) {
      return <BillingProgress call={activeCall} onCancel={calls.dismissActiveCall} />;
    }
    if (!selectedProduct) {
      return <Button size="large" label={t('plus.loadPrices')} onPress={calls.loadProducts} />;
    }
    const { id, displayPrice } = selectedProduct;
    return (
      <>
        <Button
          size="large"
          label={t(`plus.products.${id}.purchase`, { price: displayPrice })}
          onPress={() => handlePurchase(id)}
        />
        <Caption align="center">
          {t(isSubscriber ? 'plus.upgradeTerms' : `plus.products.${id}.terms`)}
        </Caption>
      </>
    );
  }

  return (
    <PurchaseLayout
      headline={t(isSubscriber ? 'plus.products.plusMonthly.owned' : 'plus.headline')}
      tagline={t(isSubscriber ? 'plus.thanks' : 'plus.tagline')}
      footer={
        <>
          {pendingId && <BillingNotice result={`${pendingId}Pending`} />}
          {result && <BillingNotice result={result} />}
          {renderAction()}
        </>
      }
    >
      {purchasableProducts.length > 0 && (
        <Row role="radiogroup" aria-label={t('plus.chooseProduct')} gap="md" align="stretch">
          {purchasableProducts.map(product => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
        </Row>
      )}
      <Button
        variant="secondary"
        label={t('plus.restore')}
        disabled={activeCall !== null}
        onPress={calls.restorePurchases}
      />
      <PurchaseTerms />
    </PurchaseLayout>
  );
}
