import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { getPendingProductId, isPlusActive } from './entitlement';

const LAST_CHECK = '2027-01-08T12:00:00.000Z';

function buildSettings(entitlement, lastEntitlementCheck = LAST_CHECK) {
  return { ...DEFAULT_SETTINGS, entitlement, lastEntitlementCheck };
}

describe.each(['plusMonthly', 'plusLifetime'])('isPlusActive with %s', entitlement => {
  it.each([
    [true, 'at the time of the check', LAST_CHECK],
    [true, 'exactly 7 days after the check', '2027-01-15T12:00:00.000Z'],
    [false, '7 days and 1 ms after the check', '2027-01-15T12:00:00.001Z'],
    [true, 'when the clock is 24 hours before the check', '2027-01-07T12:00:00.000Z'],
    [false, 'when the clock is more than 24 hours before the check', '2027-01-07T11:59:59.999Z'],
  ])('returns %s %s', (expected, _condition, now) => {
    expect(isPlusActive(buildSettings(entitlement), Date.parse(now))).toBe(expected);
  });

  it('returns false when lastEntitlementCheck is null', () => {
    expect(isPlusActive(buildSettings(entitlement, null), Date.parse(LAST_CHECK))).toBe(false);
  });
});

it('never activates Plus for the free entitlement', () => {
  fc.assert(
    fc.property(fc.integer(), offsetMs => {
      expect(isPlusActive(buildSettings('free'), Date.parse(LAST_CHECK) + offsetMs)).toBe(false);
    }),
  );
});

it.each([
  ['2027-01-15T12:00:00.000Z', 'plusLifetime'],
  ['2027-01-15T12:00:00.001Z', null],
])('at %s, the pending product of a request on January 8 is %s', (now, expected) => {
  const pendingPurchase = { productId: 'plusLifetime', requestedAt: '2027-01-08T12:00:00.000Z' };

  expect(getPendingProductId({ pendingPurchase }, Date.parse(now))).toBe(expected);
});
