import type { AppData } from '../appData';
import { compareStrings } from '../collections/compare';
import type { LocalDate } from '../dates/localDate';
import { isSubjectArchived } from '../subjects/subject';
import { GOAL_KINDS, isGoalActive, type DatedGoal, type Goal, type MinutesGoal } from './goal';

/** Each goal is in exactly one group. */
export interface GoalGroups {
  /** Overall before per subject, and daily before weekly. */
  minutesGoals: MinutesGoal[];
  /** Dated today or later, nearest first. */
  upcomingGoals: DatedGoal[];
  /** Most recent first. */
  passedGoals: DatedGoal[];
  pausedGoals: Goal[];
  /** The goals that would be active if their subject were not archived. */
  suspendedGoals: Goal[];
}

export function groupGoals(
  { goals, subjects }: Pick<AppData, 'goals' | 'subjects'>,
  today: LocalDate,
): GoalGroups {
  const isSuspended = (goal: Goal) => isSubjectArchived(subjects, goal.subjectId);
  const activeGoals = goals.filter(goal => isGoalActive(goal) && !isSuspended(goal));
  const datedGoals = activeGoals
    .filter(goal => goal.kind === 'dated')
    .sort((first, second) => compareStrings(first.targetDate, second.targetDate));

  return {
    minutesGoals: activeGoals
      .filter(goal => goal.kind !== 'dated')
      .sort(
        (first, second) =>
          Number(first.subjectId !== null) - Number(second.subjectId !== null) ||
          GOAL_KINDS.indexOf(first.kind) - GOAL_KINDS.indexOf(second.kind),
      ),
    upcomingGoals: datedGoals.filter(goal => goal.targetDate >= today),
    passedGoals: datedGoals.filter(goal => goal.targetDate < today).reverse(),
    pausedGoals: goals.filter(goal => !isGoalActive(goal)),
    suspendedGoals: goals.filter(goal => isGoalActive(goal) && isSuspended(goal)),
  };
}
