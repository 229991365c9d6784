import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../components/atoms/Button';
import {
  CrashCard,
  ErrorBoundary,
  type FallbackProps,
} from '../components/organisms/ErrorBoundary';
import { Screen } from '../components/templates/Screen';
import { ScreenDataProvider } from '../context/ScreenDataProvider';
import { useLocale } from '../i18n/LocaleContext';

/** Keeps the rest of the app reachable, and with Settings the backup. */
function CrashedScreen({ onRetry }: FallbackProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen title="" onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      <CrashCard onRetry={onRetry} />
      <Button
        variant="link"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Screen>
  );
}

/** Confines render errors and store updates to their own screen. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary Fallback={CrashedScreen}>
      <ScreenDataProvider>{children}</ScreenDataProvider>
    </ErrorBoundary>
  );
}
