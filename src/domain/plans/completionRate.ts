import { groupBy, sumBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { selectItemsInRange } from '../collections/selectItemsInRange';
import { getElapsedRange, type DateRange } from '../dates/dateRange';
import { getMonth, type LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import { countOccurrences } from './occurrences';
import type { Plan } from './plan';
import { listVersions } from './planSeries';
import { isPlanDone, type PlanData } from './planStatus';

const NO_RECORDS: readonly StudyRecord[] = [];

/** Counts one month's plans by subject. It is memoised on the month's plans, then on its records. */
const countMonthPlans = memoizeByIdentity((monthPlans: readonly Plan[]) =>
  memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
    const records = monthRecords[0] ? { [getMonth(monthRecords[0].date)]: monthRecords } : {};
    const data = { plans: {}, planSeries: [], records };
    return Array.from(
      groupBy(monthPlans, plan => plan.subjectId),
      ([subjectId, plans]) => ({
        subjectId,
        planCount: plans.length,
        doneCount: plans.filter(plan => isPlanDone(data, plan)).length,
      }),
    );
  }),
);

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
  const isSelected = (item: Pick<Plan, 'subjectId'>) =>
    subjectId === null || item.subjectId === subjectId;

  const storedCounts = Object.entries(selectItemsInRange(data.plans, elapsedRange))
    .flatMap(([month, plans]) => countMonthPlans(plans)(data.records[month] ?? NO_RECORDS))
    .filter(isSelected);
  const doneCount = sumBy(storedCounts, counts => counts.doneCount);
  // A generated occurrence is never done, because marking it done or linking it stores it.
  const occurrenceCount = sumBy(data.planSeries, series =>
    sumBy(listVersions(series).filter(isSelected), version =>
      countOccurrences(version, series.exceptions, elapsedRange),
    ),
  );
  const planCount = sumBy(storedCounts, counts => counts.planCount) + occurrenceCount;
  return planCount === 0 ? null : doneCount / planCount;
}
