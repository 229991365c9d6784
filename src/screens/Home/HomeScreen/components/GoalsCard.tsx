import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { GoalCountdown } from '../../../../components/organisms/GoalCountdown';
import { GoalMeter } from '../../../../components/organisms/GoalMeter';
import { useAppData } from '../../../../context/StoreContext';
import { groupGoals } from '../../../../domain/goals/goal';
import { calculateGoalProgress } from '../../../../domain/goals/goalProgress';
import { useGoalContext } from '../../../../hooks/useGoalContext';
import { useLocale } from '../../../../i18n/LocaleContext';

export function GoalsCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const goals = useAppData(data => data.goals);
  const goalContext = useGoalContext();
  const { minutesGoals, upcomingGoals } = groupGoals(goals, goalContext.today);
  const [nearestGoal] = upcomingGoals;
  const handleOpen = () => navigation.navigate('Goals');

  if (minutesGoals.length === 0 && !nearestGoal) {
    return (
      <RowGroup>
        <ListRow
          icon={Target}
          label={t('goals.title')}
          description={t('home.noGoals')}
          onPress={handleOpen}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <CardHeader
        title={t('goals.title')}
        link={{ label: t('goals.title'), onPress: handleOpen }}
      />
      {minutesGoals.map(goal => (
        <GoalMeter key={goal.id} goal={goal} progress={calculateGoalProgress(goal, goalContext)} />
      ))}
      {nearestGoal && minutesGoals.length > 0 && <Divider />}
      {nearestGoal && <GoalCountdown goal={nearestGoal} today={goalContext.today} />}
    </Card>
  );
}
