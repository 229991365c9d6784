import { removeById } from '../domain/collections/entity';
import type { LocalDate } from '../domain/dates/localDate';
import type { Goal } from '../domain/goals/goal';
import { applyGoalForm } from '../domain/goals/goalEditing';
import type { GoalFormValues } from '../domain/goals/goalForm';
import { syncGoalSuspensions } from '../domain/goals/goalSuspension';
import type { AppStore } from './appStore';

export function saveGoalForm(
  store: AppStore,
  storedGoal: Goal | undefined,
  values: GoalFormValues,
  today: LocalDate,
): void {
  const { goals, subjects } = store.getState();
  const editedGoals = applyGoalForm(goals, storedGoal, values, today);
  store.setState({ goals: syncGoalSuspensions({ goals: editedGoals, subjects }, today) });
}

export function deleteGoal(store: AppStore, goalId: string): void {
  store.setState(({ goals }) => ({ goals: removeById(goals, goalId) }));
}
