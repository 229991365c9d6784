import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import { useAppData } from '../../../../context/StoreContext';
import { listBookTotals } from '../../../../domain/books/bookSummary';
import { sumBy } from '../../../../domain/collections/aggregate';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';

const COLLAPSED_ROW_COUNT = 6;

export function BooksCard({ range, subjectId }: { range: DateRange; subjectId: string | null }) {
  const { t, formatDuration } = useLocale();
  const { formatUnits } = useBookFormatters();
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const getSubject = useSubjectLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const subjectBooks = books.filter(book => subjectId === null || book.subjectId === subjectId);
  const rows = listBookTotals(subjectBooks, records, range);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const totalMinutes = sumBy(rows, row => row.minutes);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('books.analysis.title')} detail={formatDuration(totalMinutes)} />
      {visibleRows.map(({ book, minutes, units }) => (
        <MeterRow
          key={book.id}
          label={book.title}
          color={getSubject(book.subjectId).color}
          value={formatDuration(minutes)}
          detail={formatUnits(units, book.unitLabel)}
          progress={minutes / totalMinutes}
        />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          variant="link"
          label={t('books.analysis.showAll', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
