import { screen } from '@testing-library/react-native';
import { captureWarnings } from '../captureWarnings';
import { advanceClock, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { queryAdBanner, renderAppWithPlus } from '../steps/plus';

const SUBSCRIBE = 'Subscribe for ¥300 a month';
const BUY_LIFETIME = 'Buy Lifetime for ¥2,400';

/** Assigns `billingState` to the billing fake after launch, then opens the purchase screen. */
async function openPurchase(billingState = {}, launchApp = renderApp) {
  const app = await launchApp();
  const billing = Object.assign(app.services.billing, billingState);
  await pressButton('Settings');
  await pressButton(/^Kotsulog Plus,/);
  const readEntitlement = async () => (await app.readStoredData()).settings.entitlement;
  return { billing, readEntitlement };
}

async function releaseStalledCalls(billing) {
  billing.releaseStalledCalls();
  await advanceClock(0);
}

describe('the offer', () => {
  it("shows both products at the store's prices", async () => {
    await openPurchase({
      products: [
        { id: 'plusMonthly', displayPrice: '1,99 €' },
        { id: 'plusLifetime', displayPrice: '14,99 €' },
      ],
    });

    expect(screen.getByRole('radio', { name: 'Monthly, 1,99 €, per month' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Lifetime, 14,99 €, one payment' })).toBeEnabled();
  });

  it.each([
    ['is unreachable', { connection: 'offline' }],
    ['returns no product', { products: [] }],
  ])('shows a message when the store %s', async (_condition, billingState) => {
    captureWarnings();
    await openPurchase(billingState);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't get prices/);
  });

  it('can load the prices again after the spinner was cancelled', async () => {
    const { billing } = await openPurchase({ connection: 'stalled' });
    await pressButton('Cancel');
    billing.connection = 'online';
    await pressButton('Load prices');

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each([
    ['plusMonthly', /^Monthly,/, SUBSCRIBE],
    ['plusLifetime', /^Lifetime,/, BUY_LIFETIME],
  ])('of %s unlocks Plus and removes the banner', async (productId, optionName, buttonName) => {
    const { readEntitlement } = await openPurchase();
    await selectOption(optionName);
    await pressButton(buttonName);
    await pressButton('Done');
    await pressButton('Back');

    expect(await readEntitlement()).toBe(productId);
    expect(screen.getByRole('button', { name: '+ Record' })).toBeOnTheScreen();
    expect(queryAdBanner()).toBeNull();
  });

  it("returns to the offer with no message when the store's sheet is cancelled", async () => {
    await openPurchase({ purchaseOutcome: 'cancelled' });
    await pressButton(SUBSCRIBE);

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['is unreachable', { connection: 'offline' }],
    ['rejects it', { purchaseOutcome: 'rejected' }],
  ])('shows a message and grants nothing when the store %s', async (_condition, billingState) => {
    captureWarnings();
    const { billing, readEntitlement } = await openPurchase();
    Object.assign(billing, billingState);
    await pressButton(SUBSCRIBE);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't complete the purchase/);
    expect(await readEntitlement()).toBe('free');
  });
});

describe('a slow purchase', () => {
  async function startSlowPurchase(billingState = {}) {
    const purchase = await openPurchase(billingState);
    purchase.billing.connection = 'stalled';
    await pressButton(SUBSCRIBE);
    return purchase;
  }

  it('replaces the purchase button with a spinner', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('progressbar', { name: 'Waiting for the store…' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SUBSCRIBE })).toBeNull();
  });

  it('is granted after the spinner was cancelled and the screen closed', async () => {
    const { billing } = await startSlowPurchase();
    await pressButton('Cancel');
    await pressButton('Close');
    await releaseStalledCalls(billing);

    expect(screen.getByRole('button', { name: 'Kotsulog Plus, Monthly' })).toBeOnTheScreen();
  });

  it('does not end the spinner of a later call', async () => {
    const { billing } = await startSlowPurchase({ purchaseOutcome: 'cancelled' });
    await pressButton('Cancel');
    billing.restorePurchases = () => new Promise(() => {});
    await pressButton('Restore purchases');
    await releaseStalledCalls(billing);

    expect(screen.getByRole('progressbar', { name: 'Looking for purchases…' })).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('says that there is no purchase', async () => {
    await openPurchase();
    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No purchase to restore/);
  });

  it.each(['plusMonthly', 'plusLifetime'])('grants %s and ends on Done', async entitlement => {
    const { billing, readEntitlement } = await openPurchase();
    billing.entitlement = entitlement;
    await pressButton('Restore purchases');
    await pressButton('Done');

    expect(await readEntitlement()).toBe(entitlement);
  });

  it('ends on Done for a current subscriber', async () => {
    await openPurchase({}, renderAppWithPlus);
    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent('Your purchase has been restored.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('does not revoke a later purchase with a slow response', async () => {
    const { billing, readEntitlement } = await openPurchase();
    billing.connection = 'stalled';
    await pressButton('Restore purchases');
    await pressButton('Cancel');
    billing.connection = 'online';
    await pressButton(SUBSCRIBE);
    await releaseStalledCalls(billing);

    expect(await readEntitlement()).toBe('plusMonthly');
  });

  it('shows a message and keeps the entitlement when the store is unreachable', async () => {
    captureWarnings();
    const { readEntitlement } = await openPurchase({ connection: 'offline' }, renderAppWithPlus);
    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't check your purchases/);
    expect(await readEntitlement()).toBe('plusMonthly');
  });
});

describe('a monthly subscriber', () => {
  it('is offered only Lifetime', async () => {
    await openPurchase({}, renderAppWithPlus);

    expect(screen.getByRole('radio')).toHaveAccessibleName('Lifetime, ¥2,400, one payment');
  });

  it('is told to cancel the subscription after buying Lifetime', async () => {
    await openPurchase({}, renderAppWithPlus);
    await pressButton(BUY_LIFETIME);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Cancel your monthly subscription/);
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });
});
