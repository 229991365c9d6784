import { BookQuotasCard } from '../../../../components/organisms/BookQuotasCard';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listQuotasOnDate } from '../../../../domain/books/bookSummary';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useBookRecords } from '../../../../hooks/useBookRecords';
import { useLocale } from '../../../../i18n/LocaleContext';

export function DayQuotasCard({ date }: { date: LocalDate }) {
  const { t } = useLocale();
  const books = useAppData(data => data.books);
  const records = useBookRecords();
  const today = useToday();
  const quotas = listQuotasOnDate(books, records, date, today);

  return <BookQuotasCard title={t('books.quota.dayTitle')} quotas={quotas} />;
}
