import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { PagedList } from '../../../../components/molecules/PagedList';
import { CountdownLink } from '../../../../components/organisms/CountdownLink';
import { MonthGrid } from '../../../../components/organisms/MonthGrid';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { groupBy } from '../../../../domain/collections/aggregate';
import { getMonthRange } from '../../../../domain/dates/dateRange';
import { getMonth, type LocalDate, type LocalMonth } from '../../../../domain/dates/localDate';
import { getDayTotal } from '../../../../domain/records/studyTotals';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { spacing } from '../../../../theme';
import { DayCell } from './DayCell';

interface MonthCardProps {
  month: LocalMonth;
  onStep(offset: -1 | 1): void;
}

export function MonthCard({ month, onStep }: MonthCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const records = useAppData(data => data.records);
  const getSubject = useSubjectLookup();
  const { startDate, endDate } = getMonthRange(month);
  const statusesByDate = groupBy(usePlanStatuses(startDate, endDate), ({ plan }) => plan.date);
  const countdowns = useCountdowns().filter(({ date }) => getMonth(date) === month);

  const renderDay = (date: LocalDate) => (
    <DayCell
      date={date}
      isToday={date === today}
      studiedMinutes={getDayTotal(records, date).totalMinutes}
      planColors={(statusesByDate.get(date) ?? []).map(
        ({ plan }) => getSubject(plan.subjectId).color,
      )}
      countdownLabels={countdowns
        .filter(countdown => countdown.date === date)
        .map(({ label }) => label)}
      onPress={() => navigation.navigate('DayReview', { date })}
    />
  );

  return (
    <Card gap="sm" style={styles.card}>
      <MonthGrid month={month} renderDay={renderDay} onStep={onStep} />
      <PagedList items={countdowns} initialCount={3}>
        {visibleCountdowns =>
          visibleCountdowns.map(countdown => (
            <CountdownLink key={countdown.id} countdown={countdown} showsDate />
          ))
        }
      </PagedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
