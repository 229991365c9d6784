import { useDialogs } from '../../../../context/DialogContext';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { getPlanTitle } from '../../../../domain/plans/plan';
import type { Subject } from '../../../../domain/subjects/subject';
import { getArchiveEffects } from '../../../../domain/subjects/subjectUsage';
import { useGoalFormatter } from '../../../../hooks/useGoalFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';

/**
 * Returns a function that names the goals and reminders that archiving `subject` suppresses. It
 * resolves to true on confirmation, and without a dialog if there are none.
 */
export function useArchiveConfirmation(): (subject: Subject) => Promise<boolean> {
  const { t, formatLabel } = useLocale();
  const { requestChoice } = useDialogs();
  const store = useAppStore();
  const today = useToday();
  const formatGoal = useGoalFormatter();

  return async ({ id, name }) => {
    const data = store.getState();
    const { goals, remindedPlans } = getArchiveEffects(data, id, today);
    if (goals.length === 0 && remindedPlans.length === 0) {
      return true;
    }
    const goalNames = goals.map(goal => formatGoal({ ...goal, subjectId: null }));
    const planTitles = new Set(remindedPlans.map(plan => getPlanTitle(plan, data.books, name)));
    const lines = [
      t('subjects.archiveDialog.message'),
      goalNames.length > 0 &&
        t('subjects.archiveDialog.goals', {
          count: goalNames.length,
          names: formatLabel(goalNames),
        }),
      planTitles.size > 0 &&
        t('subjects.archiveDialog.reminders', { names: formatLabel([...planTitles]) }),
    ];
    const choice = await requestChoice({
      title: t('subjects.archiveDialog.title', { name }),
      message: lines.filter(Boolean).join('\n'),
      choices: [{ value: true, label: t('subjects.archiveDialog.confirmLabel') }],
    });
    return choice ?? false;
  };
}
