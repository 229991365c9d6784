import { createId, hasChangedFields } from '../collections/entity';
import { getEarlierDate, getLaterDate } from '../dates/dateOrder';
import { addDays, getWeekday, type LocalDate, type Weekday } from '../dates/localDate';
import {
  getPlanTemplate,
  type Plan,
  type PlanSeries,
  type Recurrence,
  type SeriesVersion,
} from './plan';

export function includesWeekday({ rule, weekdays }: Recurrence, weekday: Weekday): boolean {
  return rule === 'daily' || weekdays.includes(weekday);
}

export function endsBefore({ untilDate }: Recurrence, date: LocalDate): boolean {
  return untilDate !== null && untilDate < date;
}

/** Returns the one representation of a rule, so that equivalent rules are equal by value. */
export function normalizeRecurrence({ rule, weekdays, untilDate }: Recurrence): Recurrence {
  return { rule, weekdays: rule === 'weekly' ? [...weekdays].sort() : [], untilDate };
}

/** Returns a series that repeats `plan` from its date. */
export function createSeries(plan: Plan, recurrence: Recurrence): PlanSeries {
  return {
    ...getPlanTemplate(plan),
    ...recurrence,
    id: createId(),
    startDate: plan.date,
    exceptions: [],
    earlierVersions: [],
  };
}

function getLastVersion(series: PlanSeries): SeriesVersion {
  const { rule, weekdays, startDate, untilDate } = series;
  return { ...getPlanTemplate(series), rule, weekdays, startDate, untilDate };
}

/** Returns all versions of `series`, oldest first. */
export function listVersions(series: PlanSeries): SeriesVersion[] {
  return [...series.earlierVersions, getLastVersion(series)];
}

/** Returns the first version that has not ended by `date`, or else the last. */
export function getVersionOnDate(series: PlanSeries, date: LocalDate): SeriesVersion {
  return series.earlierVersions.find(version => !endsBefore(version, date)) ?? series;
}

/** Returns the rule in effect on `date`, with the `untilDate` of the whole series. */
export function getRecurrence(series: PlanSeries, date: LocalDate): Recurrence {
  return normalizeRecurrence({ ...getVersionOnDate(series, date), untilDate: series.untilDate });
}

/** True if a rule of `series` includes `date`, whether or not that date is an exception. */
export function includesDate(series: PlanSeries, date: LocalDate): boolean {
  const version = getVersionOnDate(series, date);
  return (
    version.startDate <= date &&
    !endsBefore(version, date) &&
    includesWeekday(version, getWeekday(date))
  );
}

function truncateVersions(versions: SeriesVersion[], endDate: LocalDate): SeriesVersion[] {
  return versions
    .filter(version => version.startDate <= endDate)
    .map(version => ({ ...version, untilDate: getEarlierDate(endDate, version.untilDate) }));
}

/** Appends `version`, or extends the last of `versions` if `version` only continues it. */
function appendVersion(versions: SeriesVersion[], version: SeriesVersion): SeriesVersion[] {
  const previous = versions.at(-1);
  const { startDate, untilDate, ...fields } = version;
  const isContinuation =
    previous?.untilDate === addDays(startDate, -1) &&
    !hasChangedFields<typeof fields>(previous, fields);
  return isContinuation
    ? [...versions.slice(0, -1), { ...previous, untilDate }]
    : [...versions, version];
}

function replaceVersions(series: PlanSeries, versions: SeriesVersion[]): PlanSeries | null {
  const earlierVersions = versions.reduce(appendVersion, []);
  const lastVersion = earlierVersions.pop();
  return lastVersion ? { ...series, ...lastVersion, earlierVersions } : null;
}

/** Returns `series` without `date` and later dates, or null if no version remains. */
export function endSeriesBefore(series: PlanSeries, date: LocalDate): PlanSeries | null {
  return replaceVersions(series, truncateVersions(listVersions(series), addDays(date, -1)));
}

/**
 * Applies `editVersion` from `date` on, and ends the series on `untilDate`. Returns null if no
 * version remains.
 */
export function editVersionsFrom(
  series: PlanSeries,
  date: LocalDate,
  untilDate: LocalDate | null,
  editVersion: (version: SeriesVersion) => SeriesVersion,
): PlanSeries | null {
  const laterVersions = [...series.earlierVersions, { ...getLastVersion(series), untilDate }]
    .filter(version => !endsBefore(version, date))
    .map(version => editVersion({ ...version, startDate: getLaterDate(version.startDate, date) }));
  return replaceVersions(series, [
    ...truncateVersions(listVersions(series), addDays(date, -1)),
    ...(untilDate ? truncateVersions(laterVersions, untilDate) : laterVersions),
  ]);
}

export function addException(series: PlanSeries, date: LocalDate): PlanSeries {
  return series.exceptions.includes(date)
    ? series
    : { ...series, exceptions: [...series.exceptions, date] };
}
