import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Option } from '../../../../components/organisms/OptionSheet';
import { useAppData } from '../../../../context/StoreContext';
import { findFormPlanId } from '../../../../domain/records/recordForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { usePlanTitle } from '../../../../hooks/usePlanTitle';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import type { RecordSectionProps } from './useRecordForm';

/**
 * Returns the Plan field and its options, or null if no plan has the form's date and subject. The
 * field follows the default plan, unless the student has chosen an option that is still offered.
 */
export function usePlanLink({ control, resetField, draft }: RecordSectionProps) {
  const { t, formatDuration, formatTime } = useLocale();
  const getPlanTitle = usePlanTitle();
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

  const defaultPlanId = useAppData(data =>
    findFormPlanId(draft, { date, subjectId, bookId }, data),
  );
  const isOutdated = !hasValidChoice && value !== defaultPlanId;
  useEffect(() => {
    if (isOutdated) {
      // Unlike `setValue`, this also sets the default, so a preselected plan is not an unsaved change.
      resetField('planId', { defaultValue: defaultPlanId });
    }
  }, [isOutdated, defaultPlanId, resetField]);

  function handleChange(planId: string | null) {
    setChosenId(planId);
    onChange(planId);
  }

  return statuses.length > 0 ? { value, options, onChange: handleChange } : null;
}
