import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { requestNotificationPermission } from '../stores/notificationPermission';

/**
 * Connects a switch that turns on only with notification permission. `needsPermission` is true
 * while the switch is on, and after the student has tried to turn it on.
 */
export function useReminderSwitch(isEnabled: boolean, setIsEnabled: (isEnabled: boolean) => void) {
  const { notifier } = useServices();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function handleToggle(shouldEnable: boolean) {
    setIsEnabled(shouldEnable && (await requestNotificationPermission(notifier)));
    setHasRequestedPermission(shouldEnable);
  }

  return {
    handleToggle,
    hasRequestedPermission,
    needsPermission: isEnabled || hasRequestedPermission,
  };
}
