import type { BookQuota } from '../../domain/books/bookSummary';
import { useLocale } from '../../i18n/LocaleContext';
import { Card } from '../atoms/Card';
import { CardHeader } from '../molecules/CardHeader';
import { DividedList } from '../molecules/DividedList';
import { BookQuotaRow } from './BookQuotaRow';

interface BookQuotasCardProps {
  title: string;
  quotas: readonly BookQuota[];
}

/** One date's quotas, a row for each book. Renders nothing if `quotas` is empty. */
export function BookQuotasCard({ title, quotas }: BookQuotasCardProps) {
  const { t } = useLocale();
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
        {quotas.map(quota => (
          <BookQuotaRow key={quota.progress.pass.id} {...quota} />
        ))}
      </DividedList>
    </Card>
  );
}
