import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppData } from '../context/StoreContext';
import type { Test } from '../domain/scores/score';

/** Calls `onSaved` after one test was added or replaced. A change to several, as in a restore, is ignored. */
export function useSavedTest(onSaved: (test: Test) => void): void {
  const tests = useAppData(data => data.tests);
  const previousTestsRef = useRef(tests);
  const handleSaved = useEffectEvent(onSaved);

  useEffect(() => {
    const previousTests = new Set(previousTestsRef.current);
    previousTestsRef.current = tests;
    const [savedTest, ...otherTests] = tests.filter(test => !previousTests.has(test));
    if (savedTest && otherTests.length === 0) {
      handleSaved(savedTest);
    }
  }, [tests]);
}
