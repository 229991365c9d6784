import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useAppStore } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { useToday } from '../../../../context/TodayContext';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { getFirstOpenDate } from '../../../../domain/books/quotaDays';
import { findCatchUpQuota } from '../../../../domain/books/quotaSuggestion';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { changeQuota, updatePass } from '../../../../stores/bookActions';
import { createThemedStyles, radii, spacing } from '../../../../theme';

/** Offers the quota that the finish-by date needs. Renders nothing while the current one suffices. */
export function CatchUpOffer({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const { formatUnits, formatShortDate } = useBookFormatters();
  const styles = useStyles();
  const store = useAppStore();
  const showToast = useToast();
  const today = useToday();
  const {
    book: { unitLabel },
    pass: { id: passId, quotaRules, finishByDate },
  } = progress;
  const dailyQuota = findCatchUpQuota(progress, today);

  if (dailyQuota === null || finishByDate === null) {
    return null;
  }

  const handleAccept = () => {
    const isTodayOpen = getFirstOpenDate(progress, today) === today;
    changeQuota(store, progress, { dailyQuota }, today);
    showToast({
      message: t(isTodayOpen ? 'books.catchUp.changed' : 'books.catchUp.changedFromTomorrow', {
        units: formatUnits(dailyQuota, unitLabel),
      }),
      action: { label: t('common.undo'), onPress: () => updatePass(store, passId, { quotaRules }) },
    });
  };

  return (
    <Row wrap justify="flex-end" style={styles.offer}>
      <Text preset="caption" style={styles.message}>
        {t('books.catchUp.offer', {
          units: t(`books.units.${unitLabel}.newCount`, { count: dailyQuota }),
          date: formatShortDate(finishByDate, today),
        })}
      </Text>
      <Button variant="soft" label={t('books.catchUp.accept')} onPress={handleAccept} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  offer: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.muted },
  message: { flexGrow: 1, flexBasis: 112 },
}));
