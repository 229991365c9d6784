import { findById } from '../domain/collections/entity';
import { upsertItem } from '../domain/collections/monthlyLists';
import type { LocalDate } from '../domain/dates/localDate';
import type { Plan, Recurrence } from '../domain/plans/plan';
import { applyPlanChanges, type EditScope, type PlanChanges } from '../domain/plans/planChanges';
import { editPlan, removePlan } from '../domain/plans/planEdits';
import { applyReminderFallbacks } from '../domain/plans/planReminders';
import { createSeries } from '../domain/plans/planSeries';
import { findCurrentPlan, type PlanData } from '../domain/plans/planStatus';
import { postponePlan, revertPostponement } from '../domain/plans/postponement';
import { removeOccurrences } from '../domain/plans/seriesEdits';
import type { AppStore } from './appStore';

/** For each edit that can give a plan a new reminder time. */
function updateSchedule(store: AppStore, applyEdit: (data: PlanData) => Partial<PlanData>): void {
  store.setState(data => applyReminderFallbacks(data, { ...data, ...applyEdit(data) }, Date.now()));
}

export function addPlans(store: AppStore, newPlans: readonly Plan[]): void {
  updateSchedule(store, ({ plans }) => ({ plans: newPlans.reduce(upsertItem, plans) }));
}

export function addSeries(store: AppStore, plan: Plan, recurrence: Recurrence): void {
  updateSchedule(store, ({ planSeries }) => ({
    planSeries: [...planSeries, createSeries(plan, recurrence)],
  }));
}

/**
 * Applies `changes` to the current state of `plan` alone, whether it is stored or a generated
 * occurrence. Does nothing if the plan no longer exists.
 */
export function updatePlan(store: AppStore, plan: Plan, changes: Partial<Plan>): void {
  store.setState(data => {
    const currentPlan = findCurrentPlan(data, plan);
    return currentPlan ? editPlan(data, currentPlan, changes) : data;
  });
}

export function savePlanChanges(
  store: AppStore,
  plan: Plan,
  changes: PlanChanges,
  scope: EditScope,
): void {
  updateSchedule(store, data => applyPlanChanges(data, plan, changes, scope));
}

/** Moves what is left of the single `plan` to `date`. Returns a function that undoes it. */
export function movePlan(store: AppStore, plan: Plan, date: LocalDate): () => void {
  updateSchedule(store, data => postponePlan(data, plan.id, date));
  return () => store.setState(data => revertPostponement(data, plan));
}

/** `scope` applies only if `plan` belongs to a series. */
export function deletePlan(store: AppStore, plan: Plan, scope: EditScope | 'series'): void {
  store.setState(data => {
    const series = findById(data.planSeries, plan.seriesId);
    return !series || scope === 'single'
      ? removePlan(data, plan)
      : removeOccurrences(data, series, scope === 'future' ? plan.date : undefined);
  });
}
