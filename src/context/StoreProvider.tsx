import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { LoadFailure } from '../components/organisms/LoadFailure';
import { FailureScreen } from '../components/templates/FailureScreen';
import { useLocale } from '../i18n/LocaleContext';
import { NewerSchemaError } from '../repositories/storedValue';
import { logWarning } from '../services/logger';
import { openAppStore, type AppStore } from '../stores/appStore';
import { applyLanguage } from '../stores/languageSync';
import { requestReminderPermission } from '../stores/reminderPermission';
import { startSubscribers } from '../stores/startSubscribers';
import { useServices } from './ServicesContext';
import { StoreContext } from './StoreContext';

/** Loads the store behind the splash screen, and renders `children` once it has loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  const services = useServices();
  const [loadResult, setLoadResult] = useState<{ store?: AppStore; error?: unknown }>();
  const store = loadResult?.store;

  const loadStore = useCallback(async () => {
    setLoadResult(undefined);
    try {
      const loadedStore = await openAppStore(services.storage);
      applyLanguage(loadedStore.getState().settings.language, services.deviceLocale);
      setLoadResult({ store: loadedStore });
    } catch (error) {
      logWarning('openAppStore failed', error);
      applyLanguage('system', services.deviceLocale);
      setLoadResult({ error });
    }
  }, [services]);

  useEffect(() => {
    loadStore();
  }, [loadStore]);

  useEffect(() => {
    if (loadResult) {
      services.splashScreen.hideSplash();
    }
  }, [loadResult, services]);

  useEffect(() => store && startSubscribers(store, services), [store, services]);

  useEffect(() => {
    if (store) {
      requestReminderPermission(store.getState(), services.notifier);
    }
  }, [store, services]);

  if (!loadResult) {
    return null;
  }
  // No restore is offered, because it would overwrite data that an update can open.
  if (loadResult.error instanceof NewerSchemaError) {
    return (
      <FailureScreen
        title={t('common.failures.loadTitle')}
        message={t('common.failures.newerVersionMessage')}
        onRetry={loadStore}
      />
    );
  }
  if (!store) {
    return <LoadFailure onReload={loadStore} />;
  }
  return <StoreContext value={store}>{children}</StoreContext>;
}
