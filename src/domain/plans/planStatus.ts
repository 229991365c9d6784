import type { AppData } from '../appData';
import { addToTotal } from '../collections/aggregate';
import { compareByDate, compareStrings } from '../collections/compare';
import { findById } from '../collections/entity';
import { memoizeByIdentity } from '../collections/memoize';
import { findItem, listItemsInRange } from '../collections/monthlyLists';
import type { DateRange } from '../dates/dateRange';
import { getMonth } from '../dates/localDate';
import { MINUTES_PER_DAY } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import { getDayOffsetMinutes } from './dayTimeline';
import { listOccurrences } from './occurrences';
import type { Plan } from './plan';

/** Invariant: a record's `planId` names a stored plan that has the record's date and subject. */
export type PlanData = Pick<AppData, 'plans' | 'planSeries' | 'records'>;

export interface PlanStatus {
  plan: Plan;
  linkedMinutes: number;
  isDone: boolean;
}

const getMonthLinkedMinutes = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
  const minutesByPlanId = new Map<string | null, number>();
  monthRecords.forEach(record => addToTotal(minutesByPlanId, record.planId, record.minutes));
  return minutesByPlanId;
});

export function getLinkedMinutes({ records }: PlanData, plan: Plan): number {
  const monthRecords = records[getMonth(plan.date)];
  return (monthRecords && getMonthLinkedMinutes(monthRecords).get(plan.id)) ?? 0;
}

export function isPlanDone(data: PlanData, plan: Plan): boolean {
  return plan.done || getLinkedMinutes(data, plan) >= plan.plannedMinutes;
}

/** Returns the stored plans and the generated occurrences in `range`, unsorted. */
export function listPlans({ plans, planSeries }: PlanData, range: DateRange): Plan[] {
  return [
    ...listItemsInRange(plans, range),
    ...planSeries.flatMap(series => listOccurrences(series, range)),
  ];
}

/** Returns `plan` as it is now, on whichever date, or undefined if it was deleted. */
export function findCurrentPlan(data: PlanData, { id, date }: Plan): Plan | undefined {
  return (
    findById(listPlans(data, { startDate: date, endDate: date }), id) ?? findItem(data.plans, id)
  );
}

/**
 * Sorts by date and start time, with untimed plans last. Ties sort by title, subject and id, so that
 * equal days have one order, and storing an occurrence never changes its index.
 */
export function listPlanStatuses(
  data: PlanData,
  range: DateRange,
  dayStartHour: number,
): PlanStatus[] {
  const getOffsetMinutes = ({ startTime }: Plan) =>
    startTime === null ? MINUTES_PER_DAY : getDayOffsetMinutes(startTime, dayStartHour);
  return listPlans(data, range)
    .sort(
      (first, second) =>
        compareByDate(first, second) ||
        getOffsetMinutes(first) - getOffsetMinutes(second) ||
        compareStrings(first.title, second.title) ||
        compareStrings(first.subjectId, second.subjectId) ||
        compareStrings(first.id, second.id),
    )
    .map(plan => ({
      plan,
      linkedMinutes: getLinkedMinutes(data, plan),
      isDone: isPlanDone(data, plan),
    }));
}

export function countPlans(statuses: readonly PlanStatus[]) {
  return { planCount: statuses.length, doneCount: statuses.filter(status => status.isDone).length };
}
