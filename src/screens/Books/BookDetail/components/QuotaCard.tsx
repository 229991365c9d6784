import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { ListRow } from '../../../../components/molecules/ListRow';
import { QuotaDayRow } from '../../../../components/organisms/QuotaDayRow';
import { useToday } from '../../../../context/TodayContext';
import { getPassEndDate, type BookProgress } from '../../../../domain/books/bookProgress';
import { countIncompleteDays, listQuotaHistory } from '../../../../domain/books/quotaDays';
import { getLatestRule, hasAnyQuota } from '../../../../domain/books/quotaRules';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../../../../domain/dates/timeUnits';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { styles } from '../styles';

const ROW_COUNT = 5;

export function QuotaCard({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const { formatUnits } = useBookFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const { book, pass } = progress;

  if (!hasAnyQuota(pass)) {
    return getPassEndDate(progress) ? null : (
      <Card>
        <CardHeader title={t('books.quota.title')} />
        <Caption>{t('books.quota.noneHint')}</Caption>
        <Button
          variant="secondary"
          label={t('books.quota.set')}
          onPress={() => navigation.navigate('BookEditor', { bookId: book.id })}
        />
      </Card>
    );
  }

  const { dailyQuota } = getLatestRule(pass);
  const quotaDays = listQuotaHistory(progress, today, ROW_COUNT * DAYS_PER_WEEK);
  const incompleteDayCount = countIncompleteDays(progress, today);
  const handleLog = (date: LocalDate) =>
    navigation.navigate('LogProgress', { bookId: book.id, passId: pass.id, date });

  return (
    <Card gap="xs" style={styles.listCard}>
      <CardHeader
        title={t('books.quota.title')}
        detail={dailyQuota ? formatUnits(dailyQuota, book.unitLabel) : t('books.quota.none')}
      />
      <DividedList>
        {quotaDays.slice(0, ROW_COUNT).map(quotaDay => (
          <QuotaDayRow key={quotaDay.date} quotaDay={quotaDay} today={today} onLog={handleLog} />
        ))}
        <ListRow
          label={t('books.quota.history')}
          value={
            incompleteDayCount > 0
              ? t('books.quota.incompleteCount', { count: incompleteDayCount })
              : undefined
          }
          onPress={() => navigation.navigate('BookQuotaDays', { bookId: book.id, passId: pass.id })}
        />
      </DividedList>
    </Card>
  );
}
