import type { Settings } from '../settings/settings';

const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

export type Entitlement = Settings['entitlement'];
export type ProductId = Exclude<Entitlement, 'free'>;

/** Plus is active until OFFLINE_GRACE_MS after the last store answer that confirmed it. */
export function isPlusActive(
  { entitlement, lastEntitlementCheck }: Settings,
  nowMs: number,
): boolean {
  return (
    entitlement !== 'free' &&
    lastEntitlementCheck !== null &&
    nowMs - Date.parse(lastEntitlementCheck) <= OFFLINE_GRACE_MS
  );
}
