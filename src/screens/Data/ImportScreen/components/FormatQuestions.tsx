import { Notice } from '../../../../components/molecules/Notice';
import type { ColumnMapping } from '../../../../domain/import/columnMapping';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useFormatOptions } from '../hooks/useFormatOptions';
import { ChoiceCard } from './ChoiceCard';

interface FormatQuestionsProps {
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

/** Asks for each format that the file does not settle. */
export function FormatQuestions({ mapping, onChange }: FormatQuestionsProps) {
  const { t } = useLocale();
  const { dateOrderOptions, durationUnitOptions } = useFormatOptions(mapping);
  const { dateOrder, durationUnit } = mapping;

  return (
    <>
      <Notice message={t('csvImport.questions.hint')} />
      {dateOrder?.value === null && (
        <ChoiceCard
          title={t('csvImport.questions.dateOrder', { example: dateOrder.example })}
          options={dateOrderOptions}
          value={null}
          onChange={value => onChange({ ...mapping, dateOrder: { ...dateOrder, value } })}
        />
      )}
      {durationUnit?.value === null && (
        <ChoiceCard
          title={t('csvImport.questions.durationUnit', { example: durationUnit.example })}
          options={durationUnitOptions}
          value={null}
          onChange={value => onChange({ ...mapping, durationUnit: { ...durationUnit, value } })}
        />
      )}
    </>
  );
}
