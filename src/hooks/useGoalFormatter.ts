import { getLatestGoalRule, type Goal } from '../domain/goals/goal';
import { useLocale } from '../i18n/LocaleContext';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns a function that names a goal: `3h a day`, `Math · 7h a week` or its label. */
export function useGoalFormatter(): (goal: Goal) => string {
  const { t, formatDuration } = useLocale();
  const getSubject = useSubjectLookup();

  return goal => {
    if (goal.kind === 'dated') {
      return goal.label;
    }
    const target = t(`goals.target.${goal.kind}`, {
      duration: formatDuration(getLatestGoalRule(goal).targetMinutes),
    });
    return goal.subjectId === null ? target : `${getSubject(goal.subjectId).name} · ${target}`;
  };
}
