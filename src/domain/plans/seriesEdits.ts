// Edits of several occurrences at once. Each keeps the link invariant of `PlanData`.
import { hasChangedFields, removeById, upsertById } from '../collections/entity';
import { listItemsInRange, removeItem, updateItems, upsertItem } from '../collections/monthlyLists';
import { getEarlierDate } from '../dates/dateOrder';
import { addDays, type LocalDate } from '../dates/localDate';
import { getOccurrenceId, getOriginId } from './occurrences';
import type { Plan, PlanSeries, PlanTemplate, Recurrence } from './plan';
import {
  editPlan,
  listLinkedRecords,
  materializePlan,
  removePlan,
  upsertLinkedRecord,
} from './planEdits';
import {
  addException,
  createSeries,
  editVersionsFrom,
  endsBefore,
  endSeriesBefore,
  getRecurrence,
  includesDate,
} from './planSeries';
import { getLinkedMinutes, type PlanData } from './planStatus';

const MAX_DATE = '9999-12-31';

function hasLinkedRecords(data: PlanData, plan: Plan): boolean {
  return getLinkedMinutes(data, plan) > 0;
}

/** True for an occurrence whose date differs from the one on which it was generated. */
function isMoved({ id, seriesId, date }: Plan): boolean {
  return seriesId !== null && id !== getOccurrenceId(seriesId, date);
}

/** True for an occurrence that an edit of another occurrence neither changes nor removes. */
export function isProtected(data: PlanData, plan: Plan): boolean {
  return plan.done || hasLinkedRecords(data, plan) || isMoved(plan);
}

/** Returns the stored occurrences of `series` from `startDate` on (default: all of them). */
export function listStoredOccurrences(data: PlanData, series: PlanSeries, startDate = ''): Plan[] {
  return listItemsInRange(data.plans, { startDate, endDate: MAX_DATE }).filter(
    ({ seriesId }) => seriesId === series.id,
  );
}

/** Omits the dates of `removedPlans`, so that a rule which includes them again leaves no gap. */
function listRemainingExceptions(series: PlanSeries, removedPlans: readonly Plan[]): LocalDate[] {
  const removedDates = new Set(removedPlans.filter(plan => !isMoved(plan)).map(({ date }) => date));
  return series.exceptions.filter(date => !removedDates.has(date));
}

/**
 * Stores `editedSeries`, or removes `series` if that is null. The stored occurrences that a new end
 * date excludes, from `startDate` on, become single plans.
 */
function replaceSeries(
  data: PlanData,
  series: PlanSeries,
  editedSeries: PlanSeries | null,
  startDate = '',
): PlanData {
  const hasSameEnd = editedSeries?.untilDate === series.untilDate;
  const isExcluded = ({ seriesId, date }: Plan) =>
    seriesId === series.id &&
    (!editedSeries || (date >= startDate && endsBefore(editedSeries, date)));
  return {
    records: data.records,
    plans: hasSameEnd ? data.plans : updateItems(data.plans, isExcluded, { seriesId: null }),
    planSeries: editedSeries
      ? upsertById(data.planSeries, editedSeries)
      : removeById(data.planSeries, series.id),
  };
}

/** Makes the single `plan` the occurrence of `series` on its date. */
function attachPlan(data: PlanData, series: PlanSeries, plan: Plan): PlanData {
  const occurrence = { ...plan, id: getOccurrenceId(series.id, plan.date), seriesId: series.id };
  return listLinkedRecords(data, plan)
    .map(record => ({ ...record, planId: occurrence.id }))
    .reduce(upsertLinkedRecord, materializePlan(removePlan(data, plan), occurrence));
}

/**
 * Makes the single `plan` the first occurrence of a series, even if `recurrence` skips its date.
 * The plans that `stopRepeating` kept become the occurrences of their dates, one per date.
 */
export function convertToSeries(data: PlanData, plan: Plan, recurrence: Recurrence): PlanData {
  const series = createSeries(plan, recurrence);
  const keptPlans = listItemsInRange(data.plans, {
    startDate: plan.date,
    endDate: MAX_DATE,
  }).filter(
    other =>
      other.seriesId === null &&
      getOriginId(other) === getOriginId(plan) &&
      includesDate(series, other.date),
  );
  const plansByDate = new Map([...keptPlans, plan].map(single => [single.date, single]));
  return [...plansByDate.values()].reduce<PlanData>(
    (convertedData, single) => attachPlan(convertedData, series, single),
    { ...data, planSeries: [...data.planSeries, series] },
  );
}

