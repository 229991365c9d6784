import { useFormContext } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { SubjectPicker } from '../../../../components/organisms/SubjectPicker';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { MAX_PLAN_TITLE_LENGTH } from '../../../../domain/plans/plan';
import type { PlanFormInput } from '../../../../domain/plans/planForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';

export function DetailsSection() {
  const { t } = useLocale();
  const { control } = useFormContext<PlanFormInput>();
  const subjectField = useFieldProps(control, 'subject');
  const minutesField = useFieldProps(control, 'plannedMinutes');
  const dateField = useFieldProps(control, 'date');
  const startTimeField = useFieldProps(control, 'startTime');

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('plans.editor.title')}
          placeholder={t('plans.editor.titlePlaceholder')}
          characterLimit={MAX_PLAN_TITLE_LENGTH}
          returnKeyType="done"
        />
        <SubjectPicker {...subjectField} />
      </Card>
      <Card>
        <DurationField label={t('plans.editor.plannedTime')} {...minutesField} />
      </Card>
      <RowGroup>
        <DateRow label={t('common.date')} {...dateField} />
        <TimeRow
          label={t('common.startTime')}

          onClear={() => startTimeField.onChange(null)}
          {...startTimeField}
        />
      </RowGroup>
    </>
  );
}
