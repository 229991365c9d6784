import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useNotifierStatus } from './useNotifierStatus';

/**
 * Connects a switch that turns on only with notification permission. `noticeProps` are the props of
 * its `AlertPermissionNotice`, which stays hidden until the switch is on or was refused.
 */
export function useReminderSwitch(isEnabled: boolean, setIsEnabled: (isEnabled: boolean) => void) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const status = useNotifierStatus();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function handleToggle(shouldEnable: boolean) {
    setIsEnabled(shouldEnable && (await notifier.requestPermission()) === 'granted');
    setHasRequestedPermission(shouldEnable);
  }

  return {
    handleToggle,
    noticeProps: {
      status: isEnabled || hasRequestedPermission ? status : null,
      deniedMessage: t('reminders.permissionDenied'),
      notifier,
    },
  };
}
