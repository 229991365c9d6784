import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { Stack } from '../atoms/Stack';

/** The `footer` of a screen whose main action stays visible. It covers the bottom inset. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Stack gap="sm" style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
