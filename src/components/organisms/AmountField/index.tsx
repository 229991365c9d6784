import { StyleSheet } from 'react-native';
import {
  AMOUNT_MODES,
  convertAmountInput,
  type AmountInput,
  type AmountTarget,
} from '../../../domain/books/amountInput';
import type { LocalDate } from '../../../domain/dates/localDate';
import { useLocale } from '../../../i18n/LocaleContext';
import { LIMITED_FONT_SCALE, textPresets } from '../../../theme';
import { Chip } from '../../atoms/Chip';
import { Stack } from '../../atoms/Stack';
import { ChipGroup } from '../../molecules/ChipGroup';
import { TextField, type TextFieldProps } from '../../molecules/TextField';
import { AmountOutcome } from './AmountOutcome';

interface AmountFieldProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  target: AmountTarget;
  today: LocalDate;
  value: AmountInput;
  onChange(value: AmountInput): void;
}

/** The units studied, entered as a count or as the position reached. */
export function AmountField({ target, today, value, error, onChange, ref }: AmountFieldProps) {
  const { t } = useLocale();
  const { unitLabel } = target.progress.book;

  return (
    <Stack gap="sm">
      <ChipGroup>
        {AMOUNT_MODES.map(mode => (
          <Chip
            key={mode}
            label={t(`books.units.${unitLabel}.${mode === 'count' ? 'name' : 'upTo'}`)}
            isSelected={mode === value.mode}
            onPress={() => onChange(convertAmountInput(value, mode, target))}
          />
        ))}
      </ChipGroup>
      <TextField
        ref={ref}
        label={t('books.amount.label')}
        value={value.text}
        error={error}
        onChangeText={text => onChange({ ...value, text })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.input}
      />
      {!error && <AmountOutcome amount={value} target={target} today={today} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: textPresets.title.fontFamily, fontSize: textPresets.title.fontSize },
});
