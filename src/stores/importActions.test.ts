import { createStore } from 'zustand';
import { buildAppData } from '../../test/builders';
import { buildBook, buildBookRecord } from '../../test/builders/books';
import { listPassProgress } from '../domain/books/bookProgress';
import { countIncompleteDays } from '../domain/books/quotaDays';
import { createRecordId } from '../domain/import/importIds';
import { undoImport } from './importActions';

it('counts only the date of the removed record as incomplete in a pass that an undo reopens', () => {
  jest.useFakeTimers({ now: new Date('2027-03-20T12:00') });
  const book = buildBook({ pass: { totalUnits: 10, quotaStart: '2027-03-01' } });
  const record = buildBookRecord({ id: createRecordId(1, 0), date: '2027-03-01', unitCount: 10 });
  const store = createStore(() => buildAppData({ books: [book], records: [record] }));

  undoImport(store, 1);

  const [progress] = listPassProgress(store.getState().books, store.getState().records);
  expect(progress.unitsDone).toBe(0);
  expect(countIncompleteDays(progress, '2027-03-20')).toBe(1);
});
