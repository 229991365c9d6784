import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import type { LocalDate } from '../domain/dates/localDate';
import { listPlanStatuses, type PlanStatus } from '../domain/plans/planStatus';
import { usePlanData } from './usePlanData';

/** Returns the plans from `startDate` to `endDate`, both inclusive, in chronological order. */
export function usePlanStatuses(startDate: LocalDate, endDate = startDate): PlanStatus[] {
  const planData = usePlanData();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  return useMemo(
    () => listPlanStatuses(planData, { startDate, endDate }, dayStartHour),
    [planData, startDate, endDate, dayStartHour],
  );
}
