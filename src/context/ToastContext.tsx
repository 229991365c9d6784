import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet, useAnimatedValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Stack } from '../components/atoms/Stack';
import { Toast, type ToastProps } from '../components/molecules/Toast';
import { createTransition, spacing, TRANSITION_MS, useReducedMotion, useSideInset } from '../theme';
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

/** Positions `children`. Each `request` fades in, and fades out at the end of its duration. */
function ToastOverlay({ request, children }: { request: ToastRequest; children: ReactNode }) {
  const bottom = useSafeAreaInsets().bottom + TOAST_BOTTOM_OFFSET;
  const marginHorizontal = useSideInset();
  const isMotionReduced = useReducedMotion();
  const opacity = useAnimatedValue(isMotionReduced ? 1 : 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.lg, 0] });

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    createTransition(opacity, 1).start();
    const timeoutId = setTimeout(
      () => createTransition(opacity, 0).start(),
      TOAST_DURATION_MS - TRANSITION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [request, opacity, isMotionReduced]);

  return (
    <Animated.View
      style={[styles.overlay, { bottom, marginHorizontal, opacity, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }) {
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
        <ToastOverlay request={toast}>
          <Toast
            message={toast.message}
            action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
          />
        </ToastOverlay>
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
