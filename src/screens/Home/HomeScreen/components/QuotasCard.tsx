import { useTranslation } from 'react-i18next';
import { BookQuotasCard } from '../../../../components/organisms/BookQuotasCard';
import { useAppData } from '../../../../context/StoreContext';
import { listTodayQuotas } from '../../../../domain/books/bookSummary';
import { useBookQuotasCardProps } from '../../../../hooks/useBookQuotasCardProps';

export function QuotasCard() {
  const { t } = useTranslation();
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const cardProps = useBookQuotasCardProps();
  const quotas = listTodayQuotas(books, records, cardProps.today);

  return <BookQuotasCard title={t('books.quota.todayTitle')} quotas={quotas} {...cardProps} />;
}
