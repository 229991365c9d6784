import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** If defined, the chip is a radio button; pass `role="checkbox"` for multiple selection. */
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  dotColor,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onSelected' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <Row style={[styles.pill, isSelected && styles.selectedPill]}>
        {dotColor && <ColorDot color={dotColor} />}
        {icon && <Icon source={icon} color={foreground} size={14} />}
        <Text preset="bodyStrong" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} color={foreground} size={14} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  selectedPill: { backgroundColor: colors.selected },
}));
