import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { usePressGuard } from './usePressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  /** For a stepper: each of several quick taps counts. */
  isRepeatable?: boolean;
  onPress?(): unknown;
}

/** The base of every control: a button role, the minimum height, its states, and one press per double tap. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const handlePress = usePressGuard(onPress, isRepeatable);
  const hasRipple = Platform.OS === 'android';
  // A ripple is rectangular. `overflow` clips it to rounded corners, but only in the foreground.
  const isClipped = hasRipple && StyleSheet.flatten(style)?.borderRadius !== undefined;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.base,
        style,
        isClipped && styles.clipped,
        pressed && !hasRipple && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
