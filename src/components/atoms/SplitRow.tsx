import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from './Row';

/** Fits a long word of body text. */
const MIN_LEADING_WIDTH = 88;

/** Puts `trailing` at the end of the row, or on a second line if it would break a word of `children`. */
export function SplitRow({ trailing, children }: { trailing: ReactNode; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap style={styles.row}>
      <Row style={[styles.leading, { flexBasis: MIN_LEADING_WIDTH * fontScale }]}>{children}</Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, leading: { flexGrow: 1, flexShrink: 1 } });
