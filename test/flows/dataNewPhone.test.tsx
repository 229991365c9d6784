// The phone's own backup brings the database, but no scheduled notification and perhaps no cover.
import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { COMPLETE_DATA } from '../builders/data';
import { createFakeServices } from '../fakes';
import { advanceClock, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

function launchOnNewPhone(settings, notifierState = {}) {
  const services = createFakeServices();
  Object.assign(services.notifier, notifierState);
  return renderApp({ data: { ...COMPLETE_DATA, settings }, services });
}

it.each([
  ['has the permission', {}],
  ['grants the permission at launch', { permission: 'denied', promptResult: 'granted' }],
])('schedules the reminder again if the phone %s', async (_condition, notifierState) => {
  const { services } = await launchOnNewPhone({ reminderEnabled: true }, notifierState);
  await advanceClock(1);

  expect(services.notifier.listPending()[0]).toMatchObject({ title: 'Time to study' });
});

it('says that the reminder needs a permission that was denied', async () => {
  await launchOnNewPhone({ reminderEnabled: true }, { permission: 'denied' });
  await pressButton('Settings');

  expect(screen.getByText(/Turn them on to get reminders/)).toBeOnTheScreen();
});

it('asks for no permission without a reminder', async () => {
  const requestPermission = jest.fn();
  await launchOnNewPhone({}, { permission: 'denied', requestPermission });

  expect(requestPermission).not.toHaveBeenCalled();
});

it("replaces the stored entitlement by that of the phone's store account", async () => {
  const lastEntitlementCheck = new Date(`${TODAY}T09:00`).toISOString();
  const app = await launchOnNewPhone({ entitlement: 'plusLifetime', lastEntitlementCheck });

  expect((await app.readStoredData()).settings.entitlement).toBe('free');
});
