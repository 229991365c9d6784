import { Linking, Platform } from 'react-native';
import { captureWarnings } from '../../../test/captureWarnings';
import { createDeviceBilling } from './deviceBilling';
import NativeStoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({}));

const MONTHLY_ID = 'app.kotsulog.plus.monthly';
const LIFETIME_ID = 'app.kotsulog.plus.lifetime';

function createBilling({ purchases = [], prices = {}, flowResult = 'purchased' } = {}) {
  Object.assign(NativeStoreBilling, {
    queryDisplayPrice: jest.fn(async productId => prices[productId] ?? null),
    queryPurchases: jest.fn(async () => purchases),
    launchPurchaseFlow: jest.fn(async () => flowResult),
    finishPurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
  });
  return createDeviceBilling();
}

function buildPurchase(overrides) {
  return {
    productId: MONTHLY_ID,
    token: 't1',
    state: 'purchased',
    isFinished: false,
    ...overrides,
  };
}

describe('getProducts', () => {
  it("returns both products with the store's prices", async () => {
    const billing = createBilling({ prices: { [MONTHLY_ID]: '¥300', [LIFETIME_ID]: '¥2,400' } });

    expect(await billing.getProducts()).toEqual([
      { id: 'plusMonthly', displayPrice: '¥300' },
      { id: 'plusLifetime', displayPrice: '¥2,400' },
    ]);
  });

  it('omits a product that the store does not sell', async () => {
    const billing = createBilling({ prices: { [LIFETIME_ID]: '¥2,400' } });

    expect(await billing.getProducts()).toEqual([{ id: 'plusLifetime', displayPrice: '¥2,400' }]);
  });

  it('rejects if the store sells neither product', async () => {
    await expect(createBilling().getProducts()).rejects.toThrow('sells none of');
  });
});

describe('getCurrentEntitlement', () => {
  it.each([
    [MONTHLY_ID, 'purchased', 'plusMonthly'],
    [LIFETIME_ID, 'purchased', 'plusLifetime'],
    [LIFETIME_ID, 'pending', 'free'],
    [LIFETIME_ID, 'unverified', 'free'],
    [MONTHLY_ID, 'inactive', 'free'],
    ['unknown.product', 'purchased', 'free'],
  ])('maps %s in state %s to %s', async (productId, state, expected) => {
    const billing = createBilling({ purchases: [buildPurchase({ productId, state })] });

    expect(await billing.getCurrentEntitlement()).toBe(expected);
  });

  it('prefers lifetime if both products are owned', async () => {
    const purchases = [buildPurchase(), buildPurchase({ productId: LIFETIME_ID })];

    expect(await createBilling({ purchases }).getCurrentEntitlement()).toBe('plusLifetime');
  });

  it('rejects offline, although the store lists cached purchases', async () => {
    const billing = createBilling({ purchases: [buildPurchase()] });
    NativeStoreBilling.queryDisplayPrice.mockRejectedValue(new Error('Network error'));

    await expect(billing.getCurrentEntitlement()).rejects.toThrow('Network error');
  });

  it.each(['purchased', 'inactive'])('finishes a purchase in state %s', async state => {
    await createBilling({ purchases: [buildPurchase({ state })] }).getCurrentEntitlement();

    expect(NativeStoreBilling.finishPurchase.mock.calls).toEqual([['t1']]);
  });

  it.each([{ state: 'pending' }, { state: 'unverified' }, { isFinished: true }])(
    'does not finish a purchase with %j',
    async overrides => {
      await createBilling({ purchases: [buildPurchase(overrides)] }).getCurrentEntitlement();

      expect(NativeStoreBilling.finishPurchase).not.toHaveBeenCalled();
    },
  );

  it('grants a purchase that could not be finished', async () => {
    captureWarnings();
    const billing = createBilling({ purchases: [buildPurchase()] });
    NativeStoreBilling.finishPurchase.mockRejectedValue(new Error('Service unavailable'));

    expect(await billing.getCurrentEntitlement()).toBe('plusMonthly');
  });

  it('does not prompt for a sign-in', async () => {
    await createBilling().getCurrentEntitlement();

    expect(NativeStoreBilling.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchaseProduct', () => {
  it.each([
    ['plusMonthly', MONTHLY_ID, true],
    ['plusLifetime', LIFETIME_ID, false],
  ])('requests %s as %s', async (productId, storeId, isSubscription) => {
    await createBilling().purchaseProduct(productId);

    expect(NativeStoreBilling.launchPurchaseFlow).toHaveBeenCalledWith(storeId, isSubscription);
  });

  it.each(['purchased', 'pending', 'cancelled'])('returns the result %s', async flowResult => {
    expect(await createBilling({ flowResult }).purchaseProduct('plusMonthly')).toBe(flowResult);
  });

  it('finishes the new purchase', async () => {
    await createBilling({ purchases: [buildPurchase()] }).purchaseProduct('plusMonthly');

    expect(NativeStoreBilling.finishPurchase).toHaveBeenCalledWith('t1');
  });

  it('returns purchased if the store disconnects after the payment', async () => {
    captureWarnings();
    const billing = createBilling();
    NativeStoreBilling.queryPurchases.mockRejectedValue(new Error('Disconnected'));

    expect(await billing.purchaseProduct('plusMonthly')).toBe('purchased');
  });

  it.each(['purchased', 'pending'])(
    'returns %s for an owned product in that state',
    async state => {
      const purchases = [buildPurchase({ state })];
      const billing = createBilling({ flowResult: 'alreadyOwned', purchases });

      expect(await billing.purchaseProduct('plusMonthly')).toBe(state);
    },
  );

  it('rejects if the store lists no purchase of an owned product', async () => {
    const billing = createBilling({ flowResult: 'alreadyOwned', purchases: [buildPurchase()] });

    await expect(billing.purchaseProduct('plusLifetime')).rejects.toThrow('lists no purchase');
  });
});

it('restores a purchase that the store lists only after a sync', async () => {
  const billing = createBilling();
  NativeStoreBilling.syncPurchases.mockImplementation(async () => {
    NativeStoreBilling.queryPurchases.mockResolvedValue([buildPurchase()]);
  });

  expect(await billing.restorePurchases()).toBe('plusMonthly');
});

it.each([
  ['android', 'https://play.google.com/store/account/subscriptions'],
  ['ios', 'https://apps.apple.com/account/subscriptions'],
])('opens the subscription management of %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createBilling().openSubscriptionManagement();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
