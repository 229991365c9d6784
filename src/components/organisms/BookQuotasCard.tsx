import { useTranslation } from 'react-i18next';
import type { Book } from '../../domain/books/book';
import type { BookQuota } from '../../domain/books/bookSummary';
import type { LocalDate } from '../../domain/dates/localDate';
import { Card } from '../atoms/Card';
import type { BookCoverSource } from '../molecules/BookCover';
import { CardHeader } from '../molecules/CardHeader';
import { DividedList } from '../molecules/DividedList';
import { BookQuotaRow } from './BookQuotaRow';

interface BookQuotasCardProps {
  title: string;
  quotas: readonly BookQuota[];
  today: LocalDate;
  getCover(book: Book): BookCoverSource;
  onOpen(bookId: string): void;
  onLog(bookId: string): void;
}

/** One date's quotas, a row for each book. Renders nothing if `quotas` is empty. */
export function BookQuotasCard({
  title,
  quotas,
  today,
  getCover,
  onOpen,
  onLog,
}: BookQuotasCardProps) {
  const { t } = useTranslation();
  const total = quotas.filter(({ quotaDay }) => quotaDay).length;
  const done = quotas.filter(({ quotaDay }) => quotaDay?.state === 'done').length;

  if (quotas.length === 0) {
    return null;
  }
  return (
    <Card gap="xs">
      <CardHeader
        title={title}
        detail={total > 0 ? t('books.quota.doneCount', { done, total }) : undefined}
      />
      <DividedList>
        {quotas.map(quota => {
          const { book, pass } = quota.progress;
          return (
            <BookQuotaRow
              key={pass.id}
              {...quota}
              cover={getCover(book)}
              today={today}
              onOpen={() => onOpen(book.id)}
              onLog={() => onLog(book.id)}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
