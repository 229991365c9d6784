// Edits of several occurrences at once. Each keeps the link invariant of `PlanData`.
import { createId, findById, removeById, upsertById } from '../collections/entity';
import { listAllItems, removeItem, updateItems } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { getOccurrenceId } from './occurrences';
import type { Plan, PlanSeries, Recurrence } from './plan';
import { editPlan } from './planEdits';
import { addException, createVersion, endSeriesBefore, listVersionsBefore } from './planSeries';
import { getPlanStatus, type PlanData } from './planStatus';

function hasLinkedRecords(data: PlanData, plan: Plan): boolean {
  return getPlanStatus(data, plan).linkedMinutes > 0;
}

export function createSeries(plan: Plan, recurrence: Recurrence): PlanSeries {
  return {
    ...createVersion(plan, recurrence),
    id: createId(),
    exceptions: [],
    earlierVersions: [],
  };
}

/** Starts a series from the single `plan`, which keeps its id, tick and links as the first occurrence. */
export function convertToSeries(
  data: PlanData,
  plan: Plan,
  editedPlan: Plan,
  recurrence: Recurrence,
): PlanData {
  const series = addException(createSeries(editedPlan, recurrence), editedPlan.date);
  return {
    ...editPlan(data, plan, { ...editedPlan, seriesId: series.id }),
    planSeries: [...data.planSeries, series],
  };
}

/**
 * Removes the occurrences of `seriesId` from `startDate` on (default: all of them). Those with
 * linked records remain, as single plans.
 */
export function removeOccurrences(
  data: PlanData,
  seriesId: string,
  startDate?: LocalDate,
): PlanData {
  const series = findById(data.planSeries, seriesId);
  const endedSeries = series && startDate ? endSeriesBefore(series, startDate) : null;
  const isRemoved = (plan: Plan) =>
    plan.seriesId === seriesId && (!startDate || plan.date >= startDate);
  const remainingPlans = listAllItems(data.plans)
    .filter(plan => isRemoved(plan) && !hasLinkedRecords(data, plan))
    .reduce(removeItem, data.plans);
  const isDetached = endedSeries ? isRemoved : (plan: Plan) => plan.seriesId === seriesId;
  return {
    records: data.records,
    plans: updateItems(remainingPlans, isDetached, { seriesId: null }),
    planSeries: endedSeries
      ? upsertById(data.planSeries, endedSeries)
      : removeById(data.planSeries, seriesId),
  };
}

/**
 * Replaces the occurrence `plan` and the later ones by repeats of `editedPlan`. Later occurrences
 * that were deleted, moved, ticked or linked stay as they are. A null `recurrence` ends the series
 * and leaves `editedPlan` as a single plan.
 */
export function editFutureOccurrences(
  data: PlanData,
  plan: Plan,
  editedPlan: Plan,
  recurrence: Recurrence | null,
): PlanData {
  const seriesId = recurrence ? plan.seriesId : null;
  const editedData = editPlan(data, plan, { ...editedPlan, seriesId });
  const series = findById(editedData.planSeries, plan.seriesId);
  const splitDate = editedPlan.date < plan.date ? editedPlan.date : plan.date;
  if (!series) {
    return editedData;
  }
  if (!recurrence) {
    return removeOccurrences(editedData, series.id, splitDate);
  }

  const isRegenerated = (storedPlan: Plan) =>
    storedPlan.seriesId === series.id &&
    storedPlan.date >= splitDate &&
    storedPlan.id === getOccurrenceId(series.id, storedPlan.date) &&
    !storedPlan.done &&
    !hasLinkedRecords(editedData, storedPlan);
  const regeneratedPlans = listAllItems(editedData.plans).filter(isRegenerated);
  const regeneratedDates = new Set(regeneratedPlans.map(({ date }) => date));
  const editedSeries = {
    ...createVersion(editedPlan, recurrence),
    id: series.id,
    exceptions: series.exceptions.filter(date => !regeneratedDates.has(date)),
    earlierVersions: listVersionsBefore(series, splitDate),
  };
  // A plan that this edit moves is the occurrence of its new date.
  const isMoved = editedPlan.date !== plan.date && !isRegenerated(editedPlan);
  return {
    records: editedData.records,
    plans: regeneratedPlans.reduce(removeItem, editedData.plans),
    planSeries: upsertById(
      editedData.planSeries,
      isMoved ? addException(editedSeries, editedPlan.date) : editedSeries,
    ),
  };
}
