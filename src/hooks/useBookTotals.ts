import { useAppData } from '../context/StoreContext';
import { listBookTotalsInScope } from '../domain/analysis/bookTotals';
import type { AnalysisScope } from '../domain/analysis/scope';

export function useBookTotals(scope: AnalysisScope) {
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  return listBookTotalsInScope({ books, records }, scope);
}
