import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { renderApp } from '../renderApp';

/** Calls `renderApp` with `options` on a store account that owns `entitlement`. */
export function renderAppWithPlus({
  entitlement = 'plusMonthly',
  services = createFakeServices(),
  ...options
} = {}) {
  services.billing.entitlement = entitlement;
  return renderApp({ ...options, services });
}

export function queryAdBanner() {
  return screen.queryByRole('button', { name: 'Ad: Repeat your plans with Kotsulog Plus' });
}
