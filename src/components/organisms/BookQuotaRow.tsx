import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useToday } from '../../context/TodayContext';
import type { BookQuota } from '../../domain/books/bookSummary';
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

export function BookQuotaRow({ progress, quotaDay, incompleteDayCount }: BookQuota) {
  const { t, formatLabel } = useLocale();
  const { formatRatio, formatQuotaState, formatNoQuotaReason } = useBookFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { id: bookId, title, unitLabel } = progress.book;
  const isDue = quotaDay?.date === today && quotaDay.state === 'upcoming';
  const quotaText = quotaDay
    ? formatRatio(quotaDay.done, quotaDay.required, unitLabel)
    : formatNoQuotaReason(progress, today);
  const incompleteText = incompleteDayCount
    ? t('books.quota.incompleteDays', { count: incompleteDayCount })
    : null;

  return (
    <Row>
      <Touchable
        aria-label={formatLabel([title, quotaText, incompleteText])}
        onPress={() => navigation.navigate('BookDetail', { bookId })}
        style={styles.target}
      >
        <Row gap="md">
          <BookCover book={progress.book} width={30} />
          <Stack fill>
            <Text preset="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Row wrap style={styles.details}>
              <Caption>{quotaText}</Caption>
              {incompleteText !== null && <Caption color="danger">{incompleteText}</Caption>}
            </Row>
          </Stack>
        </Row>
      </Touchable>
      {isDue ? (
        <IconButton
          icon={Plus}
          variant="soft"
          label={t('common.labelledValue', { label: t('books.logProgress'), value: title })}
          onPress={() => navigation.navigate('LogProgress', { bookId })}
        />
      ) : (
        quotaDay && (
          <Badge label={formatQuotaState(quotaDay, today)} tone={getQuotaTone(quotaDay, today)} />
        )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingVertical: spacing.sm },
  details: { rowGap: 0 },
});
