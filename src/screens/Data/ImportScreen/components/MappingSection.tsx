import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { createMapping, type ColumnMapping } from '../../../../domain/import/columnMapping';
import {
  LAYOUTS,
  type ColumnSelection,
  type Field,
} from '../../../../domain/import/columnSelection';
import { listSampleRows, listValues, type CsvTable } from '../../../../domain/import/csvTable';
import { shortenText } from '../../../../domain/import/shortenText';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useFormatOptions } from '../hooks/useFormatOptions';

const FIELDS_BY_LAYOUT: Record<ColumnMapping['layout'], readonly Field[]> = {
  rowPerSession: ['date', 'start', 'end', 'duration', 'extraMinutes', 'subject', 'note'],
  columnPerSubject: ['date', 'note'],
};

const MAX_EXAMPLE_LENGTH = 40;

interface MappingSectionProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function MappingSection({ table, mapping, onChange }: MappingSectionProps) {
  const { t } = useLocale();
  const { dateOrderOptions, durationUnitOptions } = useFormatOptions(mapping);
  const { layout, columns, dateOrder, durationUnit } = mapping;
  const isDateDerived = columns.date === null && (columns.start ?? columns.end) !== null;
  const columnOptions = [
    { value: null, label: t('common.none') },
    ...table.headers.map(({ text }, column) => ({
      value: column,
      label: text || t('csvImport.mapping.unnamedColumn', { number: column + 1 }),
      description: shortenText(
        listValues(listSampleRows(table), [column])[0] ?? '',
        MAX_EXAMPLE_LENGTH,
      ),
    })),
  ];

  function changeSelection(changes: Partial<ColumnSelection>) {
    onChange(createMapping(table, { layout, columns, ...changes }, mapping));
  }

  return (
    <RowGroup title={t('csvImport.mapping.title')}>
      <SelectRow
        label={t('csvImport.mapping.layout')}
        options={LAYOUTS.map(value => ({ value, label: t(`csvImport.mapping.layouts.${value}`) }))}
        value={layout}
        onChange={value => changeSelection({ layout: value })}
      />
      {FIELDS_BY_LAYOUT[layout].map(field => (
        <SelectRow
          key={field}
          label={t(`csvImport.mapping.fields.${field}`)}
          hint={field === 'extraMinutes' ? t('csvImport.mapping.extraMinutesHint') : undefined}
          description={
            field === 'date' && isDateDerived ? t('csvImport.mapping.derivedDate') : undefined
          }
          options={columnOptions}
          value={columns[field]}
          onChange={column => changeSelection({ columns: { ...columns, [field]: column } })}
        />
      ))}
      {dateOrder?.value && (
        <SelectRow
          label={t('csvImport.mapping.dateOrder')}
          hint={t('csvImport.questions.dateOrder', { example: dateOrder.example })}
          options={dateOrderOptions}
          value={dateOrder.value}
          onChange={value => onChange({ ...mapping, dateOrder: { ...dateOrder, value } })}
        />
      )}
      {durationUnit?.value && (
        <SelectRow
          label={t('csvImport.mapping.durationUnit')}
          hint={t('csvImport.questions.durationUnit', { example: durationUnit.example })}
          options={durationUnitOptions}
          value={durationUnit.value}
          onChange={value => onChange({ ...mapping, durationUnit: { ...durationUnit, value } })}
        />
      )}
    </RowGroup>
  );
}
