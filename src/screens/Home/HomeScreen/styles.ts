import { StyleSheet } from 'react-native';
import { shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  recordButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.floating,
  },
  // Lets the last card scroll clear of the floating record button.
  recordButtonSpacer: { height: 48 },
});
