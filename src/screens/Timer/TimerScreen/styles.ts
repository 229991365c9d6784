import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  // The target, the dial and the buttons share the height that the other rows leave.
  main: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.md },
  buttons: { width: '100%', maxWidth: 320, gap: spacing.md },
  primaryButton: { flex: 4 },
  secondaryButton: { flex: 3 },
});
