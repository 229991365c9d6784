import { removeById } from '../domain/collections/entity';
import type { LocalDate } from '../domain/dates/localDate';
import type { Goal } from '../domain/goals/goal';
import { applyGoalForm } from '../domain/goals/goalEditing';
import type { GoalFormValues } from '../domain/goals/goalForm';
import type { AppStore } from './appStore';

export function saveGoalForm(
  store: AppStore,
  storedGoal: Goal | undefined,
  values: GoalFormValues,
  today: LocalDate,
): void {
  store.setState(({ goals }) => ({ goals: applyGoalForm(goals, storedGoal, values, today) }));
}

export function deleteGoal(store: AppStore, goalId: string): void {
  store.setState(({ goals }) => ({ goals: removeById(goals, goalId) }));
}
