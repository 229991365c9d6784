import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { PagedList } from '../../../components/molecules/PagedList';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { useGoalGroups } from '../../../hooks/useGoalGroups';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { GoalGroup } from './components/GoalGroup';
import { MinutesGoalCard } from './components/MinutesGoalCard';

export function GoalsScreen({ navigation }: StackScreenProps<'Goals'>) {
  const { t } = useLocale();
  const hasGoals = useAppData(data => data.goals.length > 0);
  const groups = useGoalGroups();
  const handleAdd = () => navigation.navigate('GoalEditor');

  return (
    <Screen
      title={t('goals.title')}
      onBack={navigation.goBack}
      actions={
        hasGoals && (
          <IconButton icon={Plus} variant="primary" label={t('goals.add')} onPress={handleAdd} />
        )
      }
    >
      {!hasGoals && (
        <Card>
          <EmptyState icon={Target} message={t('goals.empty')}>
            <Button icon={Plus} label={t('goals.add')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      )}
      <PagedList items={groups.minutesGoals}>
        {goals => goals.map(goal => <MinutesGoalCard key={goal.id} goal={goal} />)}
      </PagedList>
      <GoalGroup title={t('goals.countdowns')} goals={groups.upcomingGoals} />
      <GoalGroup title={t('goals.paused')} goals={groups.pausedGoals} />
      <GoalGroup
        title={t('goals.suspended')}
        footnote={t('goals.suspendedHint')}
        goals={groups.suspendedGoals}
      />
      <GoalGroup title={t('goals.pastDates')} goals={groups.passedGoals} />
    </Screen>
  );
}
