import { useShallow } from 'zustand/react/shallow';
import { useAppData } from '../context/StoreContext';
import type { PlanData } from '../domain/plans/planStatus';

/** The result keeps its identity until a plan, a series or a record changes. */
export function usePlanData(): PlanData {
  return useAppData(
    useShallow(({ plans, planSeries, records }) => ({ plans, planSeries, records })),
  );
}
