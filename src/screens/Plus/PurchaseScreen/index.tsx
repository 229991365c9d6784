import { useState } from 'react';
import { useAppData } from '../../../context/StoreContext';
import { useIsPlusActive } from '../../../hooks/useIsPlusActive';
import { PurchaseConfirmation } from './components/PurchaseConfirmation';
import { PurchaseOffer } from './components/PurchaseOffer';

export function PurchaseScreen() {
  const isPlusActive = useIsPlusActive();
  const entitlement = useAppData(data => data.settings.entitlement);
  const isSubscriber = entitlement === 'plusMonthly';
  // A subscriber who opens the screen is offered Lifetime; one who has just subscribed is not.
  const [wasSubscriberOnMount] = useState(isSubscriber);

  if (entitlement === 'free' || !isPlusActive || (isSubscriber && wasSubscriberOnMount)) {
    return <PurchaseOffer isSubscriber={isSubscriber && isPlusActive} />;
  }
  return (
    <PurchaseConfirmation productId={entitlement} mustCancelSubscription={wasSubscriberOnMount} />
  );
}
