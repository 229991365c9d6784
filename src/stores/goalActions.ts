import { removeById, upsertById } from '../domain/collections/entity';
import type { Goal } from '../domain/goals/goal';
import type { AppStore } from './appStore';

export function saveGoal(store: AppStore, goal: Goal): void {
  store.setState(({ goals }) => ({ goals: upsertById(goals, goal) }));
}

export function deleteGoal(store: AppStore, goalId: string): void {
  store.setState(({ goals }) => ({ goals: removeById(goals, goalId) }));
}
