import type { ComponentRef, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '../../atoms/Stack';
import { Hero } from './Hero';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

interface ScreenProps extends ScreenFrameProps {
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A scrolling screen. It owns the title bar, the status bar, the insets and keyboard avoidance. */
export function Screen({ scrollRef, children, ...frameProps }: ScreenProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={scrollRef} {...useScrollProps()}>
        <Stack gap="md" style={styles.content}>
          {frameProps.hero && <Hero>{frameProps.hero}</Hero>}
          {children}
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
