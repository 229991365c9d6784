import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Stack } from '../components/atoms/Stack';
import { Toast, type ToastProps } from '../components/molecules/Toast';
import { spacing } from '../theme';
import { useAppStore } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;
/** Above the tab bar and a screen's action bar. */
const TOAST_BOTTOM_OFFSET = 92;

interface ToastRequest extends ToastProps {
  /** Only a failure is shown beside "Could not save", which any other message would contradict. */
  isFailure?: boolean;
}

type ShowToast = (toast: ToastRequest) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const hasSaveFailed = useStore(useAppStore().persistence.status, status => status.hasSaveFailed);

  useEffect(() => {
    if (!toast) {
      return;
    }
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleActionPress() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <Stack fill>
      <ToastContext value={setToast}>{children}</ToastContext>
      {toast && (toast.isFailure || !hasSaveFailed) && (
        <View style={[styles.overlay, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
          <Toast
            message={toast.message}
            action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
          />
        </View>
      )}
    </Stack>
  );
}

/** Returns a function that shows a temporary message, replacing any current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
});
