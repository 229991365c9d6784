import type { Entitlement, ProductId } from '../domain/entitlement/entitlement';
import type { Unsubscribe } from './AppLifecycle';

export interface Product {
  id: ProductId;
  /** The store's localised price, with its currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Each asynchronous method rejects if the store is unreachable or returns an error. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  /** Can prompt for a store sign-in, so only an explicit Restore calls it. */
  restorePurchases(): Promise<Entitlement>;
  /** `plusLifetime` takes precedence if both products are owned. */
  getCurrentEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a purchase changes outside `purchaseProduct`, such as on approval. */
  subscribeToPurchaseUpdates(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
