import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import type { Test } from '../../../../domain/scores/score';
import { findTestItemIndex, type TestListItem } from '../../../../domain/scores/testList';

const LAYOUT_DELAY_MS = 100;

/** Returns the props of a list of `items` that scrolls to each new `savedTest`. */
export function useScrollToTest(items: readonly TestListItem[], savedTest: Test | undefined) {
  const listRef = useRef<FlatList<TestListItem>>(null);
  const [failureCount, setFailureCount] = useState(0);

  const scrollToTest = useEffectEvent((testId: string) => {
    const index = findTestItemIndex(items, testId);
    if (index !== -1) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });

  useEffect(() => {
    if (savedTest) {
      const timeoutId = setTimeout(() => scrollToTest(savedTest.id), LAYOUT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [savedTest, failureCount]);

  /** Items differ in height, so the list approaches an unmeasured one a window at a time. */
  function handleScrollFailure(failure: { index: number; averageItemLength: number }) {
    const offset = failure.index * failure.averageItemLength;
    listRef.current?.scrollToOffset({ offset, animated: false });
    setFailureCount(failureCount + 1);
  }

  return { ref: listRef, onScrollToIndexFailed: handleScrollFailure };
}
