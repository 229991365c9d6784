import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { ListRow } from '../../../../components/molecules/ListRow';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { PlanRow } from '../../../../components/organisms/PlanRow';
import { useToday } from '../../../../context/TodayContext';
import { countPlans } from '../../../../domain/plans/planStatus';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useLocale } from '../../../../i18n/LocaleContext';

export function PlansCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const statuses = usePlanStatuses(today);

  if (statuses.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={CalendarPlus}
          label={t('plans.calendar.planToday')}
          description={t('plans.todayEmpty')}
          onPress={() => navigation.navigate('PlanEditor', { date: today })}
        />
      </RowGroup>
    );
  }
  return (
    <Card gap="sm">
      <CardHeader
        title={t('plans.todayTitle')}
        detail={t('plans.doneCount', countPlans(statuses))}
        link={{
          label: t('plans.reviewToday'),
          onPress: () => navigation.navigate('DayReview', { date: today }),
        }}
      />
      <PagedList items={statuses}>
        {visibleStatuses => (
          <DividedList>
            {visibleStatuses.map(status => (
              <PlanRow key={status.plan.id} status={status} />
            ))}
          </DividedList>
        )}
      </PagedList>
    </Card>
  );
}
