import { StyleSheet, View } from 'react-native';
import { getLayoutStyle, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', align, justify, fill, wrap, style, ...props }: RowProps) {
  const layoutStyle = getLayoutStyle({ gap, align, justify, fill });
  return <View style={[styles.row, layoutStyle, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
