import { OTHER_ENCODINGS, type Encoding } from '../../../../domain/import/importFile';
import { useLocale } from '../../../../i18n/LocaleContext';
import { ChoiceCard } from './ChoiceCard';

interface EncodingChoiceProps {
  value: Encoding;
  onChange(encoding: Encoding): void;
}

export function EncodingChoice({ value, onChange }: EncodingChoiceProps) {
  const { t } = useLocale();
  const options = OTHER_ENCODINGS.map(encoding => ({
    value: encoding,
    label: encoding,
    description: t(`csvImport.encodings.${encoding}`),
  }));

  return (
    <ChoiceCard
      title={t('csvImport.encoding')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
