import { groupBy, sumBy } from '../collections/aggregate';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, groupByMonth } from '../collections/monthlyLists';
import { selectItemsInRange } from '../collections/selectItemsInRange';
import {
  countWeekdaysInRange,
  intersectRanges,
  listDates,
  type DateRange,
} from '../dates/dateRange';
import { getWeekday, listWeekdays, type LocalDate } from '../dates/localDate';
import { getPlanTemplate, type Plan, type PlanSeries, type SeriesVersion } from './plan';
import { includesWeekday, listVersions } from './planSeries';

/** One dated instance of a series. It is generated on read, and keeps its `id` once it is stored. */
type PlanOccurrence = Plan & { seriesId: string };

const getExceptionSet = memoizeByIdentity(
  (exceptions: readonly LocalDate[]) => new Set(exceptions),
);
const groupExceptionsByMonth = memoizeByIdentity((exceptions: readonly LocalDate[]) =>
  groupByMonth(Array.from(getExceptionSet(exceptions), date => ({ date }))),
);
const groupByWeekday = memoizeByIdentity((monthExceptions: readonly { date: LocalDate }[]) =>
  groupBy(monthExceptions, ({ date }) => getWeekday(date)),
);

export function getOccurrenceId(seriesId: string, date: LocalDate): string {
  return `${seriesId}@${date}`;
}

/** Returns the id of the series that generated `plan`, even if detached since, or else `plan.id`. */
export function getOriginId(plan: Plan): string {
  return plan.id.replace(/@.*/, '');
}

/** The result has no dates if `version` does not overlap `range`. */
function clampRange(range: DateRange, { startDate, untilDate }: SeriesVersion): DateRange {
  return intersectRanges(range, { startDate, endDate: untilDate ?? range.endDate });
}

export function listOccurrences(series: PlanSeries, range: DateRange): PlanOccurrence[] {
  const exceptions = getExceptionSet(series.exceptions);
  return listVersions(series).flatMap(version =>
    listDates(clampRange(range, version))
      .filter(date => !exceptions.has(date) && includesWeekday(version, getWeekday(date)))
      .map(date => ({
        ...getPlanTemplate(version),
        id: getOccurrenceId(series.id, date),
        seriesId: series.id,
        date,
        done: false,
        remainderPlanId: null,
      })),
  );
}

/** Counts the occurrences of `version` in `range` without generating them. */
export function countOccurrences(
  version: SeriesVersion,
  exceptions: readonly LocalDate[],
  range: DateRange,
): number {
  const versionRange = clampRange(range, version);
  const weekdays = listWeekdays(0).filter(weekday => includesWeekday(version, weekday));
  const exceptionsInRange = selectItemsInRange(groupExceptionsByMonth(exceptions), versionRange);
  const exceptionCount = sumBy(getMonthLists(exceptionsInRange).map(groupByWeekday), month =>
    sumBy(weekdays, weekday => month.get(weekday)?.length ?? 0),
  );
  return countWeekdaysInRange(versionRange, weekdays) - exceptionCount;
}
