import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '../../atoms/Stack';
import { ScrollIntoViewContext } from '../../molecules/Notice';
import { Hero } from './Hero';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollIntoView, type ScrollViewRef } from './useScrollIntoView';
import { useScrollProps } from './useScrollProps';

interface ScreenProps extends ScreenFrameProps {
  scrollRef?: ScrollViewRef;
}

/** A scrolling screen. It owns the title bar, the status bar, the insets and keyboard avoidance. */
export function Screen({ scrollRef, children, ...frameProps }: ScreenProps) {
  const defaultRef: ScrollViewRef = useRef(null);
  const ref = scrollRef ?? defaultRef;
  const scrollIntoView = useScrollIntoView(ref);
  useScrollToTop(ref);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={ref} {...useScrollProps()}>
        <Stack gap="md" style={styles.content}>
          {frameProps.hero && <Hero>{frameProps.hero}</Hero>}
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </Stack>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
