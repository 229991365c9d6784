import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing, ThemeContext, useSideInset } from '../../../theme';
import { Stack } from '../../atoms/Stack';

const CARD_OVERLAP = 44;
const OVERSCROLL_HEIGHT = 1000;

/** The navy block at the top of the scrolling content. The element after it overlaps its lower edge. */
export function Hero({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const pagePadding = useSideInset() + spacing.lg;

  return (
    <View style={[styles.hero, { marginHorizontal: -pagePadding, paddingHorizontal: pagePadding }]}>
      <View style={styles.overscrollFill} />
      <ThemeContext value="navy">
        <Stack gap="sm">{children}</Stack>
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    marginTop: -spacing.md,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + spacing.xs,
    backgroundColor: colors.header,
  },
  // Visible while iOS bounces past the top of the content.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
}));
