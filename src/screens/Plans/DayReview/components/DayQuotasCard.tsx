import { useTranslation } from 'react-i18next';
import { BookQuotasCard } from '../../../../components/organisms/BookQuotasCard';
import { useAppData } from '../../../../context/StoreContext';
import { listQuotasOnDate } from '../../../../domain/books/bookSummary';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useBookQuotasCardProps } from '../../../../hooks/useBookQuotasCardProps';

export function DayQuotasCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const cardProps = useBookQuotasCardProps();
  const quotas = listQuotasOnDate(books, records, date, cardProps.today);

  return <BookQuotasCard title={t('books.quota.dayTitle')} quotas={quotas} {...cardProps} />;
}
