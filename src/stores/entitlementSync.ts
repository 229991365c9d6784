import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { AppStore } from './appStore';
import { saveEntitlement } from './entitlementActions';
import { combineSubscriptions } from './subscriptions';

/** Checks the entitlement now, on resume and on each purchase update. A failure changes nothing. */
export function startEntitlementSync(
  store: AppStore,
  { billing, lifecycle }: Services,
): Unsubscribe {
  const getLastCheck = () => store.getState().settings.lastEntitlementCheck;
  let latestRequestId = 0;

  async function checkEntitlement(): Promise<void> {
    const requestId = ++latestRequestId;
    const lastCheckAtRequest = getLastCheck();
    try {
      const entitlement = await billing.getCurrentEntitlement();
      // The response is stale if another check started, or a purchase or restore was saved, since.
      if (requestId === latestRequestId && getLastCheck() === lastCheckAtRequest) {
        saveEntitlement(store, entitlement);
      }
    } catch (error) {
      console.warn('getCurrentEntitlement failed', error);
    }
  }

  checkEntitlement();
  return combineSubscriptions([
    lifecycle.subscribeToResume(checkEntitlement),
    billing.subscribeToPurchaseUpdates(checkEntitlement),
  ]);
}
