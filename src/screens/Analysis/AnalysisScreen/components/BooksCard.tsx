import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import { PagedList } from '../../../../components/molecules/PagedList';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { sumBy } from '../../../../domain/collections/aggregate';
import { useBookTotals } from '../../../../hooks/useBookTotals';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';

const INITIAL_ROW_COUNT = 6;

export function BooksCard({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const { formatUnits } = useBookFormatters();
  const getSubject = useSubjectLookup();
  const rows = useBookTotals(scope);
  const totalMinutes = sumBy(rows, row => row.minutes);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('books.analysis.title')} detail={formatDuration(totalMinutes)} />
      <PagedList items={rows} initialCount={INITIAL_ROW_COUNT}>
        {visibleRows =>
          visibleRows.map(({ book, minutes, units }) => (
            <MeterRow
              key={book.id}
              label={book.title}
              color={getSubject(book.subjectId).color}
              value={formatDuration(minutes)}
              detail={formatUnits(units, book.unitLabel)}
              progress={minutes / totalMinutes}
            />
          ))
        }
      </PagedList>
    </Card>
  );
}
