import { getPendingProductId, type ProductId } from '../domain/entitlement/entitlement';
import { useClockSelector } from './useClockSelector';

export function usePendingProductId(): ProductId | null {
  return useClockSelector((data, nowMs) => getPendingProductId(data.settings, nowMs));
}
