import { findById } from '../domain/collections/entity';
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

/**
 * `scope` applies only if `plan` belongs to a series. A null `recurrence` with the scope `future`
 * ends the series and leaves `plan` as a single plan.
 */
export function savePlanEdit(
  store: AppStore,
  plan: Plan,
  { planFields, recurrence }: PlanFormValues,
  scope: EditScope,
): void {
  const editedPlan = { ...plan, ...planFields };
  store.setState(data => {
    const series = findById(data.planSeries, plan.seriesId);
    if (!series) {
      const editedData = editPlan(data, plan, planFields);
      return recurrence ? convertToSeries(editedData, editedPlan, recurrence) : editedData;
    }
    if (scope === 'single') {
      return editPlan(data, plan, planFields);
    }
    if (recurrence) {
      return editFutureOccurrences(data, plan, editedPlan, recurrence);
    }
    const detachedData = editPlan(data, plan, { ...planFields, seriesId: null });
    return removeOccurrences(detachedData, series.id, plan.date);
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
