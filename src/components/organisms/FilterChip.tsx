import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useLocale } from '../../i18n/LocaleContext';
import { Chip } from '../atoms/Chip';
import { OptionSheet, type Option, type OptionValue } from './OptionSheet';

interface FilterChipProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A chip that shows the selected option and opens a sheet of all `options`. */
export function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const selectedLabel = selectedOption?.label ?? label;

  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={t('common.labelledValue', { label, value: selectedLabel })}
        dotColor={selectedOption?.dotColor}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
