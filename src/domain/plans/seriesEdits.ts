// Edits of several occurrences at once. Each keeps the link invariant of `PlanData`.
import { createId, findById, removeById, upsertById } from '../collections/entity';
import { listAllItems, removeItem, updateItems } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import type { LocalDate } from '../dates/localDate';
import { getOccurrenceId } from './occurrences';
import { getPlanTemplate, type Plan, type PlanSeries, type Recurrence } from './plan';
import {
  editPlan,
  listLinkedRecords,
  materializePlan,
  removePlan,
  upsertLinkedRecord,
} from './planEdits';
import { addException, createVersion, endSeriesBefore, listVersionsBefore } from './planSeries';
import { getLinkedMinutes, type PlanData } from './planStatus';

function hasLinkedRecords(data: PlanData, plan: Plan): boolean {
  return getLinkedMinutes(data, plan) > 0;
}

function hasProgress(data: PlanData, plan: Plan): boolean {
  return plan.done || hasLinkedRecords(data, plan);
}

/** True for an occurrence whose date differs from the one on which it was generated. */
function isMoved({ id, seriesId, date }: Plan): boolean {
  return seriesId !== null && id !== getOccurrenceId(seriesId, date);
}

export function createSeries(plan: Plan, recurrence: Recurrence): PlanSeries {
  return {
    ...createVersion(plan, recurrence),
    id: createId(),
    exceptions: [],
    earlierVersions: [],
  };
}

/** Replaces the single `plan` by a series. Its tick and links pass to the occurrence on its date. */
export function convertToSeries(data: PlanData, plan: Plan, recurrence: Recurrence): PlanData {
  const series = createSeries(plan, recurrence);
  const convertedData = { ...removePlan(data, plan), planSeries: [...data.planSeries, series] };
  if (!hasProgress(data, plan)) {
    return convertedData;
  }
  const occurrence = { ...plan, id: getOccurrenceId(series.id, plan.date), seriesId: series.id };
  return listLinkedRecords(data, plan)
    .map(record => ({ ...record, planId: occurrence.id }))
    .reduce(upsertLinkedRecord, materializePlan(convertedData, occurrence));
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
 * Replaces the occurrence `plan` and the later ones by repeats of `editedPlan` from its date.
 * Occurrences that were deleted, moved, ticked or linked are not generated again.
 */
export function editFutureOccurrences(
  data: PlanData,
  plan: Plan,
  editedPlan: Plan,
  recurrence: Recurrence,
): PlanData {
  const editedData = editPlan(data, plan, isMoved(plan) ? editedPlan : getPlanTemplate(editedPlan));
  const series = findById(editedData.planSeries, plan.seriesId);
  if (!series) {
    return editedData;
  }
  const splitDate = getEarlierDate(editedPlan.date, plan.date);
  const replacedPlans = listAllItems(editedData.plans)
    .filter(({ seriesId, date }) => seriesId === series.id && date >= splitDate)
    .filter(storedPlan => !isMoved(storedPlan) && !hasProgress(editedData, storedPlan));
  const replacedDates = new Set(replacedPlans.map(({ date }) => date));
  const editedSeries = {
    ...createVersion(editedPlan, recurrence),
    id: series.id,
    exceptions: series.exceptions.filter(date => !replacedDates.has(date)),
    earlierVersions: listVersionsBefore(series, splitDate),
  };
  return {
    records: editedData.records,
    plans: replacedPlans.reduce(removeItem, editedData.plans),
    planSeries: upsertById(
      editedData.planSeries,
      // A moved `plan` stays stored, as the first occurrence of the new version.
      isMoved(plan) ? addException(editedSeries, editedPlan.date) : editedSeries,
    ),
  };
}
