import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: LucideIcon;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon source={icon} color={foreground} size={18} />}
      <Text preset={isLarge ? 'heading' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: 52 },
});
