import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing, useContentWidth } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { CardHeader } from '../molecules/CardHeader';
import { ModalBackdrop } from './ModalBackdrop';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet for pickers. It does not avoid the keyboard: text input belongs on a screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const width = useContentWidth();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    <ModalBackdrop label={title} justify="flex-end" onClose={onClose}>
      <Animated.View style={[styles.sheet, { width, paddingBottom, transform: [{ translateY }] }]}>
        {/* Only the header drags, because the content scrolls and can hold picker wheels. */}
        <View style={styles.header} {...dragHandlers}>
          <View style={styles.dragHandle} />
          <CardHeader title={title}>
            <IconButton icon={X} label={t('common.cancel')} onPress={onClose} />
          </CardHeader>
        </View>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </ModalBackdrop>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
