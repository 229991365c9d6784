import { useState } from 'react';
import { ListRow } from '../molecules/ListRow';
import type { RowLabelProps } from '../molecules/RowContent';
import { OptionSheet, type Option, type OptionValue } from './OptionSheet';

interface SelectRowProps<Value extends OptionValue> extends RowLabelProps {
  /** Shown above the options. */
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the selected option and opens a sheet of all `options`. */
export function SelectRow<Value extends OptionValue>({
  hint,
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.label}
          hint={hint}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
