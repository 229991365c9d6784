import type { MinutesGoal } from '../../domain/goals/goal';
import { calculateGoalProgress, type GoalProgress } from '../../domain/goals/goalProgress';
import { useGoalContext } from '../../hooks/useGoalContext';
import { useSubjectLookup } from '../../hooks/useSubjectLookup';
import { useLocale } from '../../i18n/LocaleContext';
import { formatDetails } from '../../i18n/formatters';
import { Caption } from '../atoms/Caption';
import { Stack } from '../atoms/Stack';
import { MeterRow } from '../molecules/MeterRow';

function GoalStatus({ progress }: { progress: GoalProgress }) {
  const { t, formatDuration } = useLocale();
  if (progress.targetMinutes === 0) {
    return <Caption>{t('goals.noTargetToday')}</Caption>;
  }
  if (progress.remainingMinutes === 0) {
    return (
      <Caption preset="captionStrong" color="success">
        {t('goals.reached')}
      </Caption>
    );
  }
  const duration = formatDuration(progress.remainingMinutes);
  return (
    <Caption>
      {progress.remainingDayCount > 1
        ? t('goals.remainingPerDay', {
            duration,
            dailyDuration: formatDuration(progress.requiredDailyMinutes),
          })
        : t('goals.remainingToday', { duration })}
    </Caption>
  );
}

/** The progress bar of a daily or weekly goal, and what is still needed. */
export function GoalMeter({ goal }: { goal: MinutesGoal }) {
  const { t, formatDuration } = useLocale();
  const getSubject = useSubjectLookup();
  const progress = calculateGoalProgress(goal, useGoalContext());
  const { doneMinutes, targetMinutes, ratio } = progress;
  const subject = goal.subjectId === null ? undefined : getSubject(goal.subjectId);

  return (
    <Stack gap="xs">
      <MeterRow
        label={formatDetails([subject?.name, t(`goals.currentPeriod.${goal.kind}`)])}
        color={subject?.color}
        value={formatDuration(doneMinutes)}
        detail={
          targetMinutes > 0
            ? t('goals.ofTarget', { duration: formatDuration(targetMinutes) })
            : undefined
        }
        progress={ratio}
      />
      <GoalStatus progress={progress} />
    </Stack>
  );
}
