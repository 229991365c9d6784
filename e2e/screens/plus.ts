import { clickButtons, resumeApp } from '../preview';

/** Opens the purchase screen, assigns `billingState` to the billing fake, and clicks `buttonNames`. */
async function openPurchase(page, billingState = {}, ...buttonNames) {
  await clickButtons(page, 'Settings', /^Kotsulog Plus,/);
  await page.getByRole('radio', { name: /^Lifetime/ }).waitFor();
  await setBillingState(page, billingState);
  await clickButtons(page, ...buttonNames);
}

function setBillingState(page, billingState) {
  return page.evaluate(state => {
    Object.assign(window.previewServices.billing, state);
  }, billingState);
}

async function openPausedSettings(page) {
  await clickButtons(page, 'Settings');
  await setBillingState(page, { connection: 'offline' });
  // The failed checks are expected, and so are their log entries.
  await page.evaluate(() => {
    console.warn = () => {};
  });
  await page.clock.setSystemTime(new Date('2027-01-20T18:00+09:00'));
  await resumeApp(page);
}

const PLUS_QUERY = { tier: 'plus' };

export const plusScreens = [
  { name: 'plus-offer', navigate: page => openPurchase(page) },
  {
    name: 'plus-no-prices',
    async navigate(page) {
      await setBillingState(page, { products: [] });
      await clickButtons(page, /^Ad:/);
    },
  },
  {
    name: 'plus-stalled',
    navigate: page => openPurchase(page, { connection: 'stalled' }, /^Subscribe/),
  },
  {
    name: 'plus-pending',
    navigate: page => openPurchase(page, { purchaseOutcome: 'pending' }, /^Subscribe/),
  },
  {
    name: 'plus-pending-warning',
    async navigate(page) {
      await openPurchase(page, { purchaseOutcome: 'pending' }, /^Subscribe/);
      await page.getByRole('radio', { name: /^Lifetime/ }).click();
      await clickButtons(page, /^Buy Lifetime/);
    },
  },
  {
    name: 'plus-restored',
    navigate: page => openPurchase(page, { entitlement: 'plusMonthly' }, 'Restore purchases'),
  },
  { name: 'plus-paused-settings', query: PLUS_QUERY, navigate: openPausedSettings },
  {
    name: 'plus-paused',
    query: PLUS_QUERY,
    async navigate(page) {
      await openPausedSettings(page);
      await clickButtons(page, /^Kotsulog Plus,/);
    },
  },
  {
    name: 'plus-nothing-to-restore',
    navigate: page => openPurchase(page, {}, 'Restore purchases'),
  },
  { name: 'plus-purchased', navigate: page => openPurchase(page, {}, /^Subscribe/) },
  { name: 'plus-subscriber', query: PLUS_QUERY, navigate: page => openPurchase(page) },
  {
    name: 'plus-upgraded',
    query: PLUS_QUERY,
    navigate: page => openPurchase(page, {}, /^Buy Lifetime/),
  },
  { name: 'plus-settings', query: PLUS_QUERY, navigate: page => clickButtons(page, 'Settings') },
  { name: 'plus-terms', navigate: page => clickButtons(page, 'Settings', 'Terms of Use') },
  { name: 'plus-privacy', navigate: page => clickButtons(page, 'Settings', 'Privacy Policy') },
].map(screen => ({ ...screen, dataSets: ['empty'] }));
