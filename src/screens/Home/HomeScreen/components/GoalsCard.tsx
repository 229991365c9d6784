import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { ListRow } from '../../../../components/molecules/ListRow';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { GoalCountdown } from '../../../../components/organisms/GoalCountdown';
import { GoalMeter } from '../../../../components/organisms/GoalMeter';
import { useToday } from '../../../../context/TodayContext';
import { listNearestCountdowns, type Countdown } from '../../../../domain/goals/countdowns';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { useGoalGroups } from '../../../../hooks/useGoalGroups';
import { useLocale } from '../../../../i18n/LocaleContext';

/** More exams than one school day holds. */
const INITIAL_COUNTDOWN_COUNT = 10;

export function GoalsCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { minutesGoals } = useGoalGroups();
  const countdowns = listNearestCountdowns(useCountdowns(), useToday());
  const handleOpen = () => navigation.navigate('Goals');
  const openEditor = ({ kind, id }: Countdown) =>
    kind === 'goal'
      ? navigation.navigate('GoalEditor', { goalId: id })
      : navigation.navigate('TestEditor', { testId: id });

  if (minutesGoals.length === 0 && countdowns.length === 0) {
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
      <PagedList items={minutesGoals}>
        {goals => goals.map(goal => <GoalMeter key={goal.id} goal={goal} />)}
      </PagedList>
      {minutesGoals.length > 0 && countdowns.length > 0 && <Divider />}
      <PagedList items={countdowns} initialCount={INITIAL_COUNTDOWN_COUNT}>
        {items =>
          items.map(countdown => (
            <Touchable key={countdown.id} onPress={() => openEditor(countdown)}>
              <GoalCountdown label={countdown.label} date={countdown.date} />
            </Touchable>
          ))
        }
      </PagedList>
    </Card>
  );
}
