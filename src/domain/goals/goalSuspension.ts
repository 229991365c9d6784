import type { AppData } from '../appData';
import type { LocalDate } from '../dates/localDate';
import { isSubjectArchived } from '../subjects/subject';
import { addGoalRule, getLatestGoalRule, type Goal, type MinutesGoal } from './goal';

/** The `effectiveDate` of a rule that applies once the goal's subject is restored. */
const PENDING_DATE = '9999-12-31';

function isGoalSuspended(goal: MinutesGoal): boolean {
  return getLatestGoalRule(goal).effectiveDate === PENDING_DATE;
}

/** Pauses `goal` from `today`. Its latest rule, with the student's own `paused`, becomes pending. */
function suspendGoal(goal: MinutesGoal, today: LocalDate): MinutesGoal {
  const rule = getLatestGoalRule(goal);
  const pausedGoal = addGoalRule(goal, { ...rule, paused: true, effectiveDate: today });
  return addGoalRule(pausedGoal, { ...rule, effectiveDate: PENDING_DATE });
}

function resumeGoal(goal: MinutesGoal, today: LocalDate): MinutesGoal {
  return addGoalRule(goal, { ...getLatestGoalRule(goal), effectiveDate: today });
}

/** From `today`, suspends the goals of archived subjects and resumes those of restored ones. */
export function syncGoalSuspensions(
  { goals, subjects }: Pick<AppData, 'goals' | 'subjects'>,
  today: LocalDate,
): Goal[] {
  return goals.map(goal => {
    const isArchived = isSubjectArchived(subjects, goal.subjectId);
    if (goal.kind === 'dated' || isGoalSuspended(goal) === isArchived) {
      return goal;
    }
    return isArchived ? suspendGoal(goal, today) : resumeGoal(goal, today);
  });
}
