import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_CONTENT_WIDTH = 600;

/** Returns the margin on each side that clears the side insets and limits the content's width. */
export function useSideInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
}

/** Returns the width of a screen's content, including the page padding. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * useSideInset();
}
