import { useAppStore } from '../../../../context/StoreContext';
import { isPlusActive } from '../../../../domain/entitlement/entitlement';
import { useOpenScreen } from '../../../../hooks/useOpenScreen';

/** Returns a function that offers Plus in the free tier, and then resolves to whether Plus is active. */
export function useRequestPlus(): () => Promise<boolean> {
  const store = useAppStore();
  const openScreen = useOpenScreen();
  const hasPlus = () => isPlusActive(store.getState().settings, Date.now());

  return async () => {
    if (!hasPlus()) {
      await openScreen('Purchase');
    }
    return hasPlus();
  };
}
