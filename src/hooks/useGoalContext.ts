import { useAppData } from '../context/StoreContext';
import type { GoalContext } from '../domain/goals/goalProgress';
import { useCalendarProps } from './useCalendarProps';

export function useGoalContext(): GoalContext {
  return { ...useCalendarProps(), records: useAppData(data => data.records) };
}
