import { BookCelebration } from './src/components/organisms/BookCelebration';
import { CrashedApp, ErrorBoundary } from './src/components/organisms/ErrorBoundary';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { DialogProvider } from './src/context/DialogContext';
import { ModalCountProvider } from './src/context/ModalCountContext';
import { ServicesContext } from './src/context/ServicesContext';
import { StorageAlerts } from './src/context/StorageAlerts';
import { StoreProvider } from './src/context/StoreProvider';
import { ToastProvider } from './src/context/ToastContext';
import { TodayProvider } from './src/context/TodayContext';
import { LocaleProvider } from './src/i18n/LocaleContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';

/** The entry point provides `services` and the safe-area context. */
export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <LocaleProvider>
        <ModalCountProvider>
          <StoreProvider>
            {/* Inside StoreProvider, so that a render error does not drop unsaved changes. */}
            <ErrorBoundary Fallback={CrashedApp}>
              <AppearanceProvider>
                <TodayProvider>
                  <DialogProvider>
                    <ToastProvider>
                      <RootNavigator />
                      <BookCelebration />
                    </ToastProvider>
                    <StorageAlerts />
                  </DialogProvider>
                </TodayProvider>
              </AppearanceProvider>
            </ErrorBoundary>
          </StoreProvider>
        </ModalCountProvider>
      </LocaleProvider>
    </ServicesContext>
  );
}
