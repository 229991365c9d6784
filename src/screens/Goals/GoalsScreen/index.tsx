import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Text } from '../../../components/atoms/Text';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { GoalCountdown } from '../../../components/organisms/GoalCountdown';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { groupGoals, type DatedGoal } from '../../../domain/goals/goal';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { GoalButton } from './components/GoalButton';
import { MinutesGoalCard } from './components/MinutesGoalCard';
import { useGoalFormatter } from './hooks/useGoalFormatter';

export function GoalsScreen({ navigation }: StackScreenProps<'Goals'>) {
  const { t } = useLocale();
  const today = useToday();
  const goals = useAppData(data => data.goals);
  const formatGoal = useGoalFormatter();
  const { minutesGoals, upcomingGoals, passedGoals, pausedGoals } = groupGoals(goals, today);
  const handleAdd = () => navigation.navigate('GoalEditor');

  const renderCountdown = (goal: DatedGoal) => (
    <GoalButton key={goal.id} goalId={goal.id}>
      <GoalCountdown goal={goal} today={today} />
    </GoalButton>
  );

  return (
    <Screen
      title={t('goals.title')}
      onBack={navigation.goBack}
      actions={
        goals.length > 0 && (
          <IconButton icon={Plus} variant="primary" label={t('goals.add')} onPress={handleAdd} />
        )
      }
    >
      {goals.length === 0 && (
        <Card>
          <EmptyState icon={Target} message={t('goals.empty')}>
            <Button icon={Plus} label={t('goals.add')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      )}
      {minutesGoals.map(goal => (
        <MinutesGoalCard key={goal.id} goal={goal} />
      ))}
      {upcomingGoals.length > 0 && (
        <RowGroup title={t('goals.countdowns')}>{upcomingGoals.map(renderCountdown)}</RowGroup>
      )}
      {pausedGoals.length > 0 && (
        <RowGroup title={t('goals.paused')}>
          {pausedGoals.map(goal => (
            <GoalButton key={goal.id} goalId={goal.id}>
              <Row gap="md">
                <Icon source={Pause} color="textSecondary" />
                <Text>{formatGoal(goal)}</Text>
              </Row>
            </GoalButton>
          ))}
        </RowGroup>
      )}
      {passedGoals.length > 0 && (
        <RowGroup title={t('goals.pastDates')}>{passedGoals.map(renderCountdown)}</RowGroup>
      )}
    </Screen>
  );
}
