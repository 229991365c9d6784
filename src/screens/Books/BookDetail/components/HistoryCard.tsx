import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useToday } from '../../../../context/TodayContext';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { listLatestRecords } from '../../../../domain/books/passMonths';
import { sumAmounts } from '../../../../domain/books/progressEntry';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { styles } from '../styles';

const ROW_COUNT = 5;

/** The latest records of the pass. Renders nothing if it has none. */
export function HistoryCard({ progress: { book, months } }: { progress: BookProgress }) {
  const { t, formatDuration, formatRelativeDate } = useLocale();
  const { formatUnits } = useBookFormatters();
  const navigation = useNavigation();
  const today = useToday();

  if (months.length === 0) {
    return null;
  }
  return (
    <Card gap="xs" style={styles.listCard}>
      <CardHeader title={t('books.detail.history')} />
      <DividedList>
        {listLatestRecords(months, ROW_COUNT).map(record => (
          <ListRow
            key={record.id}
            label={formatRelativeDate(record.date, today)}
            description={formatDuration(record.minutes)}
            value={formatUnits(sumAmounts(record.progressEntries), book.unitLabel)}
            onPress={() => navigation.navigate('RecordEditor', { recordId: record.id })}
          />
        ))}
        <ListRow
          label={t('books.detail.allRecords')}
          onPress={() => navigation.navigate('History', { bookId: book.id })}
        />
      </DividedList>
    </Card>
  );
}
