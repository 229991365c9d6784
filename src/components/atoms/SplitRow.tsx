import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clampNumber } from '../../domain/input/numberInput';
import { Row } from './Row';

/** Fits each word of the app's own labels. */
const MIN_LEADING_WIDTH = 88;
const MAX_LEADING_WIDTH = 144;
const WIDTH_PER_CHARACTER = 10;

interface SplitRowProps {
  trailing: ReactNode;
  /** The student's text in `children`, if any. Longer text reserves more width. */
  leadingText?: string;
  children: ReactNode;
}

/** Puts `trailing` at the end of the row, or on a second line if it would break a word of `children`. */
export function SplitRow({ trailing, leadingText = '', children }: SplitRowProps) {
  const { fontScale } = useWindowDimensions();
  const leadingWidth = clampNumber(
    leadingText.length * WIDTH_PER_CHARACTER,
    MIN_LEADING_WIDTH,
    MAX_LEADING_WIDTH,
  );
  return (
    <Row wrap style={styles.row}>
      <Row style={[styles.leading, { flexBasis: leadingWidth * fontScale }]}>{children}</Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, leading: { flexGrow: 1, flexShrink: 1 } });
