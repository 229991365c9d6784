import { useCallback } from 'react';
import { useAppData } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import type { LocalDate } from '../domain/dates/localDate';
import { findTargetMinutes, type MinutesGoal } from '../domain/goals/goal';
import { isSubjectArchived } from '../domain/subjects/subject';

/**
 * Returns a function that gives the target minutes of `subjectId` (null: all subjects) on a date,
 * or 0. A subject that version 1 archived has no suspended rule, so `archived` is checked too.
 */
export function useGoalTarget(kind: MinutesGoal['kind'], subjectId: string | null) {
  const today = useToday();
  const goals = useAppData(data => data.goals);
  const isArchived = useAppData(data => isSubjectArchived(data.subjects, subjectId));

  return useCallback(
    (date: LocalDate) =>
      isArchived && date >= today ? 0 : findTargetMinutes(goals, { kind, subjectId }, date),
    [goals, kind, subjectId, isArchived, today],
  );
}
