import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon source={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
});
