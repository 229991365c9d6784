import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useServices } from '../../../../context/ServicesContext';
import { useNotifierStatus } from '../../../../hooks/useNotifierStatus';
import { useSettingProps } from '../../../../hooks/useSettingProps';

export function ReminderSection() {
  const { t } = useTranslation();
  const { notifier, TimePicker } = useServices();
  const notifierStatus = useNotifierStatus();
  const { value: isEnabled, onChange: setIsEnabled } = useSettingProps('reminderEnabled');
  const timeProps = useSettingProps('reminderTime');
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);

  async function handleToggle(shouldEnable: boolean) {
    setIsEnabled(shouldEnable && (await notifier.requestPermission()) === 'granted');
    setHasRequestedPermission(shouldEnable);
  }

  return (
    <>
      <RowGroup title={t('reminders.title')}>
        <SwitchRow
          icon={Bell}
          label={t('reminders.daily')}
          value={isEnabled}
          onChange={handleToggle}
        />
        {isEnabled && <TimeRow label={t('reminders.time')} Picker={TimePicker} {...timeProps} />}
      </RowGroup>
      {(isEnabled || hasRequestedPermission) && (
        <AlertPermissionNotice
          status={notifierStatus}
          deniedMessage={t('reminders.permissionDenied')}
          notifier={notifier}
        />
      )}
    </>
  );
}
