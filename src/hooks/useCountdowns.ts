import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppData } from '../context/StoreContext';
import { listCountdowns, type Countdown } from '../domain/goals/countdowns';

/** Returns all countdown dates, past ones included, earliest first. */
export function useCountdowns(): Countdown[] {
  const data = useAppData(
    useShallow(({ goals, tests, testResults }) => ({ goals, tests, testResults })),
  );
  return useMemo(() => listCountdowns(data), [data]);
}
