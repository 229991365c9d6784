import Plus from 'lucide-react-native/icons/plus';
import {
  convertAmountInput,
  ENTRY_KINDS,
  findInvalidRowIndex,
  type AmountInput,
} from '../../../domain/books/amountInput';
import type { AmountTarget } from '../../../domain/books/amountTarget';
import { useLocale } from '../../../i18n/LocaleContext';
import { Button } from '../../atoms/Button';
import { Chip } from '../../atoms/Chip';
import { Stack } from '../../atoms/Stack';
import { ChipGroup } from '../../molecules/ChipGroup';
import type { TextFieldProps } from '../../molecules/TextField';
import { AmountOutcome } from './AmountOutcome';
import { EntryRow } from './EntryRow';

interface AmountFieldProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  target: AmountTarget;
  value: AmountInput;
  onChange(value: AmountInput): void;
}

/** A session's work in a book, entered as an amount, as the unit reached, or as ranges. */
export function AmountField({ target, value, error, onChange, ref }: AmountFieldProps) {
  const { t } = useLocale();
  const { unitLabel } = target.progress.book;
  const kindLabels = {
    amount: t(`books.units.${unitLabel}.name`),
    upTo: t(`books.units.${unitLabel}.upTo`),
    range: t('books.amount.range'),
  };
  // Undefined for a record that was added to in several modes.
  const selectedKind = ENTRY_KINDS.find(kind => value.every(input => input.kind === kind));
  const fieldLabels = {
    amount: t('books.amount.label'),
    upTo: selectedKind ? t('books.amount.upToLabel') : kindLabels.upTo,
    range: t('books.amount.to'),
  };
  const errorIndex = Math.max(0, findInvalidRowIndex(value, target));

  return (
    <Stack gap="sm">
      <ChipGroup>
        {ENTRY_KINDS.map(kind => (
          <Chip
            key={kind}
            label={kindLabels[kind]}
            isSelected={kind === selectedKind}
            onPress={() => onChange(convertAmountInput(value, kind, target))}
          />
        ))}
      </ChipGroup>
      {value.map((input, index) => (
        <EntryRow
          key={index}
          ref={index === errorIndex ? ref : undefined}
          error={index === errorIndex ? error : undefined}
          label={fieldLabels[input.kind]}
          rowNumber={index + 1}
          value={input}
          onChange={edited => onChange(value.map(other => (other === input ? edited : other)))}
          onRemove={
            value.length > 1 ? () => onChange(value.filter(other => other !== input)) : undefined
          }
        />
      ))}
      {!error && <AmountOutcome amount={value} target={target} />}
      {value.at(-1)?.kind === 'range' && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('books.amount.addRange')}
          onPress={() => onChange([...value, { kind: 'range', startText: '', text: '' }])}
        />
      )}
    </Stack>
  );
}
