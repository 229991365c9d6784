import type { Entitlement, ProductId } from '../../src/domain/entitlement/entitlement';
import type { Billing, Product, PurchaseOutcome } from '../../src/services/Billing';

export interface FakeBilling extends Billing {
  products: Product[];
  /** What the store account owns. Assigning `free` simulates an expiry. */
  entitlement: Entitlement;
  /** `offline` rejects each call; `stalled` delays its response until `releaseStalledCalls`. */
  connection: 'online' | 'offline' | 'stalled';
  /** `rejected` makes `purchaseProduct` reject. */
  purchaseOutcome: PurchaseOutcome | 'rejected';
  releaseStalledCalls(): void;
  approvePendingPurchase(): void;
  /** Assigns `entitlement` and notifies the purchase update listeners. */
  publishEntitlement(entitlement: Entitlement): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<() => void>();
  const stalledCalls: (() => void)[] = [];
  let pendingProductId: ProductId | null = null;

  async function sendResponse<T>(response: T): Promise<T> {
    if (billing.connection === 'stalled') {
      await new Promise<void>(resolve => stalledCalls.push(resolve));
    }
    if (billing.connection === 'offline') {
      throw new Error('The call was rejected because connection is offline');
    }
    return response;
  }

  function getEntitlementAfterPurchase(productId: ProductId): Entitlement {
    return billing.entitlement === 'plusLifetime' ? 'plusLifetime' : productId;
  }

  const billing: FakeBilling = {
    products: [
      { id: 'plusMonthly', displayPrice: '¥300' },
      { id: 'plusLifetime', displayPrice: '¥2,400' },
    ],
    entitlement: 'free',
    connection: 'online',
    purchaseOutcome: 'purchased',

    getProducts: () => sendResponse(billing.products),
    getCurrentEntitlement: () => sendResponse(billing.entitlement),
    restorePurchases: () => sendResponse(billing.entitlement),
    openSubscriptionManagement: () => sendResponse(undefined),
    async purchaseProduct(productId) {
      const outcome = await sendResponse(billing.purchaseOutcome);
      if (outcome === 'rejected') {
        throw new Error(`Purchase of ${productId} failed because purchaseOutcome is rejected`);
      }
      if (outcome === 'purchased') {
        billing.entitlement = getEntitlementAfterPurchase(productId);
      }
      if (outcome === 'pending') {
        pendingProductId = productId;
      }
      return outcome;
    },
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    releaseStalledCalls() {
      stalledCalls.splice(0).forEach(resolve => resolve());
    },
    approvePendingPurchase() {
      if (pendingProductId) {
        billing.publishEntitlement(getEntitlementAfterPurchase(pendingProductId));
        pendingProductId = null;
      }
    },
    publishEntitlement(entitlement) {
      billing.entitlement = entitlement;
      listeners.forEach(listener => listener());
    },
  };
  return billing;
}
