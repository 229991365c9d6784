import { useWindowDimensions } from 'react-native';
import { spacing, useContentWidth } from '../../../../theme';

const MAX_COLUMN_WIDTH = 144;

/** Splits `items` into rows of covers that fill the width of the page. */
export function useShelfLayout<Item>(items: readonly Item[]) {
  const { fontScale } = useWindowDimensions();
  const width = useContentWidth();
  // Each column includes the gap after it.
  const rowWidth = width - 2 * spacing.lg + spacing.md;
  const columnCount = Math.ceil(rowWidth / (MAX_COLUMN_WIDTH * Math.max(1, fontScale)));

  return {
    coverWidth: Math.floor(rowWidth / columnCount) - spacing.md,
    rows: Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    ),
  };
}
