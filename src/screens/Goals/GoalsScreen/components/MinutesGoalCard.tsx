import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Stack } from '../../../../components/atoms/Stack';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { GoalMeter } from '../../../../components/organisms/GoalMeter';
import { groupBy } from '../../../../domain/collections/aggregate';
import { listWeekdays } from '../../../../domain/dates/localDate';
import {
  getLatestGoalRule,
  getWeekdayTarget,
  type GoalRule,
  type MinutesGoal,
} from '../../../../domain/goals/goal';
import { useGoalFormatter } from '../../../../hooks/useGoalFormatter';
import { useWeekStart } from '../../../../hooks/useWeekStart';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import { RecentResults } from './RecentResults';

/** Names the weekdays that have a target of their own: `Wed: Rest day · Sat, Sun: 5h`. */
function WeekdayTargetSummary({ rule }: { rule: GoalRule }) {
  const { t, formatDuration, formatLabel, formatWeekday } = useLocale();
  const weekdaysByTarget = groupBy(listWeekdays(useWeekStart()), weekday =>
    getWeekdayTarget(rule, weekday),
  );
  weekdaysByTarget.delete(rule.targetMinutes);
  const parts = Array.from(weekdaysByTarget, ([minutes, weekdays]) =>
    t('goals.weekdayTargets.summary', {
      weekdays: formatLabel(weekdays.map(weekday => formatWeekday(weekday))),
      target: minutes > 0 ? formatDuration(minutes) : t('goals.restDay'),
    }),
  );

  return parts.length > 0 && <Caption>{formatDetails(parts)}</Caption>;
}

export const MinutesGoalCard = memo(function MinutesGoalCardContent({
  goal,
}: {
  goal: MinutesGoal;
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const formatGoal = useGoalFormatter();

  return (
    <Card>
      <Stack>
        <CardHeader
          title={formatGoal({ ...goal, subjectId: null })}
          detail={t('common.edit')}
          link={{
            label: t('goals.editNamed', { name: formatGoal(goal) }),
            onPress: () => navigation.navigate('GoalEditor', { goalId: goal.id }),
          }}
        />
        <WeekdayTargetSummary rule={getLatestGoalRule(goal)} />
      </Stack>
      <GoalMeter goal={goal} />
      <Divider />
      <RecentResults goal={goal} />
    </Card>
  );
});
