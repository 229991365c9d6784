import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { useFormContext } from 'react-hook-form';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { AlertPermissionNotice } from '../../../../components/organisms/AlertPermissionNotice';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import type { Plan } from '../../../../domain/plans/plan';
import type { PlanFormInput } from '../../../../domain/plans/planForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useReminderSwitch } from '../../../../hooks/useReminderSwitch';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useRequestPlus } from '../hooks/useRequestPlus';
import { PassedReminderNotice } from './PassedReminderNotice';

const OFFSETS_MINUTES = [0, 5, 10, 15, 30, 60, 120];
const DEFAULT_OFFSET_MINUTES = 10;

/** `plan` is the plan that the form opened with. */
export function ReminderSection({ plan }: { plan: Plan }) {
  const { t, formatDuration } = useLocale();
  const requestPlus = useRequestPlus();
  const isPlus = useIsPlusActive();
  const { control, clearErrors } = useFormContext<PlanFormInput>();
  const { value, onChange } = useFieldProps(control, 'reminderOffsetMin');
  const isEnabled = value !== null;

  const { handleToggle, needsPermission, hasRequestedPermission } = useReminderSwitch(
    isEnabled,
    shouldEnable => {
      onChange(shouldEnable ? DEFAULT_OFFSET_MINUTES : null);
      // Only a reminder makes `startTime` required.
      clearErrors('startTime');
    },
  );
  const options = OFFSETS_MINUTES.map(minutes => ({
    value: minutes,
    label:
      minutes === 0
        ? t('plans.editor.atStart')
        : t('plans.editor.beforeStart', { duration: formatDuration(minutes) }),
  }));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label={t('plans.editor.reminder')}
          description={
            isPlus
              ? undefined
              : t(isEnabled ? 'plans.editor.reminderPaused' : 'plans.editor.needsPlus')
          }
          value={isEnabled}
          onChange={async shouldEnable => handleToggle(shouldEnable && (await requestPlus()))}
        />
        {isEnabled && (
          <SelectRow
            icon={AlarmClock}
            label={t('plans.editor.reminderOffset')}
            options={options}
            value={value}
            onChange={onChange}
          />
        )}
      </RowGroup>
      {isPlus && <PassedReminderNotice plan={plan} />}
      {isPlus && needsPermission && (
        <AlertPermissionNotice
          scrollsIntoView={hasRequestedPermission}
          deniedMessage={t('reminders.permissionDenied')}
        />
      )}
    </>
  );
}
