import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '../../atoms/Stack';
import { Hero } from './Hero';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** A scrolling screen. It owns the title bar, the status bar, the insets and keyboard avoidance. */
export function Screen({ children, ...frameProps }: ScreenFrameProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...useScrollProps()}>
        <Stack gap="md" style={styles.content}>
          {frameProps.hero && <Hero>{frameProps.hero}</Hero>}
          {children}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
