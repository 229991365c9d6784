// Edits of one plan or occurrence. Each keeps the link invariant of `PlanData`.
import { findById } from '../collections/entity';
import { listItemsOnDate, removeItem, upsertItem } from '../collections/monthlyLists';
import type { StudyRecord } from '../records/studyRecord';
import type { Plan } from './plan';
import { addException } from './planSeries';
import { listPlans, type PlanData } from './planStatus';

/** Stores a generated occurrence as a `Plan` and an exception. A stored `plan` changes nothing. */
export function materializePlan(data: PlanData, plan: Plan): PlanData {
  if (findById(listItemsOnDate(data.plans, plan.date), plan.id)) {
    return data;
  }
  return {
    ...data,
    plans: upsertItem(data.plans, plan),
    planSeries: data.planSeries.map(series =>
      series.id === plan.seriesId ? addException(series, plan.date) : series,
    ),
  };
}

export function listLinkedRecords({ records }: PlanData, plan: Plan): StudyRecord[] {
  return listItemsOnDate(records, plan.date).filter(record => record.planId === plan.id);
}

function unlinkRecords(data: PlanData, plan: Plan): PlanData['records'] {
  return listLinkedRecords(data, plan).reduce(
    (records, record) => upsertItem(records, { ...record, planId: null }),
    data.records,
  );
}

/** Applies `changes` to `plan` alone. A new date or subject unlinks its records and remainder. */
export function editPlan(data: PlanData, plan: Plan, changes: Partial<Plan>): PlanData {
  const editedPlan = { ...plan, ...changes };
  const { plans, planSeries } = materializePlan(data, plan);
  const keepsLinks = editedPlan.date === plan.date && editedPlan.subjectId === plan.subjectId;
  return {
    plans: upsertItem(plans, keepsLinks ? editedPlan : { ...editedPlan, remainderPlanId: null }),
    planSeries,
    records: keepsLinks ? data.records : unlinkRecords(data, plan),
  };
}

/** Removes `plan` alone, and unlinks its records. */
export function removePlan(data: PlanData, plan: Plan): PlanData {
  const { plans, planSeries } = materializePlan(data, plan);
  return { plans: removeItem(plans, plan), planSeries, records: unlinkRecords(data, plan) };
}

/**
 * Stores `record` and the occurrence that it links to. The link is dropped unless `record.planId`
 * names a plan with the record's date and subject.
 */
export function upsertLinkedRecord(data: PlanData, record: StudyRecord): PlanData {
  const plan = listPlans(data, { startDate: record.date, endDate: record.date }).find(
    ({ id, subjectId }) => id === record.planId && subjectId === record.subjectId,
  );
  return {
    ...(plan ? materializePlan(data, plan) : data),
    records: upsertItem(data.records, { ...record, planId: plan?.id ?? null }),
  };
}
