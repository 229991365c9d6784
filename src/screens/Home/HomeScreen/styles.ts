import { StyleSheet } from 'react-native';
import { AD_BANNER_HEIGHT } from '../../../services/AdSlot';
import { shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  headerStatuses: { columnGap: spacing.lg, rowGap: spacing.xs },
  headerStatus: { maxWidth: '100%' },
  recordButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.floating,
  },
  // Lets the last card scroll clear of the floating record button.
  recordButtonSpacer: { height: 48 },
  // The slot overlays the content and its offset is constant, so a collapsed ad moves nothing.
  adSlot: {
    position: 'absolute',
    bottom: 0,
    maxHeight: AD_BANNER_HEIGHT,
    overflow: 'hidden',
  },
  adSlotOffset: { marginBottom: AD_BANNER_HEIGHT },
});
