import { StyleSheet, View } from 'react-native';
import type { QuotaDay } from '../../domain/books/quotaDays';
import type { LocalDate } from '../../domain/dates/localDate';
import { useLocale } from '../../i18n/LocaleContext';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { spacing } from '../../theme';
import { Badge } from '../atoms/Badge';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';
import { SplitRow } from '../atoms/SplitRow';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { getQuotaTone } from '../molecules/quotaTone';

interface QuotaDayRowProps {
  quotaDay: QuotaDay;
  today: LocalDate;
  /** The row is a button unless its date is after `today`. */
  onLog(date: LocalDate): void;
}

export function QuotaDayRow({ quotaDay, today, onLog }: QuotaDayRowProps) {
  const { t, formatRelativeDate, formatLabel } = useLocale();
  const { formatRatio, formatQuotaState } = useBookFormatters();
  const { date, done, required } = quotaDay;
  const dateText = formatRelativeDate(date, today);
  const unitsText = date > today ? String(required) : formatRatio(done, required);
  const stateText = formatQuotaState(quotaDay, today);
  const label = formatLabel([dateText, unitsText, stateText]);

  const content = (
    <Stack justify="center" style={styles.row}>
      <SplitRow
        trailing={
          <Row>
            <Caption>{unitsText}</Caption>
            <Stack align="flex-end" style={styles.state}>
              <Badge label={stateText} tone={getQuotaTone(quotaDay, today)} />
            </Stack>
          </Row>
        }
      >
        <Text preset={date === today ? 'bodyStrong' : 'body'} fill>
          {dateText}
        </Text>
      </SplitRow>
    </Stack>
  );

  return date <= today ? (
    <Touchable
      aria-label={label}
      accessibilityHint={t('books.logProgress')}
      onPress={() => onLog(date)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.xs },
  // The width of the longest badge, which aligns the figures of all rows.
  state: { minWidth: 82 },
});
