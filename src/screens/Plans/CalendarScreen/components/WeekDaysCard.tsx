import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { DividedList } from '../../../../components/molecules/DividedList';
import { listDates, type DateRange } from '../../../../domain/dates/dateRange';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { spacing } from '../../../../theme';
import { WeekDayRow } from './WeekDayRow';

export function WeekDaysCard({ week }: { week: DateRange }) {
  const statuses = usePlanStatuses(week.startDate, week.endDate);
  const countdowns = useCountdowns();

  return (
    <Card style={styles.card}>
      <DividedList>
        {listDates(week).map(date => (
          <WeekDayRow
            key={date}
            date={date}
            statuses={statuses.filter(({ plan }) => plan.date === date)}
            countdowns={countdowns.filter(countdown => countdown.date === date)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
