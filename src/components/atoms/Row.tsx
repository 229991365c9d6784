import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ wrap, style, ...props }: RowProps) {
  return (
    <Stack gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
