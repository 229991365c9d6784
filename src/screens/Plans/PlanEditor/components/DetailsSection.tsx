import { useFormContext } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { DateRow } from '../../../../components/organisms/DateRow';
import { DurationField } from '../../../../components/organisms/DurationField';
import { SubjectPicker } from '../../../../components/organisms/SubjectPicker';
import { TimeRow } from '../../../../components/organisms/TimeRow';
import { useAppData } from '../../../../context/StoreContext';
import { MAX_PLAN_TITLE_LENGTH } from '../../../../domain/plans/plan';
import {
  findSubjectBook,
  REPEAT_ERROR_FIELDS,
  type PlanFormInput,
} from '../../../../domain/plans/planForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useNightHint } from '../../../../hooks/useNightHint';
import { useLocale } from '../../../../i18n/LocaleContext';
import { BookChips } from './BookChips';

export function DetailsSection() {
  const { t } = useLocale();
  const { control } = useFormContext<PlanFormInput>();
  const subjectField = useFieldProps(control, 'subject');
  const bookField = useFieldProps(control, 'bookId');
  const minutesField = useFieldProps(control, 'plannedMinutes');
  const dateField = useFieldProps(control, 'date', REPEAT_ERROR_FIELDS);
  const startTimeField = useFieldProps(control, 'startTime');
  const nightHint = useNightHint(dateField.value, startTimeField.value);
  const subjectId = subjectField.value.id;
  const book = useAppData(data => findSubjectBook(data.books, bookField.value, subjectId));

  return (
    <>
      <Card>
        <SubjectPicker {...subjectField} />
        <BookChips subjectId={subjectId} value={book?.id ?? null} onChange={bookField.onChange} />
        <FormTextField
          control={control}
          name="title"
          label={t('plans.editor.title')}
          placeholder={book?.title ?? t('plans.editor.titlePlaceholder')}
          characterLimit={MAX_PLAN_TITLE_LENGTH}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <DurationField label={t('plans.editor.plannedTime')} {...minutesField} />
      </Card>
      <RowGroup>
        <DateRow label={t('common.date')} {...dateField} />
        <TimeRow
          label={t('common.startTime')}
          description={nightHint}
          onClear={() => startTimeField.onChange(null)}
          {...startTimeField}
        />
      </RowGroup>
    </>
  );
}
