import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { openSettings, toggleReminder } from '../steps/reminders';

describe('acceptance check 11: enabling reminders with permission denied', () => {
  async function enableWithoutPermission() {
    const app = await openSettings({ notifier: { permission: 'denied' } });
    await toggleReminder();
    return app;
  }

  it('reverts the toggle', async () => {
    await enableWithoutPermission();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  it('shows a link to the system settings', async () => {
    const { services } = await enableWithoutPermission();
    await pressButton('Open settings');

    expect(services.notifier.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
