import { isPlusActive } from '../domain/entitlement/entitlement';
import { useClockSelector } from './useClockSelector';

export function useIsPlusActive(): boolean {
  return useClockSelector((data, nowMs) => isPlusActive(data.settings, nowMs));
}
