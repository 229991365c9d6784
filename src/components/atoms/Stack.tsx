import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingToken } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 'none', align, justify, fill, style, ...props }: StackProps) {
  return (
    <View
      style={[
        gapStyles[gap],
        { alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([token, gap]) => [token, { gap }])),
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
