import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../../components/organisms/OptionSheet';
import type { RecordDraft, RecordFormInput } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { formatDetails, useFormatters } from '../../../../i18n/formatters';

/**
 * Returns the props of the Plan row, or null if no plan has the form's date and subject. A new date
 * or subject resets the link: to the draft's own plan if it matches, otherwise to the first open plan.
 */
export function usePlanLinkProps(draft: RecordDraft, isNewRecord: boolean) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { control, resetField } = useFormContext<RecordFormInput>();
  const [date, subjectId] = useWatch({ control, name: ['date', 'subjectId'] });
  const { value, onChange } = useFieldProps(control, 'planId');
  const statuses = usePlanStatuses(date).filter(({ plan }) => plan.subjectId === subjectId);

  // Opening a stored record must not link it.
  const canPreselect = isNewRecord || date !== draft.date || subjectId !== draft.subjectId;
  const defaultStatus =
    statuses.find(({ plan }) => plan.id === draft.planId) ??
    statuses.find(({ isDone }) => canPreselect && !isDone);
  const defaultPlanId = defaultStatus?.plan.id ?? null;

  // Unlike `setValue`, this also sets the default, so a preselected plan is not an unsaved change.
  useEffect(
    () => resetField('planId', { defaultValue: defaultPlanId }),
    [defaultPlanId, date, subjectId, resetField],
  );

  if (statuses.length === 0) {
    return null;
  }
  const options: Option<string | null>[] = statuses.map(({ plan, isDone }) => ({
    value: plan.id,
    label: plan.title,
    description: formatDetails([
      plan.startTime,
      formatDuration(plan.plannedMinutes),
      isDone && t('common.done'),
    ]),
  }));
  return { value, onChange, options: [...options, { value: null, label: t('common.none') }] };
}
