import { useAppData } from '../context/StoreContext';
import type { LocalDate } from '../domain/dates/localDate';
import { findTargetMinutes, type MinutesGoal } from '../domain/goals/goal';

/** Returns a function that gives the target minutes of `subjectId` (null: all subjects) on a date, or 0. */
export function useGoalTarget(kind: MinutesGoal['kind'], subjectId: string | null) {
  const goals = useAppData(data => data.goals);
  return (date: LocalDate) => findTargetMinutes(goals, { kind, subjectId }, date);
}
