import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useNotifierStatus } from './useNotifierStatus';

/**
 * Connects a switch that turns on only with notification permission. `deniedNotice` is the props of
 * a `Notice` that links to system settings, or null if no denial affects the switch.
 */
export function useReminderSwitch(isEnabled: boolean, setIsEnabled: (isEnabled: boolean) => void) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const isDenied = useNotifierStatus()?.permission === 'denied';
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function handleToggle(shouldEnable: boolean) {
    setIsEnabled(shouldEnable && (await notifier.requestPermission()) === 'granted');
    setHasRequestedPermission(shouldEnable);
  }

  const notice = {
    message: t('reminders.permissionDenied'),
    action: { label: t('common.openSystemSettings'), onPress: notifier.openNotificationSettings },
  };
  return {
    handleToggle,
    deniedNotice: isDenied && (isEnabled || hasRequestedPermission) ? notice : null,
  };
}
