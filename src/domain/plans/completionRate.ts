import { sumBy } from '../collections/aggregate';
import { listItemsInRange } from '../collections/monthlyLists';
import { getElapsedRange, type DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { countOccurrences } from './occurrences';
import type { PlanTemplate } from './plan';
import { listVersions } from './planSeries';
import { isPlanDone, type PlanData } from './planStatus';

/**
 * Returns the ratio of done plans to all plans in `range` up to and including `today`, or null if
 * there are none. A null `subjectId` selects all subjects.
 */
export function calculateCompletionRate(
  data: PlanData,
  range: DateRange,
  today: LocalDate,
  subjectId: string | null,
): number | null {
  const elapsedRange = getElapsedRange(range, today);
  const isSelected = (item: PlanTemplate) => subjectId === null || item.subjectId === subjectId;

  const storedPlans = listItemsInRange(data.plans, elapsedRange).filter(isSelected);
  const doneCount = storedPlans.filter(plan => isPlanDone(data, plan)).length;
  // A generated occurrence is never done, because marking it done or linking it stores it.
  const occurrenceCount = sumBy(data.planSeries, series =>
    sumBy(listVersions(series).filter(isSelected), version =>
      countOccurrences(version, series.exceptions, elapsedRange),
    ),
  );
  const planCount = storedPlans.length + occurrenceCount;
  return planCount === 0 ? null : doneCount / planCount;
}
