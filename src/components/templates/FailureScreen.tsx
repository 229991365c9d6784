import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, spacing, ThemeContext } from '../../theme';
import { Button } from '../atoms/Button';
import { Stack } from '../atoms/Stack';
import { EmptyState } from '../molecules/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry?(): void;
  /** Other actions, under Retry. */
  children?: ReactNode;
}

/** Depends on no store or navigator, so it can render when either has failed. */
export function FailureScreen({ title, message, onRetry, children }: FailureScreenProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={styles.content}>
        <ThemeContext value="navy">
          <EmptyState icon={TriangleAlert} title={title} message={message} />
          <Stack gap="md">
            {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
            {children}
          </Stack>
        </ThemeContext>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
}));
