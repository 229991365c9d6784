import Bell from 'lucide-react-native/icons/bell';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useReminderSwitch } from '../../../../hooks/useReminderSwitch';
import { useSettingProps } from '../../../../hooks/useSettingProps';
import { useLocale } from '../../../../i18n/LocaleContext';

export function ReminderSection() {
  const { t } = useLocale();
  const { value: isEnabled, onChange: setIsEnabled } = useSettingProps('reminderEnabled');
  const timeProps = useSettingProps('reminderTime');
  const { handleToggle, hasRequestedPermission, needsPermission } = useReminderSwitch(
    isEnabled,
    setIsEnabled,
  );

  return (
    <>
      <RowGroup title={t('reminders.title')}>
        <SwitchRow
          icon={Bell}
          label={t('reminders.daily')}
          value={isEnabled}
          onChange={handleToggle}
        />
        {isEnabled && <TimeRow label={t('reminders.time')} {...timeProps} />}
      </RowGroup>
      {needsPermission && (
        <AlertPermissionNotice
          deniedMessage={t('reminders.permissionDenied')}
          scrollsIntoView={hasRequestedPermission}
        />
      )}
    </>
  );
}
