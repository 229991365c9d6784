import { Screen } from '../../../components/templates/Screen';
import { useToday } from '../../../context/TodayContext';
import { addDays } from '../../../domain/dates/localDate';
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

  return (
    <Screen
      title={t('plans.review.title')}
      onBack={navigation.goBack}
      hero={
        <DayStepper
          date={date}
          onStep={offset => navigation.setParams({ date: addDays(date, offset) })}
        />
      }
    >
      <DayComparisonCard date={date} />
      <DayPlansCard date={date} />
      {date <= today && <DayRecordsCard date={date} />}
      <DayQuotasCard date={date} />
    </Screen>
  );
}
