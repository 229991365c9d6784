import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { DateRow } from '../../../../components/organisms/DateRow';
import { TEST_TYPES, type TestType } from '../../../../domain/scores/score';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';

const PAST_PAPER_FIELDS = [
  { name: 'examYear', inputMode: 'numeric' },
  { name: 'passMark', inputMode: 'decimal' },
] as const;

export function DetailsSection({ onTypeChange }: { onTypeChange(type: TestType): void }) {
  const { t } = useLocale();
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
          <Row align="flex-start">
            {PAST_PAPER_FIELDS.map(({ name, inputMode }) => (
              <Stack key={name} fill>
                <FormTextField
                  control={control}
                  name={name}
                  label={t(`scores.editor.${name}`)}
                  placeholder={t(`scores.editor.${name}Placeholder`)}
                  inputMode={inputMode}
                />
              </Stack>
            ))}
          </Row>
        )}
      </Card>
      <RowGroup>
        <DateRow label={t('common.date')} {...dateField} />
      </RowGroup>
    </>
  );
}
