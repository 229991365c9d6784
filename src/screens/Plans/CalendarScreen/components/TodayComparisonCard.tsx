import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { ComparisonMeterList } from '../../../../components/organisms/ComparisonMeter';
import { useToday } from '../../../../context/TodayContext';
import { useDayComparisons } from '../../../../hooks/useDayComparisons';
import { useLocale } from '../../../../i18n/LocaleContext';

export function TodayComparisonCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const date = useToday();
  const comparisons = useDayComparisons(date);

  return (
    <Card>
      <CardHeader
        title={t('plans.calendar.todayTitle')}
        link={{
          label: t('plans.reviewToday'),
          onPress: () => navigation.navigate('DayReview', { date }),
        }}
      />
      <ComparisonMeterList comparisons={comparisons} />
      {comparisons.length === 0 && (
        <EmptyState icon={CalendarPlus} message={t('plans.calendar.todayEmpty')}>
          <Button
            label={t('plans.calendar.planToday')}
            onPress={() => navigation.navigate('PlanEditor', { date })}
          />
        </EmptyState>
      )}
    </Card>
  );
}
