import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Toast } from '../components/molecules/Toast';
import { useLocale } from '../i18n/LocaleContext';
import { createThemedStyles, spacing } from '../theme';
import { useDialogs } from './DialogContext';
import { useAppStore } from './StoreContext';

/** Reports corrupted data once at launch, and a failed save until a later save succeeds. */
export function StorageAlerts() {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { showAlert } = useDialogs();
  const { persistence } = useAppStore();
  const hasSaveFailed = useStore(persistence.status, status => status.hasSaveFailed);

  const reportCorruption = useEffectEvent(() =>
    showAlert({
      title: t('common.failures.corruptedTitle'),
      message: t('common.failures.corruptedMessage'),
    }),
  );

  useEffect(() => {
    if (persistence.corruptedKeys.length > 0) {
      reportCorruption();
    }
  }, [persistence]);

  if (!hasSaveFailed) {
    return null;
  }
  // In the layout flow under the navigator, so that it covers no control while it stays.
  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Toast
        message={t('common.failures.saveFailed')}
        action={{ label: t('common.retry'), onPress: persistence.saveChanges }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerSurface,
  },
}));
