import { isUpgrade, type Entitlement, type ProductId } from '../domain/entitlement/entitlement';
import type { Billing } from '../services/Billing';
import type { AppStore } from './appStore';
import { updateSettings } from './settingsActions';

/** Saves a billing response, which restarts the offline grace period. */
export function saveEntitlement(store: AppStore, entitlement: Entitlement): void {
  const { entitlement: storedEntitlement, pendingPurchase } = store.getState().settings;
  // The free tier has no grace period, so confirming it needs no write.
  if (entitlement !== 'free' || storedEntitlement !== 'free') {
    updateSettings(store, {
      entitlement,
      lastEntitlementCheck: new Date().toISOString(),
      pendingPurchase: pendingPurchase?.productId === entitlement ? null : pendingPurchase,
    });
  }
}

async function requestEntitlement(
  store: AppStore,
  sendRequest: () => Promise<Entitlement>,
): Promise<Entitlement> {
  const lastCheckAtRequest = store.getState().settings.lastEntitlementCheck;
  const entitlement = await sendRequest();
  const { settings } = store.getState();
  // A late response must not revoke a purchase that was saved after the request.
  if (
    settings.lastEntitlementCheck === lastCheckAtRequest ||
    isUpgrade(settings.entitlement, entitlement)
  ) {
    saveEntitlement(store, entitlement);
  }
  return entitlement;
}

export function checkEntitlement(store: AppStore, billing: Billing): Promise<Entitlement> {
  return requestEntitlement(store, () => billing.getCurrentEntitlement());
}

export function restoreEntitlement(store: AppStore, billing: Billing): Promise<Entitlement> {
  return requestEntitlement(store, () => billing.restorePurchases());
}

export async function purchasePlus(
  store: AppStore,
  billing: Billing,
  productId: ProductId,
): Promise<void> {
  const outcome = await billing.purchaseProduct(productId);
  if (outcome === 'purchased') {
    saveEntitlement(store, productId);
  } else if (outcome === 'pending') {
    updateSettings(store, {
      pendingPurchase: { productId, requestedAt: new Date().toISOString() },
    });
  }
}
