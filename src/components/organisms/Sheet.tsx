import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from '../atoms/IconButton';
import { CardHeader } from '../molecules/CardHeader';
import { ModalBackdrop } from './ModalBackdrop';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet for pickers. It does not avoid the keyboard: text input belongs on a screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalBackdrop label={title} justify="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <CardHeader title={title}>
            <IconButton icon={X} label={t('common.cancel')} onPress={onClose} />
          </CardHeader>
        </View>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </ModalBackdrop>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
