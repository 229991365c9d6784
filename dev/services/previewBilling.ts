import { createFakeBilling, type FakeBilling } from './fakeBilling';

const ENTITLEMENT_KEY = 'billing/entitlement';

/** Applies `?tier=plus`, then removes the parameter so that a reload keeps a later change. */
function applyTierParameter(billing: FakeBilling): void {
  const url = new URL(window.parent.location.href);
  if (url.searchParams.get('tier') === 'plus') {
    billing.entitlement = 'plusMonthly';
    url.searchParams.delete('tier');
    window.parent.history.replaceState(null, '', url);
  }
}

/** The billing fake, with `entitlement` in localStorage so that a purchase survives a reload. */
export function createPreviewBilling(): FakeBilling {
  const billing = Object.defineProperty(createFakeBilling(), 'entitlement', {
    get: () => localStorage.getItem(ENTITLEMENT_KEY) ?? 'free',
    set: entitlement => localStorage.setItem(ENTITLEMENT_KEY, entitlement),
  });
  applyTierParameter(billing);
  return billing;
}
