export function createFakeBilling() {
  return { entitlement: 'free' };
}
