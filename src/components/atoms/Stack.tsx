import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingToken } from '../../theme';

interface LayoutProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export interface StackProps extends ViewProps, LayoutProps {}

/** Row and Card apply this to their own View, which saves a component on each of them. */
export function getLayoutStyle({ gap, align, justify, fill }: LayoutProps) {
  return [
    gap && gapStyles[gap],
    align && { alignItems: align },
    justify && { justifyContent: justify },
    fill && styles.fill,
  ];
}

/** Lays out its children vertically. */
export function Stack({ gap, align, justify, fill, style, ...props }: StackProps) {
  return <View style={[getLayoutStyle({ gap, align, justify, fill }), style]} {...props} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([token, gap]) => [token, { gap }])),
);
const styles = StyleSheet.create({ fill: { flex: 1 } });
