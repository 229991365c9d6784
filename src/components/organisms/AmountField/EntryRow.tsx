import X from 'lucide-react-native/icons/x';
import type { EntryInput } from '../../../domain/books/amountInput';
import { useLocale } from '../../../i18n/LocaleContext';
import { createThemedStyles, LIMITED_FONT_SCALE, textPresets } from '../../../theme';
import { FieldError } from '../../atoms/FieldError';
import { IconButton } from '../../atoms/IconButton';
import { Row } from '../../atoms/Row';
import { Stack } from '../../atoms/Stack';
import { TextField, type TextFieldProps } from '../../molecules/TextField';

interface EntryRowProps extends Pick<TextFieldProps, 'label' | 'error' | 'ref'> {
  /** Starts at 1. */
  rowNumber: number;
  value: EntryInput;
  onChange(value: EntryInput): void;
  onRemove?(): void;
}

interface UnitFieldProps extends TextFieldProps {
  rowNumber: number;
  isInvalid: boolean;
}

function UnitField({ label, rowNumber, isInvalid, ...props }: UnitFieldProps) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Stack fill>
      <TextField
        label={label}
        aria-label={
          rowNumber > 1 ? t('books.amount.numberedLabel', { label, number: rowNumber }) : label
        }
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[styles.input, isInvalid && styles.invalid]}
        {...props}
      />
    </Stack>
  );
}

/** The fields of one progress entry. `label` and `ref` belong to the last of them. */
export function EntryRow({
  label,
  rowNumber,
  value,
  error,
  onChange,
  onRemove,
  ref,
}: EntryRowProps) {
  const { t } = useLocale();

  return (
    <Stack gap="xs">
      <Row align="flex-end">
        {value.kind === 'range' && (
          <UnitField
            label={t('books.amount.from')}
            rowNumber={rowNumber}
            isInvalid={Boolean(error)}
            value={value.startText}
            onChangeText={startText => onChange({ ...value, startText })}
          />
        )}
        <UnitField
          ref={ref}
          label={label}
          rowNumber={rowNumber}
          isInvalid={Boolean(error)}
          value={value.text}
          onChangeText={text => onChange({ ...value, text })}
        />
        {onRemove && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('books.amount.removeRow', { number: rowNumber })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { fontFamily: textPresets.title.fontFamily, fontSize: textPresets.title.fontSize },
  invalid: { borderColor: colors.danger },
}));
