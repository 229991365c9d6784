import { compareByDate } from '../collections/compare';
import { getChangedFields, indexById } from '../collections/entity';
import { getLaterDate } from '../dates/dateOrder';
import { addDays, type LocalDate } from '../dates/localDate';
import { getPlanTemplate, type Plan, type PlanSeries, type PlanTemplate } from './plan';
import { applyPlanChanges, type PlanChanges } from './planChanges';
import { getVersionOnDate } from './planSeries';
import { listPlans, type PlanData } from './planStatus';
import { isProtected, listStoredOccurrences } from './seriesEdits';

/** How far an endless series is compared after its last irregular date. */
const LOOKAHEAD_DAY_COUNT = 28;

export interface EditEffect {
  /** The edit replaces an `overwritten` date's own value; `kept` dates are protected from it. */
  kind: 'removed' | 'overwritten' | 'kept';
  /** Ascending, and never empty. */
  dates: LocalDate[];
  /** True if the effect continues after the last of `dates`. */
  isEndless: boolean;
}

function listChangedFields(original: PlanTemplate, edited: PlanTemplate): string[] {
  return Object.keys(getChangedFields(original, getPlanTemplate(edited)));
}

/** Returns what saving `changes` to `plan` for "All future" would do, by comparing its result. */
export function listEditEffects(
  data: PlanData,
  series: PlanSeries,
  plan: Plan,
  changes: PlanChanges,
): EditEffect[] {
  // Every week after this date is like the one before it, with or without the edit.
  const lastIrregularDate = [
    series.startDate,
    series.untilDate,
    changes.recurrence?.untilDate,
    ...series.exceptions,
    ...listStoredOccurrences(data, series, plan.date).map(({ date }) => date),
  ].reduce<LocalDate>(getLaterDate, plan.date);
  const range = { startDate: plan.date, endDate: addDays(lastIrregularDate, LOOKAHEAD_DAY_COUNT) };
  const occurrences = listPlans(data, range)
    .filter(({ seriesId }) => seriesId === series.id)
    .sort(compareByDate);
  const editedPlans = indexById(listPlans(applyPlanChanges(data, plan, changes, 'future'), range));

  function isOverwritten(occurrence: Plan): boolean {
    const ownFields = listChangedFields(getVersionOnDate(series, plan.date), occurrence);
    return listChangedFields(occurrence, editedPlans.get(occurrence.id) ?? occurrence).some(field =>
      ownFields.includes(field),
    );
  }

  function createEffect(kind: EditEffect['kind'], plans: Plan[]): EditEffect {
    const dates = [...new Set(plans.map(({ date }) => date))];
    return { kind, dates, isEndless: dates.some(date => date > lastIrregularDate) };
  }

  const removedPlans = occurrences.filter(({ id }) => !editedPlans.has(id));
  const otherPlans = occurrences.filter(({ id }) => id !== plan.id);
  const keptPlans = otherPlans.filter(other => isProtected(data, other));
  return [
    createEffect('removed', removedPlans),
    createEffect('overwritten', otherPlans.filter(isOverwritten)),
    createEffect('kept', keptPlans),
  ].filter(({ dates }) => dates.length > 0);
}
