import { useAppData } from '../context/StoreContext';
import { isPlusActive } from '../domain/entitlement/entitlement';

export function useIsPlusActive(): boolean {
  return useAppData(data => isPlusActive(data.settings, Date.now()));
}
