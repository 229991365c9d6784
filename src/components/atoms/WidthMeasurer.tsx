import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, useContentWidth } from '../../theme';

/** The page padding, card padding and card border on both sides. */
const CARD_INSET = 2 * (spacing.lg + spacing.lg + 1);

/** Passes its measured width to `children`. Until the first layout, it assumes the width of a card's content. */
export function WidthMeasurer({ children }: { children(width: number): ReactNode }) {
  const [width, setWidth] = useState(useContentWidth() - CARD_INSET);
  // A hidden screen can report a width of 0.
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      {children(width)}
    </View>
  );
}
