import { useState } from 'react';
import { countCharacters } from '../../domain/input/textInput';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { FieldError } from '../atoms/FieldError';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { TextInput, type TextInputProps } from '../atoms/TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never truncated silently. */
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Caption>{label}</Caption>
        {characterLimit !== undefined && (
          <Caption>{`${countCharacters(props.value ?? '')} / ${characterLimit}`}</Caption>
        )}
      </Row>
      <TextInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.muted,
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  focused: { borderColor: colors.selected },
  invalid: { borderColor: colors.danger },
}));
