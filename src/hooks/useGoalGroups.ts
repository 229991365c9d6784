import { useMemo } from 'react';
import { useAppData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { groupGoals, type GoalGroups } from '../domain/goals/goalGroups';

export function useGoalGroups(): GoalGroups {
  const today = useToday();
  const goals = useAppData(data => data.goals);
  const subjects = useAppData(data => data.subjects);
  return useMemo(() => groupGoals({ goals, subjects }, today), [goals, subjects, today]);
}
