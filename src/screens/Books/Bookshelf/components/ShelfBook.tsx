import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { Tone } from '../../../../components/atoms/tones';
import { getQuotaTone } from '../../../../components/molecules/quotaTone';
import { BookCover } from '../../../../components/organisms/BookCover';
import { useToday } from '../../../../context/TodayContext';
import { getPercentDone, type BookProgress } from '../../../../domain/books/bookProgress';
import { getTodayQuota } from '../../../../domain/books/bookSummary';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { createThemedStyles, radii, shadows, spacing } from '../../../../theme';

const RING_SIZE = 44;

interface ShelfBadge {
  /** Its part of the book's accessibility label. */
  label: string;
  /** The visible text, if it says more than `label`. */
  text?: string;
  tone: Tone;
}

export function ShelfBook({ progress, width }: { progress: BookProgress; width: number }) {
  const { t, formatLabel } = useLocale();
  const { formatRatio, formatUnits, formatNoQuotaReason } = useBookFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { book } = progress;
  const { color } = useSubjectLookup()(book.subjectId);
  const percent = getPercentDone(progress);
  const { quotaDay, incompleteDayCount } = getTodayQuota(progress, today);

  function getTodayBadge(): ShelfBadge {
    if (!quotaDay || progress.finishedAt) {
      return {
        label: formatNoQuotaReason(progress, today),
        tone: progress.finishedAt ? 'success' : 'neutral',
      };
    }
    const { state, done, required } = quotaDay;
    const tone = getQuotaTone(quotaDay, today);
    return state === 'done'
      ? { label: t('books.quota.states.done'), tone }
      : {
          label: formatRatio(done, required),
          text: t('books.shelf.todayQuota', {
            done,
            required: formatUnits(required, book.unitLabel),
          }),
          tone,
        };
  }

  const todayBadge = getTodayBadge();
  const badges = [todayBadge];
  if (incompleteDayCount && !progress.finishedAt) {
    badges.push({
      label: t('books.quota.incompleteCount', { count: incompleteDayCount }),
      tone: 'neutral',
    });
  }

  return (
    <Touchable
      aria-label={formatLabel([book.title, `${percent}%`, ...badges.map(badge => badge.label)])}
      accessibilityHint={todayBadge.text}
      onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
      style={{ width }}
    >
      <View style={styles.cover}>
        <BookCover book={book} width={width} bottomInset={RING_SIZE + spacing.xs} />
        <View aria-hidden style={styles.ring}>
          <ProgressRing
            label={t('books.progress')}
            progress={percent / 100}
            size={RING_SIZE}
            thickness={4}
            color={color}
          >
            <Text preset="badge" allowFontScaling={false}>{`${percent}%`}</Text>
          </ProgressRing>
        </View>
      </View>
      <Row wrap gap="xs" style={styles.badges}>
        {badges.map(({ label, text = label, tone }) => (
          <Badge key={label} label={text} tone={tone} />
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: { borderRadius: radii.sm, boxShadow: shadows.raised },
  ring: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  // The badges clear the shelf board, and may extend into the gap before the next book.
  badges: { marginTop: 14, marginRight: -10 },
}));
