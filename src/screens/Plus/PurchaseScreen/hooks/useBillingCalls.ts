import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../../context/ServicesContext';
import { useAppStore } from '../../../../context/StoreContext';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import type { Product } from '../../../../services/Billing';
import { logWarning } from '../../../../services/logger';
import {
  checkEntitlement,
  purchasePlus,
  restoreEntitlement,
} from '../../../../stores/entitlementActions';

export type BillingCall = 'getProducts' | 'purchaseProduct' | 'restorePurchases';
export type BillingResult = 'restored' | 'nothingToRestore' | `${BillingCall}Failed`;

export type BillingCalls = ReturnType<typeof useBillingCalls>;

/** Loads the products and the entitlement on mount, and tracks the latest billing call. */
export function useBillingCalls() {
  const store = useAppStore();
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[]>([]);
  const [activeCall, setActiveCall] = useState<BillingCall | null>('getProducts');
  const [result, setResult] = useState<BillingResult | null>(null);
  const latestCallIdRef = useRef(0);

  async function trackCall(call: BillingCall, sendRequest: () => Promise<BillingResult | null>) {
    const callId = ++latestCallIdRef.current;
    setActiveCall(call);
    setResult(null);
    const callResult = await sendRequest().catch(error => {
      logWarning(`${call} failed`, error);
      return `${call}Failed` as const;
    });
    if (callId === latestCallIdRef.current) {
      setActiveCall(null);
      setResult(callResult);
    }
  }

  const loadProducts = () =>
    trackCall('getProducts', async () => {
      // No product is offered until the store has returned the account's entitlement.
      const [loadedProducts] = await Promise.all([
        billing.getProducts(),
        checkEntitlement(store, billing),
      ]);
      setProducts(loadedProducts);
      return loadedProducts.length === 0 ? 'getProductsFailed' : null;
    });

  const purchaseProduct = (productId: ProductId) =>
    trackCall('purchaseProduct', async () => {
      await purchasePlus(store, billing, productId);
      return null;
    });

  const restorePurchases = () =>
    trackCall('restorePurchases', async () => {
      const entitlement = await restoreEntitlement(store, billing);
      return entitlement === 'free' ? 'nothingToRestore' : 'restored';
    });

  const loadInitialProducts = useEffectEvent(loadProducts);
  useEffect(() => {
    loadInitialProducts();
  }, []);

  return {
    products,
    activeCall,
    result,
    loadProducts,
    purchaseProduct,
    restorePurchases,
    /** A billing call cannot be aborted, so its response still applies when it arrives. */
    dismissActiveCall: () => setActiveCall(null),
  };
}
