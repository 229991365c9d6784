import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Appearance, useColorScheme } from 'react-native';
import { logWarning } from '../services/logger';
import { ReducedMotionContext, ThemeContext } from '../theme';
import { useAppData } from './StoreContext';

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced, error =>
      logWarning('isReduceMotionEnabled failed', error),
    );
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
}

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const appearance = useAppData(data => data.settings.appearance);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useSystemReducedMotion();

  // Native dialogs, pickers and share sheets do not read ThemeContext.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return (
    <ThemeContext value={appearance === 'system' ? systemTheme : appearance}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
