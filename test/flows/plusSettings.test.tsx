import { screen } from '@testing-library/react-native';
import { captureWarnings } from '../captureWarnings';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { renderAppWithPlus } from '../steps/plus';

async function openSettings(entitlement) {
  const app = await renderAppWithPlus({ entitlement });
  await pressButton('Settings');
  return app.services.billing;
}

it.each([
  ['free', 'Kotsulog Plus, Free plan'],
  ['plusMonthly', 'Kotsulog Plus, Monthly'],
  ['plusLifetime', 'Kotsulog Plus, Lifetime'],
])('shows the entitlement %s as the current plan', async (entitlement, name) => {
  await openSettings(entitlement);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

describe('Manage subscription', () => {
  it("opens the store's subscription management", async () => {
    const billing = await openSettings('plusMonthly');
    jest.spyOn(billing, 'openSubscriptionManagement');
    await pressButton('Manage subscription');

    expect(billing.openSubscriptionManagement).toHaveBeenCalledTimes(1);
  });

  it('shows a message when the store cannot be opened', async () => {
    captureWarnings();
    const billing = await openSettings('plusMonthly');
    billing.connection = 'offline';
    await pressButton('Manage subscription');

    expect(screen.getByText(/^Couldn't open your subscriptions/)).toBeOnTheScreen();
  });

  it('reminds a Lifetime owner to cancel an earlier subscription', async () => {
    await openSettings('plusLifetime');

    expect(screen.getByText(/^Had Monthly before\? Cancel it here/)).toBeOnTheScreen();
  });

  it('is absent in the free tier', async () => {
    await openSettings('free');

    expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
  });
});

describe.each([
  ['Terms of Use', /Offline, Plus works for 7 days/],
  ['Privacy Policy', /^Payments are handled by (the App Store|Google Play),/],
])('%s', (title, expectedText) => {
  it.each([
    ['Settings', 'Settings'],
    ['the purchase screen', /^Ad:/],
  ])('opens from %s', async (_source, buttonName) => {
    await renderApp();
    await pressButton(buttonName);
    await pressButton(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('opens the Privacy Policy from the end of the Terms of Use', async () => {
  await openSettings('free');
  await pressButton('Terms of Use');
  await pressButton('Privacy Policy');

  expect(screen.getByRole('heading', { name: 'Privacy Policy' })).toBeOnTheScreen();
});
