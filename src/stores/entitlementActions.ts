import type { Entitlement, ProductId } from '../domain/entitlement/entitlement';
import type { Billing, PurchaseOutcome } from '../services/Billing';
import type { AppStore } from './appStore';
import { updateSettings } from './settingsActions';

export function getLastCheck(store: AppStore): string | null {
  return store.getState().settings.lastEntitlementCheck;
}

/** Saves a billing response, which restarts the offline grace period. */
export function saveEntitlement(store: AppStore, entitlement: Entitlement): void {
  // The free tier has no grace period, so confirming it needs no write.
  if (entitlement !== 'free' || store.getState().settings.entitlement !== 'free') {
    updateSettings(store, { entitlement, lastEntitlementCheck: new Date().toISOString() });
  }
}

export async function purchasePlus(
  store: AppStore,
  billing: Billing,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const outcome = await billing.purchaseProduct(productId);
  if (outcome === 'purchased') {
    saveEntitlement(store, productId);
  }
  return outcome;
}

export async function restoreEntitlement(store: AppStore, billing: Billing): Promise<Entitlement> {
  const lastCheckAtRequest = getLastCheck(store);
  const entitlement = await billing.restorePurchases();
  // A late `free` response must not revoke a purchase that was saved after the request.
  if (entitlement !== 'free' || getLastCheck(store) === lastCheckAtRequest) {
    saveEntitlement(store, entitlement);
  }
  return entitlement;
}
