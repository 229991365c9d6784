import { useFormContext } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { UNIT_LABELS } from '../../../../domain/books/book';
import type { BookFormInput } from '../../../../domain/books/bookForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';

export function UnitsSection() {
  const { t } = useLocale();
  const { control } = useFormContext<BookFormInput>();
  const unitField = useFieldProps(control, 'unitLabel');

  return (
    <Card>
      <Stack gap="xs">
        <Caption>{t('books.editor.unit')}</Caption>
        <SegmentedControl
          label={t('books.editor.unit')}
          options={UNIT_LABELS.map(value => ({ value, label: t(`books.units.${value}.name`) }))}
          {...unitField}
        />
      </Stack>
      <Row gap="md" align="flex-start">
        <Stack fill>
          <FormTextField
            control={control}
            name="totalUnits"
            label={t('books.editor.total')}
            inputMode="numeric"
          />
        </Stack>
        <Stack fill>
          <FormTextField
            control={control}
            name="initialUnits"
            label={t('books.editor.initial')}
            placeholder={t('books.editor.optional')}
            inputMode="numeric"
          />
        </Stack>
      </Row>
    </Card>
  );
}
