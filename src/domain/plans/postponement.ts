import { findItem, upsertItem } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { createPlan, type Plan } from './plan';
import { editPlan, removePlan } from './planEdits';
import { getLinkedMinutes, isPlanDone, type PlanData } from './planStatus';

/** Returns the plan that took over the minutes left of `plan`, unless it was deleted. */
export function findRemainderPlan({ plans }: PlanData, plan: Plan): Plan | undefined {
  return plan.remainderPlanId === null ? undefined : findItem(plans, plan.remainderPlanId);
}

/**
 * Moves what is left of the stored plan `planId` to `date`. A plan with linked records stays where
 * it is, and a new plan takes over its remaining minutes, once.
 */
export function postponePlan(data: PlanData, planId: string, date: LocalDate): PlanData {
  const plan = findItem(data.plans, planId);
  if (!plan || isPlanDone(data, plan) || findRemainderPlan(data, plan)) {
    return data;
  }
  const linkedMinutes = getLinkedMinutes(data, plan);
  if (linkedMinutes === 0) {
    return editPlan(data, plan, { date });
  }
  const plannedMinutes = plan.plannedMinutes - linkedMinutes;
  const remainderPlan = createPlan({ ...plan, plannedMinutes }, date);
  return editPlan({ ...data, plans: upsertItem(data.plans, remainderPlan) }, plan, {
    remainderPlanId: remainderPlan.id,
  });
}

/** Reverts `postponePlan`, given the plan as it was before. */
export function revertPostponement(data: PlanData, { id, date }: Plan): PlanData {
  const plan = findItem(data.plans, id);
  if (!plan) {
    return data;
  }
  const remainderPlan = findRemainderPlan(data, plan);
  return remainderPlan
    ? editPlan(removePlan(data, remainderPlan), plan, { remainderPlanId: null })
    : editPlan(data, plan, { date });
}
