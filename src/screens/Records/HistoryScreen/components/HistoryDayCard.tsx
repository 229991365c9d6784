import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { useToday } from '../../../../context/TodayContext';
import type { HistoryDay } from '../../../../domain/records/history';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { HistoryRow } from './HistoryRow';

export const HistoryDayCard = memo(function HistoryDayCardContent({ day }: { day: HistoryDay }) {
  const { t, formatDuration, formatRelativeDate } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const title = formatRelativeDate(day.date, today);
  const total = formatDuration(day.totalMinutes);

  return (
    <Card gap="sm" style={styles.card}>
      <CardHeader
        title={title}
        detail={total}
        link={{
          label: t('common.labelledValue', { label: title, value: total }),
          onPress: () => navigation.navigate('DayReview', { date: day.date }),
        }}
      />
      <DividedList>
        {day.records.map(record => (
          <HistoryRow key={record.id} record={record} />
        ))}
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingBottom: spacing.sm },
});
