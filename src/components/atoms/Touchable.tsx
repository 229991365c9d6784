import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { usePressGuard } from './usePressGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: ViewProps['style'];
  /** For a stepper: each of several quick taps counts. */
  isRepeatable?: boolean;
  onPress?(): unknown;
}

/** The base of every control: a button role, the minimum height, its states, and one press per double tap. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...props }: TouchableProps) {
  const handlePress = usePressGuard(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
