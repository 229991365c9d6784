import type { ComponentRef, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, textPresets, useTheme } from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

/** Applies the theme to the text, the placeholder and the keyboard. It has no label or border. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { t } = useLocale();
  const { colors, isDark } = useTheme();
  const hasNumberPad = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  const returnKey = props.enterKeyHint === 'next' ? 'next' : 'done';
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // An iOS number pad has no return key. React Native adds one above it, in English by default.
      returnKeyType={hasNumberPad ? returnKey : undefined}
      inputAccessoryViewButtonLabel={hasNumberPad ? t(`common.${returnKey}`) : undefined}
      style={[useStyles().input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textPresets.body.fontSize,
  },
}));
