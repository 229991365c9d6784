import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Stack, type StackProps } from './Stack';

interface CardProps extends StackProps {
  /** Adds the shadow of the card that overlaps a navy header. */
  isRaised?: boolean;
}

export function Card({ isRaised, style, ...props }: CardProps) {
  const styles = useStyles();
  return <Stack gap="md" style={[styles.card, isRaised && styles.raised, style]} {...props} />;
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
