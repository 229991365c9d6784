import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  main: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  buttons: { width: '100%', maxWidth: 320, marginTop: spacing.sm, gap: spacing.md },
  primaryButton: { flex: 4 },
  secondaryButton: { flex: 3 },
});
