import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { DateRow } from '../../../../components/organisms/DateRow';
import { useToday } from '../../../../context/TodayContext';
import { TEST_TYPES, type TestType } from '../../../../domain/scores/score';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';

export function DetailsSection({ onTypeChange }: { onTypeChange(type: TestType): void }) {
  const { t } = useLocale();
  const today = useToday();
  const { control } = useFormContext<TestFormInput>();
  const type = useWatch({ control, name: 'type' });
  const dateField = useFieldProps(control, 'date');

  return (
    <>
      <Card>
        <SegmentedControl
          label={t('scores.type')}
          options={TEST_TYPES.map(value => ({ value, label: t(`scores.types.${value}`) }))}
          value={type}
          onChange={onTypeChange}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('scores.editor.name')}
          placeholder={t(`scores.editor.namePlaceholders.${type}`)}
        />
        {type === 'pastPaper' && (
          <FormTextField
            control={control}
            name="examYear"
            label={t('scores.editor.examYear')}
            placeholder={t('scores.editor.examYearPlaceholder')}
            inputMode="numeric"
          />
        )}
      </Card>
      <RowGroup>
        <DateRow
          label={t('common.date')}
          maxDate={today}

          {...dateField}
        />
      </RowGroup>
    </>
  );
}
