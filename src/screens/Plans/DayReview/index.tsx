import { Deferred } from '../../../components/atoms/Deferred';
import { Screen } from '../../../components/templates/Screen';
import { useToday } from '../../../context/TodayContext';
import { addDays } from '../../../domain/dates/localDate';
import { usePlanStatuses } from '../../../hooks/usePlanStatuses';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { DayComparisonCard } from './components/DayComparisonCard';
import { DayPlansCard } from './components/DayPlansCard';
import { DayQuotasCard } from './components/DayQuotasCard';
import { DayRecordsCard } from './components/DayRecordsCard';
import { DayStepper } from './components/DayStepper';

export function DayReview({ route, navigation }: StackScreenProps<'DayReview'>) {
  const { t } = useLocale();
  const today = useToday();
  const { date } = route.params;
  const statuses = usePlanStatuses(date);
  const isFuture = date > today;
  const plansCard = <DayPlansCard key={`plans-${date}`} date={date} statuses={statuses} />;
  const recordsCard = !isFuture && <DayRecordsCard key={`records-${date}`} date={date} />;

  return (
    <Screen
      title={t(isFuture ? 'plans.review.futureTitle' : 'plans.review.title')}
      onBack={navigation.goBack}
      hero={
        <DayStepper
          date={date}
          onStep={offset => navigation.setParams({ date: addDays(date, offset) })}
        />
      }
    >
      <DayComparisonCard date={date} />
      {statuses.length > 0 ? [plansCard, recordsCard] : [recordsCard, plansCard]}
      <Deferred>
        <DayQuotasCard date={date} />
      </Deferred>
    </Screen>
  );
}
