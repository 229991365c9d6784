import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from './Row';

/** Fits each word of the app's own labels. */
const MIN_LEADING_WIDTH = 88;

interface SplitRowProps {
  trailing: ReactNode;
  children: ReactNode;
}

/** Puts `trailing` at the end of the row, or on a second line if it would break a word of `children`. */
export function SplitRow({ trailing, children }: SplitRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap style={styles.row}>
      <Row style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}>{children}</Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, leading: { flexGrow: 1, flexShrink: 1 } });
