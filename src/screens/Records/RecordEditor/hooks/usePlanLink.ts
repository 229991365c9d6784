import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Option } from '../../../../components/organisms/OptionSheet';
import { useAppData } from '../../../../context/StoreContext';
import { findDefaultPlanId, type RecordDraft } from '../../../../domain/records/newRecord';
import type { RecordFormInput } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { usePlanTitle } from '../../../../hooks/usePlanTitle';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';

/**
 * Returns the Plan field and its options, or null if no plan has the form's date and subject. The
 * field follows the default plan, unless the student has chosen an option that is still offered.
 */
export function usePlanLink(draft: RecordDraft, isNewRecord: boolean) {
  const { t, formatDuration, formatTime } = useLocale();
  const getPlanTitle = usePlanTitle();
  const { control, resetField } = useFormContext<RecordFormInput>();
  const [date, { id: subjectId }, bookId] = useWatch({
    control,
    name: ['date', 'subject', 'book.bookId'],
  });
  const { value, onChange } = useFieldProps(control, 'planId');
  const [chosenId, setChosenId] = useState<string | null>();
  const statuses = usePlanStatuses(date).filter(({ plan }) => plan.subjectId === subjectId);

  const options: Option<string | null>[] = [
    ...statuses.map(({ plan, isDone }) => ({
      value: plan.id,
      label: getPlanTitle(plan),
      description: formatDetails([
        plan.startTime && formatTime(plan.startTime),
        formatDuration(plan.plannedMinutes),
        isDone && t('common.done'),
      ]),
    })),
    { value: null, label: t('common.none') },
  ];
  const hasValidChoice = value === chosenId && options.some(option => option.value === chosenId);

  // Opening a stored record must not link it.
  const canPreselect = isNewRecord || date !== draft.date || subjectId !== draft.subjectId;
  const defaultPlanId = useAppData(data =>
    canPreselect
      ? findDefaultPlanId(data, {
          date,
          subjectId,
          bookId,
          planId: isNewRecord && bookId !== draft.bookId ? null : draft.planId,
        })
      : draft.planId,
  );
  useEffect(() => {
    if (!hasValidChoice) {
      // Unlike `setValue`, this also sets the default, so a preselected plan is not an unsaved change.
      resetField('planId', { defaultValue: defaultPlanId });
    }
  }, [hasValidChoice, defaultPlanId, resetField]);

  function handleChange(planId: string | null) {
    setChosenId(planId);
    onChange(planId);
  }

  return statuses.length > 0 ? { value, options, onChange: handleChange } : null;
}
