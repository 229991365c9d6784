import type { ComponentRef, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles, fonts, MIN_TOUCH_SIZE, textPresets, useTheme } from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

/** Applies the theme to the text, the placeholder and the keyboard. It has no label or border. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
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
