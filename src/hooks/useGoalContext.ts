import { useAppData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import type { GoalContext } from '../domain/goals/goalProgress';
import { useWeekStart } from './useWeekStart';

export function useGoalContext(): GoalContext {
  return {
    today: useToday(),
    weekStartsOn: useWeekStart(),
    records: useAppData(data => data.records),
  };
}
