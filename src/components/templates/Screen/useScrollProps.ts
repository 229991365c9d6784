import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useSideInset } from '../../../theme';

/** Returns the padding and keyboard behaviour of a screen's scrolling content. */
export function useScrollProps() {
  const insets = useSafeAreaInsets();
  const sideInset = useSideInset();
  // In a tab, the tab bar already covers the bottom inset.
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;

  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.md,
      paddingHorizontal: sideInset + spacing.lg,
      paddingBottom: spacing.lg + (isInTab ? 0 : insets.bottom),
    },
  } as const;
}
