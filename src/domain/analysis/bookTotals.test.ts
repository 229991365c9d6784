import { buildRecordLists } from '../../../test/builders';
import { buildAnalysisScope } from '../../../test/builders/analysis';
import { buildBook, buildBookRecord } from '../../../test/builders/books';
import { listBookTotalsInScope } from './bookTotals';

describe('a book that moved from Math to English after its record', () => {
  const overridesList = [buildBookRecord({ subjectId: 'math', minutes: 30, unitCount: 12 })];
  const listTotals = subjectId =>
    listBookTotalsInScope(
      { books: [buildBook({ subjectId: 'english' })], records: buildRecordLists(overridesList) },
      buildAnalysisScope(overridesList, { subjectId }),
    );

  it('counts under Math', () => {
    expect(listTotals('math')).toMatchObject([{ minutes: 30, units: 12 }]);
  });

  it('is absent under English', () => {
    expect(listTotals('english')).toEqual([]);
  });
});
