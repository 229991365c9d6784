import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { UNIT_LABELS } from '../../../../domain/books/book';
import { parseFormUnits, type BookFormInput } from '../../../../domain/books/bookForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { spacing } from '../../../../theme';

interface UnitsSectionProps {
  /** False for a new pass, because the unit belongs to the whole book. */
  hasUnitPicker: boolean;
  /** Names the pass that the numbers belong to, if the book has several. */
  passNumber?: number;
}

function UnitCountField(props: {
  name: 'firstUnit' | 'lastUnit' | 'initialUnits';
  label: string;
  placeholder?: string;
}) {
  const { control } = useFormContext<BookFormInput>();

  return (
    <View style={styles.field}>
      <FormTextField control={control} inputMode="numeric" {...props} />
    </View>
  );
}

export function UnitsSection({ hasUnitPicker, passNumber }: UnitsSectionProps) {
  const { t } = useLocale();
  const { formatUnits } = useBookFormatters();
  const { control, setValue } = useFormContext<BookFormInput>();
  const { value: unitLabel, onChange: onUnitChange } = useFieldProps(control, 'unitLabel');
  const [firstUnit, lastUnit] = useWatch({ control, name: ['firstUnit', 'lastUnit'] });
  const [isPartial, setIsPartial] = useState(firstUnit !== '');
  const units = parseFormUnits({ firstUnit, lastUnit, initialUnits: '' });

  function handlePartialChange(value: boolean) {
    setIsPartial(value);
    setValue('firstUnit', '', { shouldDirty: true });
  }

  return (
    <Card>
      {hasUnitPicker && (
        <Stack gap="xs" role="radiogroup" aria-label={t('books.editor.unit')}>
          <Caption>{t('books.editor.unit')}</Caption>
          <ChipGroup>
            {UNIT_LABELS.map(value => (
              <Chip
                key={value}
                label={t(`books.units.${value}.name`)}
                isSelected={value === unitLabel}
                onPress={() => onUnitChange(value)}
                style={styles.chip}
              />
            ))}
          </ChipGroup>
        </Stack>
      )}
      {passNumber !== undefined && <CardHeader title={t('books.pass', { number: passNumber })} />}
      <Row wrap gap="md" align="flex-start">
        {isPartial && (
          <UnitCountField
            name="firstUnit"
            label={t(`books.units.${unitLabel}.first`)}
            placeholder="1"
          />
        )}
        <UnitCountField
          name="lastUnit"
          label={t(`books.units.${unitLabel}.${isPartial ? 'last' : 'total'}`)}
        />
        <UnitCountField
          name="initialUnits"
          label={t('books.editor.initial')}
          placeholder={t('books.editor.optional')}
        />
      </Row>
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('books.editor.partial')}
          description={isPartial && units ? formatUnits(units.totalUnits, unitLabel) : undefined}
          value={isPartial}
          onChange={handlePartialChange}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // At most three chips to a line, so that the fifth is never alone.
  chip: { minWidth: '28%' },
  // Two fields to a line.
  field: { flexGrow: 1, flexBasis: '40%' },
  // The row has its own vertical padding.
  switchRow: { marginVertical: -spacing.sm },
});
