import type { AppData } from '../appData';
import type { LocalDate } from '../dates/localDate';
import { isSubjectArchived } from '../subjects/subject';
import { changeGoalRule, type Goal } from './goal';

/** From `today`, suspends the goals of archived subjects and resumes those of restored ones. */
export function syncGoalSuspensions(
  { goals, subjects }: Pick<AppData, 'goals' | 'subjects'>,
  today: LocalDate,
): Goal[] {
  return goals.map(goal =>
    goal.kind === 'dated'
      ? goal
      : changeGoalRule(goal, { suspended: isSubjectArchived(subjects, goal.subjectId) }, today),
  );
}