/**
 * Removes the occurrences of `series` from `startDate` on (default: all of them). Those with
 * linked records remain, as single plans.
 */
export function removeOccurrences(
  data: PlanData,
  series: PlanSeries,
  startDate?: LocalDate,
): PlanData {
  const removedPlans = listStoredOccurrences(data, series, startDate).filter(
    plan => !hasLinkedRecords(data, plan),
  );
  const plans = removedPlans.reduce(removeItem, data.plans);
  const exceptions = listRemainingExceptions(series, removedPlans);
  const endedSeries = startDate ? endSeriesBefore({ ...series, exceptions }, startDate) : null;
  return replaceSeries({ ...data, plans }, series, endedSeries, startDate);
}

/**
 * Applies to `target` the `changes` that were made to `plan`. A book stays with its subject, and a
 * reminder requires a start time.
 */
function copyChanges<T extends PlanTemplate>(
  target: T,
  plan: Plan,
  changes: Partial<PlanTemplate>,
): T {
  const { subjectId, bookId } = { ...plan, ...changes };
  const copiesBook = target.subjectId === subjectId ? 'bookId' in changes : 'subjectId' in changes;
  const editedTarget = { ...target, ...changes, bookId: copiesBook ? bookId : target.bookId };
  return editedTarget.startTime ? editedTarget : { ...editedTarget, reminderOffsetMin: null };
}

/**
 * Applies `changes` to the occurrence `plan` and to the unprotected ones from its date on, together
 * with whichever of the repeat days and the end date differs in `recurrence`.
 */
export function editFutureOccurrences(
  data: PlanData,
  series: PlanSeries,
  plan: Plan,
  changes: Partial<PlanTemplate>,
  { untilDate, ...repeatDays }: Recurrence = getRecurrence(series, plan.date),
): PlanData {
  const hasNewRepeatDays = hasChangedFields<typeof repeatDays>(
    getRecurrence(series, plan.date),
    repeatDays,
  );
  const editedSeries = editVersionsFrom(series, plan.date, untilDate, version => ({
    ...copyChanges(version, plan, changes),
    ...(hasNewRepeatDays && repeatDays),
  }));
  const wasIncluded = ({ date }: Plan) => includesDate(series, date);
  const isIncluded = ({ date }: Plan) => editedSeries !== null && includesDate(editedSeries, date);

  const storedPlans = listStoredOccurrences(data, series, plan.date);
  const editablePlans = storedPlans.filter(stored => !isProtected(data, stored));
  const removedPlans = editablePlans.filter(stored => wasIncluded(stored) && !isIncluded(stored));
  const editedData = isProtected(data, plan) ? editPlan(data, plan, changes) : data;
  const editedPlans = editablePlans
    .map(stored => copyChanges(stored, plan, changes))
    .reduce(upsertItem, editedData.plans);

  const exceptions = listRemainingExceptions(series, removedPlans);
  // A plan that was moved to a date which the rule now includes is the occurrence of that date.
  const occupiedDates = storedPlans
    .filter(stored => !wasIncluded(stored) && isIncluded(stored))
    .map(({ date }) => date);

  return replaceSeries(
    { ...editedData, plans: removedPlans.reduce(removeItem, editedPlans) },
    series,
    editedSeries && occupiedDates.reduce(addException, { ...editedSeries, exceptions }),
    plan.date,
  );
}

/** Makes `plan` a single plan with `changes`, and removes the unprotected occurrences after it. */
export function stopRepeating(
  data: PlanData,
  series: PlanSeries,
  plan: Plan,
  changes: Partial<PlanTemplate>,
): PlanData {
  // The date of a moved `plan` may have an occurrence of its own, which stays.
  const [endDate, detachedSeries] = isMoved(plan)
    ? [plan.date, series]
    : [addDays(plan.date, -1), addException(series, plan.date)];
  const detachedPlan = { ...plan, ...changes, seriesId: null };
  return editFutureOccurrences(
    editPlan(data, plan, detachedPlan),
    detachedSeries,
    detachedPlan,
    {},
    {
      ...getRecurrence(series, plan.date),
      untilDate: getEarlierDate(endDate, series.untilDate),
    },
  );
}
