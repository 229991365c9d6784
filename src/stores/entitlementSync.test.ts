import { createFakeBilling } from '../../dev/services/fakeBilling';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { openAppStore } from './appStore';
import { purchasePlus } from './entitlementActions';
import { startEntitlementSync } from './entitlementSync';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function startSync(billingState = {}) {
  const store = await openAppStore(createFakeStorage());
  const billing = Object.assign(createFakeBilling(), billingState);
  const lifecycle = createFakeLifecycle();
  const stopSync = startEntitlementSync(store, { billing, lifecycle });
  return { store, billing, lifecycle, stopSync };
}

it('discards a response that was requested before a purchase', async () => {
  const { store, billing } = await startSync({ connection: 'stalled' });
  billing.connection = 'online';
  await purchasePlus(store, billing, 'plusMonthly');

  billing.releaseStalledCalls();
  await flushPromises();

  expect(store.getState().settings.entitlement).toBe('plusMonthly');
});

it('applies the later of two overlapping checks', async () => {
  const { store, billing } = await startSync({ connection: 'stalled', entitlement: 'plusMonthly' });
  billing.publishEntitlement('plusLifetime');

  billing.releaseStalledCalls();
  await flushPromises();

  expect(store.getState().settings.entitlement).toBe('plusLifetime');
});

it('leaves the state unchanged when a check confirms the free tier', async () => {
  const { store } = await startSync();

  await flushPromises();

  expect(store.getState()).toBe(store.getInitialState());
});

it('starts no check after it is stopped', async () => {
  const { store, billing, lifecycle, stopSync } = await startSync();
  stopSync();

  billing.publishEntitlement('plusMonthly');
  lifecycle.enterForeground();
  await flushPromises();

  expect(store.getState().settings.entitlement).toBe('free');
});
