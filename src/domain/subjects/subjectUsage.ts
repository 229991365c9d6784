import type { AppData } from '../appData';
import { getMonthLists, listAllItems } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { isGoalActive, type Goal } from '../goals/goal';
import type { PlanTemplate } from '../plans/plan';
import { endsBefore, listVersions } from '../plans/planSeries';

export function isSubjectReferenced(data: AppData, subjectId: string): boolean {
  const lists: (readonly { subjectId: string | null }[])[] = [
    data.timerSession ? [data.timerSession] : [],
    data.books,
    data.goals,
    data.testResults,
    data.planSeries.flatMap(listVersions),
    ...getMonthLists(data.records),
    ...getMonthLists(data.plans),
  ];
  return lists.some(list => list.some(entity => entity.subjectId === subjectId));
}

/** What is suppressed while a subject is archived. */
interface ArchiveEffects {
  goals: Goal[];
  /** The plans and series versions that have a reminder on `today` or later. */
  remindedPlans: PlanTemplate[];
}

export function getArchiveEffects(
  data: AppData,
  subjectId: string,
  today: LocalDate,
): ArchiveEffects {
  const upcomingPlans: PlanTemplate[] = [
    ...data.planSeries.flatMap(listVersions).filter(version => !endsBefore(version, today)),
    ...listAllItems(data.plans).filter(({ date, done }) => date >= today && !done),
  ];
  return {
    goals: data.goals.filter(goal => goal.subjectId === subjectId && isGoalActive(goal)),
    remindedPlans: upcomingPlans.filter(
      plan =>
        plan.subjectId === subjectId && plan.startTime !== null && plan.reminderOffsetMin !== null,
    ),
  };
}
