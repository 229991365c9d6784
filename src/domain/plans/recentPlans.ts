import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { hasChangedFields, indexById } from '../collections/entity';
import { listItemsInRange } from '../collections/monthlyLists';
import { addDays, type LocalDate } from '../dates/localDate';
import { isPlusActive } from '../entitlement/entitlement';
import { listSelectableSubjects } from '../subjects/subject';
import { createDefaultTemplate, getPlanTemplate, type PlanTemplate } from './plan';

const MAX_TEMPLATE_COUNT = 6;
const SEARCH_DAY_COUNT = 60;

/** False for the plan that choosing its subject already gives. */
function isCustomized(template: PlanTemplate): boolean {
  return hasChangedFields(createDefaultTemplate(template.subjectId), template);
}

/**
 * Returns the distinct single plans around `date` that are worth planning again, latest month and
 * latest addition first. They have a reminder only while Plus is active.
 */
export function listRecentTemplates(data: AppData, date: LocalDate, nowMs: number): PlanTemplate[] {
  const plans = listItemsInRange(data.plans, {
    startDate: addDays(date, -SEARCH_DAY_COUNT),
    endDate: addDays(date, SEARCH_DAY_COUNT),
  }).filter(plan => plan.seriesId === null);
  const remainderIds = new Set(plans.map(plan => plan.remainderPlanId));
  const activeSubjects = indexById(listSelectableSubjects(data.subjects));
  const isPlus = isPlusActive(data.settings, nowMs);

  const templates = plans
    .filter(plan => activeSubjects.has(plan.subjectId) && !remainderIds.has(plan.id))
    .map(plan => getPlanTemplate(isPlus ? plan : { ...plan, reminderOffsetMin: null }))
    .filter(isCustomized)
    .reverse();
  const groups = groupBy(templates, template =>
    JSON.stringify({ ...template, reminderOffsetMin: null }),
  );
  return [...groups.values()].slice(0, MAX_TEMPLATE_COUNT).flatMap(group => group.slice(0, 1));
}
