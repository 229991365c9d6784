import { BookQuotasCard } from '../../../../components/organisms/BookQuotasCard';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listTodayQuotas } from '../../../../domain/books/bookSummary';
import { useBookRecords } from '../../../../hooks/useBookRecords';
import { useLocale } from '../../../../i18n/LocaleContext';

export function QuotasCard() {
  const { t } = useLocale();
  const books = useAppData(data => data.books);
  const records = useBookRecords();
  const today = useToday();
  const quotas = listTodayQuotas(books, records, today);

  return <BookQuotasCard title={t('books.quota.todayTitle')} quotas={quotas} isOverview />;
}
