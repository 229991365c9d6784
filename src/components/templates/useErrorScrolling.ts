import { useCallback, useRef, useState, type ComponentRef } from 'react';
import type { HostInstance, ScrollView } from 'react-native';
import { useReducedMotion } from '../../theme';

/** Leaves room for the field above its error. */
const ERROR_TOP_OFFSET = 160;

/** Save is in the title bar, so the error that rejects it can be outside the viewport. */
export function useErrorScrolling() {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<HostInstance>(null);
  const [errorElements] = useState(() => new Set<HostInstance>());

  const registerError = useCallback(
    (element: HostInstance) => {
      errorElements.add(element);
      return () => {
        errorElements.delete(element);
      };
    },
    [errorElements],
  );

  async function scrollToFirstError() {
    const content = contentRef.current;
    if (!content || errorElements.size === 0) {
      return;
    }
    const measureTop = (element: HostInstance) =>
      new Promise<number>(resolve => element.measureLayout(content, (_left, top) => resolve(top)));
    const firstTop = Math.min(...(await Promise.all(Array.from(errorElements, measureTop))));
    scrollRef.current?.scrollTo({
      y: Math.max(0, firstTop - ERROR_TOP_OFFSET),
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, contentRef, registerError, scrollToFirstError };
}
