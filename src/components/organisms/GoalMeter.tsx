import type { MinutesGoal } from '../../domain/goals/goal';
import type { GoalProgress } from '../../domain/goals/goalProgress';
import { useSubjectLookup } from '../../hooks/useSubjectLookup';
import { useLocale } from '../../i18n/LocaleContext';
import { Caption } from '../atoms/Caption';
import { Stack } from '../atoms/Stack';
import { MeterRow } from '../molecules/MeterRow';

interface GoalMeterProps {
  goal: MinutesGoal;
  progress: GoalProgress;
}

/** The progress bar of a daily or weekly goal, and what is still needed. */
export function GoalMeter({ goal, progress }: GoalMeterProps) {
  const { t, formatDuration } = useLocale();
  const getSubject = useSubjectLookup();
  const subject = goal.subjectId === null ? undefined : getSubject(goal.subjectId);
  const periodName = t(`goals.currentPeriod.${goal.kind}`);
  const duration = formatDuration(progress.remainingMinutes);

  return (
    <Stack gap="xs">
      <MeterRow
        label={subject ? `${subject.name} · ${periodName}` : periodName}
        color={subject?.color}
        value={formatDuration(progress.doneMinutes)}
        detail={t('goals.ofTarget', { duration: formatDuration(progress.targetMinutes) })}
        progress={progress.ratio}
      />
      {progress.remainingMinutes === 0 ? (
        <Caption preset="captionStrong" color="success">
          {t('goals.reached')}
        </Caption>
      ) : (
        <Caption>
          {progress.remainingDayCount > 1
            ? t('goals.remainingPerDay', {
                duration,
                dailyDuration: formatDuration(progress.requiredDailyMinutes),
              })
            : t('goals.remainingToday', { duration })}
        </Caption>
      )}
    </Stack>
  );
}
