import type { Control } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { DateRow } from '../../../../components/organisms/DateRow';
import { useToday } from '../../../../context/TodayContext';
import { MAX_GOAL_LABEL_LENGTH } from '../../../../domain/goals/goal';
import type { GoalFormInput, GoalFormValues } from '../../../../domain/goals/goalForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';

interface DatedFieldsProps {
  control: Control<GoalFormInput, unknown, GoalFormValues>;
}

export function DatedFields({ control }: DatedFieldsProps) {
  const { t } = useLocale();
  const today = useToday();
  const dateField = useFieldProps(control, 'targetDate');

  return (
    <Card gap="xs">
      <FormTextField
        control={control}
        name="label"
        label={t('goals.label')}
        placeholder={t('goals.labelPlaceholder')}
        characterLimit={MAX_GOAL_LABEL_LENGTH}
        returnKeyType="done"
      />
      <DateRow label={t('common.date')} minDate={today} {...dateField} />
    </Card>
  );
}
