import { findById } from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import type { Plan, PlanTemplate, Recurrence } from './plan';
import { editPlan } from './planEdits';
import type { PlanData } from './planStatus';
import { convertToSeries, editFutureOccurrences, stopRepeating } from './seriesEdits';

/** The occurrences of a series that an edit applies to. */
export type EditScope = 'single' | 'future';

/** The fields that the student changed. A null `recurrence` turns Repeat off. */
export type PlanChanges = Partial<
  PlanTemplate & { date: LocalDate; recurrence: Recurrence | null }
>;

/** A new date applies to one occurrence, and a new rule to the later ones. The form rejects both. */
export function listEditScopes({ date, recurrence }: PlanChanges): EditScope[] {
  if (date !== undefined) {
    return ['single'];
  }
  return recurrence === undefined ? ['single', 'future'] : ['future'];
}

/** `scope` applies only if `plan` belongs to a series, and must be one of `listEditScopes`. */
export function applyPlanChanges(
  data: PlanData,
  plan: Plan,
  { recurrence, ...changes }: PlanChanges,
  scope: EditScope,
): PlanData {
  const series = findById(data.planSeries, plan.seriesId);
  if (series && scope === 'future') {
    return recurrence === null
      ? stopRepeating(data, series, plan, changes)
      : editFutureOccurrences(data, series, plan, changes, recurrence);
  }
  const editedData = editPlan(data, plan, changes);
  return recurrence ? convertToSeries(editedData, { ...plan, ...changes }, recurrence) : editedData;
}
