import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBillingCalls } from '../hooks/useBillingCalls';
import { BillingNotice } from './BillingNotice';
import { BillingProgress } from './BillingProgress';
import { ProductOption } from './ProductOption';
import { PurchaseLayout } from './PurchaseLayout';
import { PurchaseTerms } from './PurchaseTerms';

export function PurchaseOffer({ isSubscriber }: { isSubscriber: boolean }) {
  const { t } = useLocale();
  const { products, activeCall, result, ...calls } = useBillingCalls();
  const [selectedId, setSelectedId] = useState<ProductId>('plusMonthly');
  const ownedId = isSubscriber ? 'plusMonthly' : null;
  const purchasableProducts = products.filter(product => product.id !== ownedId);
  const selectedProduct =
    purchasableProducts.find(product => product.id === selectedId) ?? purchasableProducts[0];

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
          onPress={() => calls.purchaseProduct(id)}
        />
        <Caption align="center">
          {t(isSubscriber ? 'plus.upgradeTerms' : `plus.products.${id}.terms`)}
        </Caption>
      </>
    );
  }

  return (
    <PurchaseLayout
      ownedId={ownedId}
      footer={
        <>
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
