import type { Billing } from '../../src/services/Billing';

export function createPreviewBilling() {
  return {} as Billing;
}
