import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useSideInset } from '../../theme';
import { Stack } from '../atoms/Stack';

/** The `footer` of a screen whose main action stays visible. It covers the bottom inset. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const paddingHorizontal = useSideInset() + spacing.lg;

  return (
    <Stack gap="sm" style={[styles.bar, { paddingBottom, paddingHorizontal }]}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
