import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from '../atoms/Row';

interface ChipGroupProps {
  /** Keeps the chips on one line that scrolls through the parent's padding, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable, children }: ChipGroupProps) {
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  ) : (
    <Row wrap style={styles.wrapped}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapped: { rowGap: 0 },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
