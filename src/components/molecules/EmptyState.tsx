import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();

  return (
    <Stack gap="md" align="center" style={styles.container}>
      <Stack align="center" justify="center" style={styles.iconCircle}>
        <Icon source={icon} color="onAccent" size={26} />
      </Stack>
      {title ? (
        <Text role="heading" preset="heading" align="center">
          {title}
        </Text>
      ) : null}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { padding: spacing.lg },
  iconCircle: {
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
}));
