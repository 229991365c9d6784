import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import type { PlanFormInput } from '../../../../domain/plans/planForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useReminderSwitch } from '../../../../hooks/useReminderSwitch';
import { useFormatters } from '../../../../i18n/formatters';
import { useRequestPlus } from '../hooks/useRequestPlus';

const OFFSETS_MINUTES = [0, 5, 10, 15, 30, 60, 120];
const DEFAULT_OFFSET_MINUTES = 10;

export function ReminderSection() {
  const { t } = useTranslation('translation', { keyPrefix: 'plans.editor' });
  const { formatDuration } = useFormatters();
  const requestPlus = useRequestPlus();
  const isPlus = useIsPlusActive();
  const { control, clearErrors } = useFormContext<PlanFormInput>();
  const { value, onChange } = useFieldProps(control, 'reminderOffsetMin');
  const isEnabled = value !== null;

  const { handleToggle, noticeProps } = useReminderSwitch(isEnabled, shouldEnable => {
    onChange(shouldEnable ? DEFAULT_OFFSET_MINUTES : null);
    // Only a reminder makes `startTime` required.
    clearErrors('startTime');
  });
  const options = OFFSETS_MINUTES.map(minutes => ({
    value: minutes,
    label: minutes === 0 ? t('atStart') : t('beforeStart', { duration: formatDuration(minutes) }),
  }));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label={t('reminder')}
          description={isPlus ? undefined : t(isEnabled ? 'reminderPaused' : 'needsPlus')}
          value={isEnabled}
          onChange={async shouldEnable => handleToggle(shouldEnable && (await requestPlus()))}
        />
        {isEnabled && (
          <SelectRow
            icon={AlarmClock}
            label={t('reminderOffset')}
            options={options}
            value={value}
            onChange={onChange}
          />
        )}
      </RowGroup>
      {isPlus && <AlertPermissionNotice {...noticeProps} />}
    </>
  );
}
