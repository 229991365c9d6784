import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { createThemedStyles, ThemeContext } from '../../../theme';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenFrameProps extends TitleBarProps {
  /** Content of the navy header. It also makes the title bar navy. */
  hero?: ReactNode;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({ hero, footer, children, ...titleBarProps }: ScreenFrameProps) {
  const styles = useStyles();
  const themeName = useContext(ThemeContext);

  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS the scroll view
    // adjusts its own insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.screen}
    >
      <ThemeContext value={hero ? 'navy' : themeName}>
        <TitleBar {...titleBarProps} />
      </ThemeContext>
      {children}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
