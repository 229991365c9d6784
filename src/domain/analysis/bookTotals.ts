import type { AppData } from '../appData';
import { listBookTotals } from '../books/bookSummary';
import { groupBy } from '../collections/aggregate';
import { listItemsInRange } from '../collections/monthlyLists';
import { sumRecordMinutes } from '../records/studyRecord';
import type { AnalysisScope } from './scope';

/** Returns the time and amount of each book that was studied in `scope`, longest first. */
export function listBookTotalsInScope(
  { books, records }: Pick<AppData, 'books' | 'records'>,
  scope: AnalysisScope,
) {
  // An amount depends on the book's earlier records, whatever their subject.
  const totals = listBookTotals(books, records, scope.countedRange);
  if (scope.subjectId === null) {
    return totals;
  }
  // A record keeps its subject when its book moves to another one.
  const recordsByBookId = groupBy(
    listItemsInRange(scope.records, scope.countedRange),
    record => record.bookId,
  );
  return totals
    .map(total => ({
      ...total,
      minutes: sumRecordMinutes(recordsByBookId.get(total.book.id) ?? []),
    }))
    .filter(total => total.minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
}
