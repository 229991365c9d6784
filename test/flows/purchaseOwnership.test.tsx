import { screen } from '@testing-library/react-native';
import { captureWarnings } from '../captureWarnings';
import { advanceClock, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { renderAppWithPlus } from '../steps/plus';

const openPurchase = () => pressButton(/^Ad:/);

async function pressBuyLifetime() {
  await selectOption(/^Lifetime,/);
  await pressButton(/^Buy Lifetime/);
}

describe('an owner whose Plus paused offline', () => {
  /** Assigns `billingState` to the billing fake after the pause. */
  async function openPausedPurchase(entitlement, billingState = {}) {
    captureWarnings();
    const app = await renderAppWithPlus({ entitlement });
    const { billing } = app.services;
    billing.connection = 'offline';
    await app.resumeApp('2027-01-20T12:00');
    Object.assign(billing, billingState);
    await openPurchase();
    return billing;
  }

  it('gets it back by opening the purchase screen online', async () => {
    await openPausedPurchase('plusLifetime', { connection: 'online' });

    expect(screen.getByText('You have Plus Lifetime')).toBeOnTheScreen();
  });

  it('is told so, and offered nothing, if only the prices load', async () => {
    const getCurrentEntitlement = jest.fn().mockRejectedValue(new Error('Timeout'));
    await openPausedPurchase('plusLifetime', { connection: 'online', getCurrentEntitlement });

    expect(screen.getByText('Plus Lifetime is paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Subscribe|Buy)/ })).toBeNull();
  });

  it('gets it back with Check again', async () => {
    const billing = await openPausedPurchase('plusMonthly');
    billing.connection = 'online';
    await pressButton('Check again');

    expect(screen.getByText('You have Plus Monthly')).toBeOnTheScreen();
  });

  it('is not told to cancel a subscription that had expired', async () => {
    await openPausedPurchase('plusMonthly', { connection: 'online', entitlement: 'free' });
    await pressBuyLifetime();

    expect(screen.getByText('You have Plus Lifetime')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('offers nothing until the store has said what the account owns', async () => {
  const { services } = await renderApp();
  services.billing.getCurrentEntitlement = () => new Promise(() => {});
  await openPurchase();
  await pressButton('Cancel');

  expect(screen.queryByRole('button', { name: /^(Subscribe|Buy)/ })).toBeNull();
});

describe('a pending purchase', () => {
  async function startPendingSubscription() {
    const app = await renderApp();
    app.services.billing.purchaseOutcome = 'pending';
    await openPurchase();
    await pressButton(/^Subscribe/);
    app.services.billing.purchaseOutcome = 'purchased';
    return app;
  }

  it('is not granted', async () => {
    const app = await startPendingSubscription();

    expect((await app.readStoredData()).settings.entitlement).toBe('free');
  });

  it('is still shown after a restart', async () => {
    const app = await startPendingSubscription();
    await app.restartApp('2027-01-09T12:00');
    await openPurchase();

    expect(screen.getByRole('alert')).toHaveTextContent(/Monthly purchase is waiting for approval/);
  });

  it('is shown in Settings', async () => {
    await startPendingSubscription();
    await pressButton('Close');
    await pressButton('Settings');

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  it('becomes the entitlement when it is approved', async () => {
    const app = await startPendingSubscription();
    app.services.billing.approvePendingPurchase();
    await advanceClock(0);

    expect((await app.readStoredData()).settings).toMatchObject({
      entitlement: 'plusMonthly',
      pendingPurchase: null,
    });
  });

  it('can be tried again with no warning', async () => {
    await startPendingSubscription();
    await pressButton(/^Subscribe/);

    expect(screen.getByText('You have Plus Monthly')).toBeOnTheScreen();
  });

  it.each([
    ['Keep waiting', 'free'],
    ['Buy anyway', 'plusLifetime'],
  ])('warns before the other product, where "%s" gives %s', async (buttonName, expected) => {
    const app = await startPendingSubscription();
    await pressBuyLifetime();
    await pressButton(buttonName);

    expect((await app.readStoredData()).settings.entitlement).toBe(expected);
  });

  it('of Monthly is pointed out after Lifetime is bought', async () => {
    await startPendingSubscription();
    await pressBuyLifetime();
    await pressButton('Buy anyway');

    expect(screen.getByRole('alert')).toHaveTextContent(/^If your pending Monthly purchase/);
  });
});
