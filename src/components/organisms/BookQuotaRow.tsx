import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BookQuota } from '../../domain/books/bookSummary';
import type { LocalDate } from '../../domain/dates/localDate';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { useFormatters } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { Badge } from '../atoms/Badge';
import { Caption } from '../atoms/Caption';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { BookCover, type BookCoverSource } from '../molecules/BookCover';
import { getQuotaTone } from '../molecules/quotaTone';

interface BookQuotaRowProps extends BookQuota {
  cover: BookCoverSource;
  today: LocalDate;
  onOpen(): void;
  /** Offered in place of the badge while the quota of `today` is unmet. */
  onLog(): void;
}

export function BookQuotaRow({
  progress,
  cover,
  quotaDay,
  incompleteDayCount,
  today,
  onOpen,
  onLog,
}: BookQuotaRowProps) {
  const { t } = useTranslation();
  const { formatLabel } = useFormatters();
  const { formatRatio, formatQuotaState, formatNoQuotaReason } = useBookFormatters();
  const { title, unitLabel } = progress.book;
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
        onPress={onOpen}
        style={styles.target}
      >
        <Row gap="md">
          <BookCover {...cover} width={30} />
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
          onPress={onLog}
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
