import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import type { Test } from '../../../../domain/scores/score';
import { findTestPosition, type TestListItem } from '../../../../domain/scores/testList';
import { usePaperRowHeight } from '../components/PaperTableCard/PaperGrid';

const LAYOUT_DELAY_MS = 100;
const MAX_UNMEASURED_ITEM_COUNT = 8;

interface ScrollFailure {
  index: number;
  highestMeasuredFrameIndex: number;
  averageItemLength: number;
}

/**
 * Returns the props of a list of `items` that scrolls to each new `savedTest`. Calls
 * `onDistantTest` if reaching it requires mounting many items.
 */
export function useScrollToTest(
  items: readonly TestListItem[],
  savedTest: Test | undefined,
  onDistantTest: (test: Test) => void,
) {
  const listRef = useRef<FlatList<TestListItem>>(null);
  const [failureCount, setFailureCount] = useState(0);
  const rowHeight = usePaperRowHeight();

  const scrollToTest = useEffectEvent((testId: string) => {
    const position = findTestPosition(items, testId);
    if (position) {
      listRef.current?.scrollToIndex({
        index: position.itemIndex,
        viewPosition: 0.5,
        viewOffset: -position.rowOffset * rowHeight,
        animated: false,
      });
    }
  });

  useEffect(() => {
    if (savedTest) {
      const timeoutId = setTimeout(() => scrollToTest(savedTest.id), LAYOUT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [savedTest, failureCount]);

  /** Items differ in height, so the list approaches an unmeasured one a window at a time. */
  function handleScrollFailure(failure: ScrollFailure) {
    if (
      savedTest &&
      failure.index - failure.highestMeasuredFrameIndex > MAX_UNMEASURED_ITEM_COUNT
    ) {
      onDistantTest(savedTest);
    }
    const offset = failure.index * failure.averageItemLength;
    listRef.current?.scrollToOffset({ offset, animated: false });
    setFailureCount(failureCount + 1);
  }

  return { ref: listRef, onScrollToIndexFailed: handleScrollFailure };
}
