import { useAppData } from '../context/StoreContext';
import type { AnalysisScope } from '../domain/analysis/scope';
import { listBookTotals } from '../domain/books/bookSummary';

/** Returns the time and amount of each book that was studied in `scope`, longest first. */
export function useBookTotals({ countedRange, subjectId }: AnalysisScope) {
  const books = useAppData(data => data.books);
  // An amount depends on the book's earlier records, whatever their subject.
  const records = useAppData(data => data.records);

  return listBookTotals(
    books.filter(book => subjectId === null || book.subjectId === subjectId),
    records,
    countedRange,
  );
}
