import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { getLayoutStyle, type StackProps } from './Stack';

interface CardProps extends StackProps {
  /** Adds the shadow of the card that overlaps a navy header. */
  isRaised?: boolean;
}

export function Card({ gap = 'md', align, justify, fill, isRaised, style, ...props }: CardProps) {
  const styles = useStyles();
  const layoutStyle = getLayoutStyle({ gap, align, justify, fill });
  return <View style={[styles.card, layoutStyle, isRaised && styles.raised, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  raised: { boxShadow: shadows.raised },
}));
