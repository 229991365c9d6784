import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // Leaves room for the title at 320 points.
  subjectFilter: { maxWidth: 136 },
  emptyCard: { marginTop: spacing.md },
});
