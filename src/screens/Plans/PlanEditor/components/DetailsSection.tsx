import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/atoms/Card';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { SubjectPicker } from '../../../../components/organisms/SubjectPicker';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useServices } from '../../../../context/ServicesContext';
import { MAX_PLAN_TITLE_LENGTH } from '../../../../domain/plans/plan';
import type { PlanFormInput } from '../../../../domain/plans/planForm';
import { useCalendarProps } from '../../../../hooks/useCalendarProps';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useSubjectPickerProps } from '../../../../hooks/useSubjectPickerProps';

export function DetailsSection() {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const calendarProps = useCalendarProps();
  const subjectPickerProps = useSubjectPickerProps();
  const { control } = useFormContext<PlanFormInput>();
  const subjectField = useFieldProps(control, 'subjectId');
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
        <SubjectPicker {...subjectPickerProps} {...subjectField} />
      </Card>
      <Card>
        <DurationField label={t('plans.editor.plannedTime')} {...minutesField} />
      </Card>
      <RowGroup>
        <DateRow label={t('common.date')} {...calendarProps} {...dateField} />
        <TimeRow
          label={t('common.startTime')}
          Picker={TimePicker}
          onClear={() => startTimeField.onChange(null)}
          {...startTimeField}
        />
      </RowGroup>
    </>
  );
}
