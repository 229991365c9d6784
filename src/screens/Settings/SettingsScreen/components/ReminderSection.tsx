import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useServices } from '../../../../context/ServicesContext';
import { useReminderSwitch } from '../../../../hooks/useReminderSwitch';
import { useSettingProps } from '../../../../hooks/useSettingProps';

export function ReminderSection() {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { value: isEnabled, onChange: setIsEnabled } = useSettingProps('reminderEnabled');
  const timeProps = useSettingProps('reminderTime');
  const { handleToggle, noticeProps } = useReminderSwitch(isEnabled, setIsEnabled);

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
      <AlertPermissionNotice {...noticeProps} />
    </>
  );
}
