import type { Billing } from '../Billing';

export function createDeviceBilling() {
  return {} as Billing;
}
