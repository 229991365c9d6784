import { screen } from '@testing-library/react-native';
import { createPreviewAdSlot } from '../../dev/services/previewAdSlot';
import { createDeviceAdSlot } from '../../src/services/device/deviceAdSlot';
import { createFakeServices } from '../fakes';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { queryAdBanner } from '../steps/plus';

function renderAppWithAdSlot(adSlot = createDeviceAdSlot()) {
  return renderApp({ services: { ...createFakeServices(), adSlot } });
}

describe("the device's banner", () => {
  it('is marked as an ad', async () => {
    await renderAppWithAdSlot();

    expect(screen.getByText('Ad')).toBeOnTheScreen();
    expect(screen.getByText('Repeat your plans with Kotsulog Plus')).toBeOnTheScreen();
  });

  it('opens the purchase screen', async () => {
    await renderAppWithAdSlot();
    await pressButton(/^Ad:/);

    expect(screen.getByRole('heading', { name: 'Kotsulog Plus' })).toBeOnTheScreen();
  });

  it('is absent from an editor', async () => {
    await renderAppWithAdSlot();
    await pressButton('+ Record');

    expect(queryAdBanner()).toBeNull();
  });

  it('is absent from the timer', async () => {
    await renderAppWithAdSlot();
    await openTab('Timer');

    expect(queryAdBanner()).toBeNull();
  });

  it('is absent from Home while the timer runs', async () => {
    await renderAppWithAdSlot();
    await openTab('Timer');
    await pressButton('Start');
    await openTab('Home');

    expect(queryAdBanner()).toBeNull();
  });
});

it('collapses the slot and keeps Home when the banner throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAppWithAdSlot(createPreviewAdSlot('failing'));
  consoleError.mockRestore();

  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
  expect(screen.getByRole('button', { name: '+ Record' })).toBeOnTheScreen();
});
