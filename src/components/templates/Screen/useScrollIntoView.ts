import { useCallback, type ComponentRef, type RefObject } from 'react';
import type { HostInstance, ScrollView } from 'react-native';
import { spacing, useReducedMotion } from '../../../theme';

export type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

/** Also clears the home indicator. */
const VIEWPORT_MARGIN = spacing.xxl + spacing.lg;

function measureEdges(element: HostInstance) {
  return new Promise<{ top: number; bottom: number }>(resolve =>
    element.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Returns a function that scrolls `scrollRef` by the least distance that shows `element`. */
export function useScrollIntoView(scrollRef: ScrollViewRef) {
  const isMotionReduced = useReducedMotion();

  return useCallback(
    async (element: HostInstance) => {
      // The native scroll view includes a new element in its content size from the next frame.
      await new Promise(requestAnimationFrame);
      const viewportElement = scrollRef.current?.getNativeScrollRef();
      const contentElement = scrollRef.current?.getInnerViewRef();
      if (!viewportElement || !contentElement) {
        return;
      }
      const [viewport, content, target] = await Promise.all([
        measureEdges(viewportElement),
        measureEdges(contentElement),
        measureEdges(element),
      ]);
      const distance = Math.min(
        Math.max(0, target.bottom + VIEWPORT_MARGIN - viewport.bottom),
        target.top - viewport.top,
      );
      scrollRef.current?.scrollTo({
        y: viewport.top - content.top + distance,
        animated: !isMotionReduced,
      });
    },
    [scrollRef, isMotionReduced],
  );
}
