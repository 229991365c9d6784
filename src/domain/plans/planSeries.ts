import { addDays, type LocalDate } from '../dates/localDate';
import {
  getPlanTemplate,
  type Plan,
  type PlanSeries,
  type Recurrence,
  type SeriesVersion,
} from './plan';

/** Returns a version that repeats `plan` from its date. */
export function createVersion(plan: Plan, recurrence: Recurrence): SeriesVersion {
  return { ...getPlanTemplate(plan), ...recurrence, startDate: plan.date };
}

/** Returns all versions of `series`, oldest first. */
export function listVersions(series: PlanSeries): SeriesVersion[] {
  const { rule, weekdays, startDate, untilDate } = series;
  return [
    ...series.earlierVersions,
    { ...getPlanTemplate(series), rule, weekdays, startDate, untilDate },
  ];
}

/** Returns the versions of `series`, truncated so that none covers `date` or a later date. */
export function listVersionsBefore(series: PlanSeries, date: LocalDate): SeriesVersion[] {
  return listVersions(series)
    .filter(version => version.startDate < date)
    .map(version =>
      version.untilDate !== null && version.untilDate < date
        ? version
        : { ...version, untilDate: addDays(date, -1) },
    );
}

/** Returns `series` without `date` and later dates, or null if no version remains. */
export function endSeriesBefore(series: PlanSeries, date: LocalDate): PlanSeries | null {
  const earlierVersions = listVersionsBefore(series, date);
  const lastVersion = earlierVersions.pop();
  return lastVersion ? { ...series, ...lastVersion, earlierVersions } : null;
}

/** Returns the rule in effect on `date`, with the `untilDate` of the whole series. */
export function getRecurrence(series: PlanSeries, date: LocalDate): Recurrence {
  const { rule, weekdays } =
    series.earlierVersions.find(({ untilDate }) => untilDate !== null && date <= untilDate) ??
    series;
  return { rule, weekdays, untilDate: series.untilDate };
}

export function addException(series: PlanSeries, date: LocalDate): PlanSeries {
  return series.exceptions.includes(date)
    ? series
    : { ...series, exceptions: [...series.exceptions, date] };
}
