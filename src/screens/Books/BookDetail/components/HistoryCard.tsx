import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { ListRow } from '../../../../components/molecules/ListRow';
import { useToday } from '../../../../context/TodayContext';
import type { UnitLabel } from '../../../../domain/books/book';
import { listLatestRecords, type BookProgress } from '../../../../domain/books/bookProgress';
import type { ReplayedRecord } from '../../../../domain/books/passReplay';
import { SESSION_RECORD_ID } from '../../../../domain/books/sessionRecord';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDetails } from '../../../../i18n/formatters';
import { styles } from '../styles';

const ROW_COUNT = 5;

function HistoryRow({ record, change, unitLabel }: ReplayedRecord & { unitLabel: UnitLabel }) {
  const { t, formatDuration, formatLabel, formatRelativeDate } = useLocale();
  const { formatRanges, formatReviewShare, formatUnits } = useBookFormatters();
  const navigation = useNavigation();
  const dateText = formatRelativeDate(record.date, useToday());
  const isSession = record.id === SESSION_RECORD_ID;
  const details = [
    isSession ? t('books.detail.timing') : formatDuration(record.minutes),
    record.note,
  ];
  const rangesText = formatRanges(change.ranges);

  return (
    <Touchable
      aria-label={formatLabel([dateText, formatUnits(change.statedUnits, unitLabel)])}
      accessibilityHint={formatLabel([rangesText, ...details])}
      onPress={() =>
        isSession
          ? navigation.navigate('Tabs', { screen: 'Timer' }, { pop: true })
          : navigation.navigate('RecordEditor', { recordId: record.id })
      }
      style={styles.historyRow}
    >
      <Row gap="md" align="flex-start">
        <Stack fill>
          <Text>{dateText}</Text>
          <Caption numberOfLines={3}>{formatDetails(details)}</Caption>
        </Stack>
        {change.ranges.length > 0 && (
          <Stack style={styles.historyRanges}>
            <Text preset="bodyStrong" align="right">
              {rangesText}
            </Text>
            <Caption align="right">{formatReviewShare(change)}</Caption>
          </Stack>
        )}
      </Row>
    </Touchable>
  );
}

/** The latest records of the pass. Renders nothing if it has none. */
export function HistoryCard({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { book, days } = progress;

  if (days.length === 0) {
    return null;
  }
  return (
    <Card gap="xs" style={styles.listCard}>
      <CardHeader title={t('books.detail.history')} />
      <DividedList>
        {listLatestRecords(progress, ROW_COUNT).map(replayed => (
          <HistoryRow key={replayed.record.id} {...replayed} unitLabel={book.unitLabel} />
        ))}
        <ListRow
          label={t('books.detail.allRecords')}
          onPress={() => navigation.navigate('History', { bookId: book.id })}
        />
      </DividedList>
    </Card>
  );
}
