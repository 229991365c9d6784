import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The last row has its own vertical padding.
  listCard: { paddingBottom: spacing.xs },
  historyRow: { paddingVertical: spacing.sm },
  historyRanges: { maxWidth: '55%' },
});
