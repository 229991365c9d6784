import {
  createId,
  findById,
  getChangedFields,
  removeById,
  upsertById,
} from '../collections/entity';
import type { LocalDate } from '../dates/localDate';
import { changeGoalRule, getLatestGoalRule, hasTargetBefore, type Goal } from './goal';
import type { GoalFormValues } from './goalForm';

function createGoal(values: GoalFormValues, today: LocalDate): Goal {
  if (values.kind === 'dated') {
    const { paused, ...fields } = values;
    return { ...fields, id: createId(), subjectId: null, active: !paused };
  }
  const { kind, subjectId, ...ruleFields } = values;
  return {
    id: createId(),
    kind,
    subjectId,
    rules: [{ ...ruleFields, effectiveDate: today, suspended: false }],
  };
}

/** `kind` and `subjectId` are not dated, so editing them in place would rescore the past. */
export function isReplacement(goal: Goal, edited: Pick<Goal, 'kind' | 'subjectId'>): boolean {
  return (
    goal.kind !== edited.kind || (goal.kind !== 'dated' && goal.subjectId !== edited.subjectId)
  );
}

/** Pauses `goal` from `today`, or removes it if it has no past to keep. */
function endGoal(goals: readonly Goal[], goal: Goal, today: LocalDate): Goal[] {
  return goal.kind !== 'dated' && hasTargetBefore(goal, today)
    ? upsertById(goals, changeGoalRule(goal, { paused: true }, today))
    : removeById(goals, goal.id);
}

/**
 * Returns `goals` after a save of the form that opened with `storedGoal`. Only the changed fields
 * apply, from `today`; no earlier date's target changes.
 */
export function applyGoalForm(
  goals: readonly Goal[],
  storedGoal: Goal | undefined,
  values: GoalFormValues,
  today: LocalDate,
): Goal[] {
  const editedGoal = createGoal(values, today);
  const currentGoal = findById(goals, storedGoal?.id);
  if (!storedGoal || !currentGoal) {
    return [...goals, editedGoal];
  }
  if (isReplacement(storedGoal, editedGoal)) {
    return [...endGoal(goals, currentGoal, today), editedGoal];
  }
  const updatedGoal =
    storedGoal.kind === 'dated' || editedGoal.kind === 'dated'
      ? { ...editedGoal, id: storedGoal.id, subjectId: storedGoal.subjectId }
      : changeGoalRule(storedGoal, getLatestGoalRule(editedGoal), today);
  return upsertById(
    goals,
    Object.assign({}, currentGoal, getChangedFields<Goal>(storedGoal, updatedGoal)),
  );
}
