import { useFormContext, useWatch } from 'react-hook-form';
import { Notice } from '../../../../components/molecules/Notice';
import { useAppData } from '../../../../context/StoreContext';
import type { Plan } from '../../../../domain/plans/plan';
import type { PlanFormInput } from '../../../../domain/plans/planForm';
import {
  canFallBackToStart,
  getReminderMs,
  hasReminderPassed,
} from '../../../../domain/plans/planReminders';
import { useClockSelector } from '../../../../hooks/useClockSelector';
import { useLocale } from '../../../../i18n/LocaleContext';

/** Says what Save will do with a reminder time that has passed. The form opened with `plan`. */
export function PassedReminderNotice({ plan }: { plan: Plan }) {
  const { t, formatTime } = useLocale();
  const { control } = useFormContext<PlanFormInput>();
  const [date, startTime, reminderOffsetMin] = useWatch({
    control,
    name: ['date', 'startTime', 'reminderOffsetMin'],
  });
  const timing = { date, startTime, reminderOffsetMin };
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const hasPassed = useClockSelector((_data, nowMs) =>
    hasReminderPassed(timing, dayStartHour, nowMs),
  );
  const canFallBack = useClockSelector((_data, nowMs) =>
    canFallBackToStart(timing, dayStartHour, nowMs),
  );
  const isChanged = getReminderMs(timing, dayStartHour) !== getReminderMs(plan, dayStartHour);

  if (!hasPassed || startTime === null) {
    return null;
  }
  return (
    <Notice
      tone={isChanged ? 'warning' : 'neutral'}
      message={
        isChanged && canFallBack
          ? t('plans.editor.reminderFallback', { time: formatTime(startTime) })
          : t('plans.editor.reminderPassed')
      }
    />
  );
}
