import { upsertItem } from '../domain/collections/monthlyLists';
import type { Plan } from '../domain/plans/plan';
import { editPlan, removePlan } from '../domain/plans/planEdits';
import type { EditScope, PlanFormValues } from '../domain/plans/planForm';
import {
  convertToSeries,
  createSeries,
  editFutureOccurrences,
  removeOccurrences,
} from '../domain/plans/seriesEdits';
import type { AppStore } from './appStore';

export function addPlan(
  store: AppStore,
  draft: Plan,
  { planFields, recurrence }: PlanFormValues,
): void {
  const plan = { ...draft, ...planFields };
  store.setState(({ plans, planSeries }) =>
    recurrence
      ? { planSeries: [...planSeries, createSeries(plan, recurrence)] }
      : { plans: upsertItem(plans, plan) },
  );
}

/** Applies `changes` to `plan` alone, whether it is stored or a generated occurrence. */
export function updatePlan(store: AppStore, plan: Plan, changes: Partial<Plan>): void {
  store.setState(data => editPlan(data, plan, changes));
}

/** `scope` applies only if `plan` belongs to a series. */
export function savePlanEdit(
  store: AppStore,
  plan: Plan,
  { planFields, recurrence }: PlanFormValues,
  scope: EditScope,
): void {
  const editedPlan = { ...plan, ...planFields };
  store.setState(data => {
    if (plan.seriesId === null && recurrence) {
      return convertToSeries(data, plan, editedPlan, recurrence);
    }
    return scope === 'future'
      ? editFutureOccurrences(data, plan, editedPlan, recurrence)
      : editPlan(data, plan, editedPlan);
  });
}

/** `scope` applies only if `plan` belongs to a series. */
export function deletePlan(store: AppStore, plan: Plan, scope: EditScope | 'series'): void {
  store.setState(data =>
    plan.seriesId === null || scope === 'single'
      ? removePlan(data, plan)
      : removeOccurrences(data, plan.seriesId, scope === 'future' ? plan.date : undefined),
  );
}
