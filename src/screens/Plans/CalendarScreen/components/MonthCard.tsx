import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { MonthGrid } from '../../../../components/organisms/MonthGrid';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { groupBy } from '../../../../domain/collections/aggregate';
import { getMonthRange } from '../../../../domain/dates/dateRange';
import { getMonth, type LocalDate, type LocalMonth } from '../../../../domain/dates/localDate';
import { getDayTotal } from '../../../../domain/records/studyTotals';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { DayCell } from './DayCell';

interface MonthCardProps {
  month: LocalMonth;
  onStep(offset: -1 | 1): void;
  onReturnToToday(): void;
}

export function MonthCard({ month, onStep, onReturnToToday }: MonthCardProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.records);
  const getSubject = useSubjectLookup();
  const { startDate, endDate } = getMonthRange(month);
  const statusesByDate = groupBy(usePlanStatuses(startDate, endDate), ({ plan }) => plan.date);

  const renderDay = (date: LocalDate) => (
    <DayCell
      date={date}
      isToday={date === today}
      studiedMinutes={getDayTotal(records, date).totalMinutes}
      planColors={(statusesByDate.get(date) ?? []).map(
        ({ plan }) => getSubject(plan.subjectId).color,
      )}
      onPress={() => navigation.navigate('DayReview', { date })}
    />
  );

  return (
    <Card gap="sm" style={styles.card}>
      <MonthGrid month={month} renderDay={renderDay} onStep={onStep} />
      {month !== getMonth(today) && (
        <Button
          variant="secondary"
          label={t('plans.calendar.backToToday')}
          onPress={onReturnToToday}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
