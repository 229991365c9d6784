import { MS_PER_DAY } from '../dates/timeUnits';
import type { Settings } from '../settings/settings';

export const OFFLINE_GRACE_DAYS = 7;

const OFFLINE_GRACE_MS = OFFLINE_GRACE_DAYS * MS_PER_DAY;
/** Allows for a clock correction. Without a limit, a clock set back would keep Plus for years. */
const MAX_CLOCK_ROLLBACK_MS = MS_PER_DAY;
/** StoreKit does not report a declined request, so a pending purchase ends after this time. */
const PENDING_PURCHASE_TIMEOUT_MS = 7 * MS_PER_DAY;

export type Entitlement = Settings['entitlement'];
export type ProductId = Exclude<Entitlement, 'free'>;

const ENTITLEMENT_RANKS: Record<Entitlement, number> = { free: 0, plusMonthly: 1, plusLifetime: 2 };

export function isUpgrade(current: Entitlement, next: Entitlement): boolean {
  return ENTITLEMENT_RANKS[next] > ENTITLEMENT_RANKS[current];
}

/** Plus is active until OFFLINE_GRACE_MS after the last billing response that confirmed it. */
export function isPlusActive(
  { entitlement, lastEntitlementCheck }: Settings,
  nowMs: number,
): boolean {
  if (entitlement === 'free' || lastEntitlementCheck === null) {
    return false;
  }
  const elapsedMs = nowMs - Date.parse(lastEntitlementCheck);
  return elapsedMs >= -MAX_CLOCK_ROLLBACK_MS && elapsedMs <= OFFLINE_GRACE_MS;
}

/** Returns the product whose purchase may still be approved or paid. */
export function getPendingProductId(
  { pendingPurchase }: Settings,
  nowMs: number,
): ProductId | null {
  return pendingPurchase &&
    nowMs - Date.parse(pendingPurchase.requestedAt) <= PENDING_PURCHASE_TIMEOUT_MS
    ? pendingPurchase.productId
    : null;
}
