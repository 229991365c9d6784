import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { GoalMeter } from '../../../../components/organisms/GoalMeter';
import type { MinutesGoal } from '../../../../domain/goals/goal';
import { calculateGoalProgress } from '../../../../domain/goals/goalProgress';
import { useGoalContext } from '../../../../hooks/useGoalContext';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useGoalFormatter } from '../hooks/useGoalFormatter';
import { RecentResults } from './RecentResults';

export function MinutesGoalCard({ goal }: { goal: MinutesGoal }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const goalContext = useGoalContext();
  const formatGoal = useGoalFormatter();

  return (
    <Card>
      <CardHeader
        title={formatGoal({ ...goal, subjectId: null })}
        detail={t('common.edit')}
        link={{
          label: t('goals.editNamed', { name: formatGoal(goal) }),
          onPress: () => navigation.navigate('GoalEditor', { goalId: goal.id }),
        }}
      />
      <GoalMeter goal={goal} progress={calculateGoalProgress(goal, goalContext)} />
      <Divider />
      <RecentResults goal={goal} />
    </Card>
  );
}
