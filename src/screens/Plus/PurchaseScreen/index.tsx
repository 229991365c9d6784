import { useState } from 'react';
import { useAppData } from '../../../context/StoreContext';
import { useIsPlusActive } from '../../../hooks/useIsPlusActive';
import { PausedPurchase } from './components/PausedPurchase';
import { PurchaseConfirmation } from './components/PurchaseConfirmation';
import { PurchaseOffer } from './components/PurchaseOffer';
import { useBillingCalls } from './hooks/useBillingCalls';

/** Returns what `value` was before its latest change, or undefined if it has not changed. */
function usePreviousValue<T>(value: T): T | undefined {
  const [values, setValues] = useState<{ current: T; previous?: T }>({ current: value });
  if (values.current !== value) {
    setValues({ current: value, previous: values.current });
  }
  return values.previous;
}

export function PurchaseScreen() {
  const isPlusActive = useIsPlusActive();
  const entitlement = useAppData(data => data.settings.entitlement);
  const previousEntitlement = usePreviousValue(entitlement);
  const calls = useBillingCalls();
  const isRestored = calls.result === 'restored';

  if (entitlement === 'free') {
    return <PurchaseOffer calls={calls} isSubscriber={false} />;
  }
  if (!isPlusActive) {
    return <PausedPurchase calls={calls} productId={entitlement} />;
  }
  // A subscriber who opens the screen is offered Lifetime; one who has just subscribed or restored is not.
  if (entitlement === 'plusMonthly' && !previousEntitlement && !isRestored) {
    return <PurchaseOffer calls={calls} isSubscriber />;
  }
  return (
    <PurchaseConfirmation
      productId={entitlement}
      isRestored={isRestored}
      wasSubscriber={previousEntitlement === 'plusMonthly'}
    />
  );
}
