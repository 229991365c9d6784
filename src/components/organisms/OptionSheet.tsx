import Check from 'lucide-react-native/icons/check';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { DividedList } from '../molecules/DividedList';
import { RowContent, type RowLabelProps } from '../molecules/RowContent';
import { Sheet } from './Sheet';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> extends RowLabelProps {
  value: Value;
}

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function OptionSheet<Value extends OptionValue>({
  title,
  hint,
  options,
  value: selectedValue,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  function handleSelect(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hint ? <Caption>{hint}</Caption> : null}
      <DividedList>
        {options.map(({ value, ...labelProps }) => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={labelProps.label}
            aria-checked={value === selectedValue}
            accessibilityHint={labelProps.description}
            onPress={() => handleSelect(value)}
          >
            <RowContent {...labelProps}>
              {value === selectedValue && <Icon source={Check} color="accentText" />}
            </RowContent>
          </Touchable>
        ))}
      </DividedList>
    </Sheet>
  );
}
