import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import { logWarning } from '../services/logger';
import type { AppStore } from './appStore';
import { checkEntitlement } from './entitlementActions';
import { combineSubscriptions } from './subscriptions';

/** Checks the entitlement now, on resume and on each purchase update. A failure changes nothing. */
export function startEntitlementSync(
  store: AppStore,
  { billing, lifecycle }: Services,
): Unsubscribe {
  function syncEntitlement() {
    checkEntitlement(store, billing).catch(error => logWarning('checkEntitlement failed', error));
  }

  syncEntitlement();
  return combineSubscriptions([
    lifecycle.subscribeToResume(syncEntitlement),
    billing.subscribeToPurchaseUpdates(syncEntitlement),
  ]);
}
