import { useEffect, useRef } from 'react';
import type { ScrollViewRef } from '../../../../components/templates/Screen/useScrollIntoView';
import { useAppStore } from '../../../../context/StoreContext';
import { useReducedMotion } from '../../../../theme/motion';

/** Returns the ref of the screen's scroll view, which returns to the dial when a session starts. */
export function useScrollToNewSession(): ScrollViewRef {
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const scrollRef: ScrollViewRef = useRef(null);

  useEffect(
    () =>
      store.subscribe(({ timerSession }, previous) => {
        if (timerSession && timerSession.startedAtMs !== previous.timerSession?.startedAtMs) {
          scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
        }
      }),
    [store, isMotionReduced],
  );
  return scrollRef;
}
