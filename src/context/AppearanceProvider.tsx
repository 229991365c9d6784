import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '../theme';
import { useAppData } from './StoreContext';

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const appearance = useAppData(data => data.settings.appearance);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <ThemeContext value={appearance === 'system' ? systemTheme : appearance}>
      {children}
    </ThemeContext>
  );
}
