import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { getLastCheck, saveEntitlement } from './entitlementActions';
import { combineSubscriptions } from './subscriptions';

/** Checks the entitlement now, on resume and on each purchase update. A failure changes nothing. */
export function startEntitlementSync(
  store: AppStore,
  { billing, lifecycle }: Services,
): Unsubscribe {
  let latestRequestId = 0;

  async function checkEntitlement(): Promise<void> {
    const requestId = ++latestRequestId;
    const lastCheckAtRequest = getLastCheck(store);
    try {
      const entitlement = await billing.getCurrentEntitlement();
      // A later check, purchase or restore makes this response stale.
      if (requestId === latestRequestId && getLastCheck(store) === lastCheckAtRequest) {
        saveEntitlement(store, entitlement);
      }
    } catch (error) {
      logWarning('getCurrentEntitlement failed', error);
    }
  }

  checkEntitlement();
  return combineSubscriptions([
    lifecycle.subscribeToResume(checkEntitlement),
    billing.subscribeToPurchaseUpdates(checkEntitlement),
  ]);
}
