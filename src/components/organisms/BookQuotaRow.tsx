import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useToday } from '../../context/TodayContext';
import type { Book } from '../../domain/books/book';
import type { BookQuota } from '../../domain/books/bookSummary';
import { findNextRange } from '../../domain/books/coverage';
import { countMissingUnits, listRecentStates, type QuotaDay } from '../../domain/books/quotaDays';
import type { UnitRange } from '../../domain/books/unitRange';
import { useLocale } from '../../i18n/LocaleContext';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { spacing } from '../../theme';
import { Badge } from '../atoms/Badge';
import { Caption } from '../atoms/Caption';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { getQuotaTone } from '../molecules/quotaTone';
import { BookCover } from './BookCover';
import { QuotaMarks } from './QuotaMarks';

interface QuotaRowContentProps {
  book: Book;
  passId: string;
  quotaDay: QuotaDay | undefined;
  quotaText: string;
  nextRange?: UnitRange;
  recentStates?: readonly (QuotaDay['state'] | null)[];
  incompleteDayCount?: number;
}

function QuotaRowContent({
  book,
  passId,
  quotaDay,
  quotaText,
  nextRange,
  recentStates,
  incompleteDayCount,
}: QuotaRowContentProps) {
  const { t, formatLabel } = useLocale();
  const { formatRanges, formatQuotaState } = useBookFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { id: bookId, title } = book;
  const isDue = quotaDay?.date === today && quotaDay.state === 'upcoming';
  const nextText =
    isDue && nextRange ? t('books.quota.next', { range: formatRanges([nextRange]) }) : undefined;
  const incompleteText = incompleteDayCount
    ? t('books.quota.incompleteDays', { count: incompleteDayCount })
    : null;

  return (
    <Row>
      <Touchable
        aria-label={formatLabel([title, quotaText, incompleteText])}
        accessibilityHint={nextText}
        onPress={() => navigation.navigate('BookDetail', { bookId })}
        style={styles.target}
      >
        <BookCover book={book} width={30} />
        <Stack fill>
          <Text preset="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Row wrap style={styles.details}>
            <Caption>{quotaText}</Caption>
            {nextText !== undefined && <Caption color="text">{nextText}</Caption>}
          </Row>
          <Row wrap style={styles.history}>
            {recentStates?.some(Boolean) && <QuotaMarks states={recentStates} />}
            {incompleteDayCount ? (
              <Caption preset="axis">
                {t('books.quota.incompleteCount', { count: incompleteDayCount })}
              </Caption>
            ) : null}
          </Row>
        </Stack>
      </Touchable>
      {isDue ? (
        <IconButton
          icon={Plus}
          variant="soft"
          label={t('common.labelledValue', { label: t('books.logProgress'), value: title })}
          onPress={() => navigation.navigate('LogProgress', { bookId, passId })}
        />
      ) : (
        quotaDay && (
          <Badge label={formatQuotaState(quotaDay, today)} tone={getQuotaTone(quotaDay, today)} />
        )
      )}
    </Row>
  );
}

/** Any saved record gives every book a new `progress`, so the derived objects are compared by value. */
function hasSameProps(previous: QuotaRowContentProps, next: QuotaRowContentProps): boolean {
  return (
    previous.book === next.book &&
    previous.passId === next.passId &&
    previous.quotaText === next.quotaText &&
    previous.incompleteDayCount === next.incompleteDayCount &&
    shallow(previous.quotaDay, next.quotaDay) &&
    shallow(previous.nextRange, next.nextRange) &&
    shallow(previous.recentStates, next.recentStates)
  );
}

const MemoizedContent = memo(QuotaRowContent, hasSameProps);

export function BookQuotaRow({ quota, hasMarks }: { quota: BookQuota; hasMarks?: boolean }) {
  const { formatRatio, formatNoQuotaReason } = useBookFormatters();
  const today = useToday();
  const { progress, quotaDay, incompleteDayCount } = quota;
  const { book, pass, coverage } = progress;

  return (
    <MemoizedContent
      book={book}
      passId={pass.id}
      quotaDay={quotaDay}
      quotaText={
        quotaDay
          ? formatRatio(quotaDay.done, quotaDay.required, book.unitLabel)
          : formatNoQuotaReason(progress, today)
      }
      nextRange={findNextRange(coverage, countMissingUnits(quotaDay))}
      recentStates={hasMarks ? listRecentStates(progress, today) : undefined}
      incompleteDayCount={incompleteDayCount}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { rowGap: 0 },
  history: { rowGap: 2, marginTop: 2 },
});
