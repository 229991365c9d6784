import { TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildBook,
  buildBookPass,
  buildBookRecord,
  buildBookRecords,
} from '../../../test/builders/books';
import { groupByMonth } from '../collections/monthlyLists';
import { listBookTotals, listQuotasOnDate, listTodayQuotas } from './bookSummary';

const books = [buildBook()];
const buildRecords = unitsByDate => groupByMonth(buildBookRecords(unitsByDate));

it("keeps a book among today's quotas on the day that it is finished", () => {
  expect(listTodayQuotas(books, buildRecords({ [TODAY]: 300 }), TODAY)).toMatchObject([
    { quotaDay: { state: 'done' } },
  ]);
});

it("omits a book that was finished earlier from today's quotas", () => {
  expect(listTodayQuotas(books, buildRecords({ [YESTERDAY]: 300 }), TODAY)).toEqual([]);
});

it("keeps today's done quota when the next pass starts on the finish day", () => {
  const nextPass = buildBookPass({ id: 'calculus-2', startDate: TODAY, quotaStart: '2027-01-09' });
  const book = buildBook({ passes: [buildBookPass(), nextPass] });

  expect(listTodayQuotas([book], buildRecords({ [TODAY]: 300 }), TODAY)).toMatchObject([
    { quotaDay: { state: 'done' } },
  ]);
});

it('lists the past quota of a book that was finished later', () => {
  expect(listQuotasOnDate(books, buildRecords({ [TODAY]: 300 }), YESTERDAY, TODAY)).toMatchObject([
    { quotaDay: { done: 0, required: 10, state: 'incomplete' } },
  ]);
});

describe('listBookTotals', () => {
  const range = { startDate: '2026-12-31', endDate: YESTERDAY };

  it('sums only the dates of the range', () => {
    const records = buildRecords({ '2026-12-30': 1, '2026-12-31': 2, [YESTERDAY]: 4, [TODAY]: 8 });

    expect(listBookTotals(books, records, range)).toMatchObject([{ units: 6, minutes: 60 }]);
  });

  it("caps the units at the pass's total", () => {
    expect(listBookTotals(books, buildRecords({ [YESTERDAY]: 900 }), range)).toMatchObject([
      { units: 300 },
    ]);
  });

  it('orders the studied books by minutes', () => {
    const threeBooks = ['short', 'unread', 'long'].map(id => buildBook({ id }));
    const records = groupByMonth([
      buildBookRecord({ bookId: 'short', date: YESTERDAY, minutes: 10 }),
      buildBookRecord({ bookId: 'long', date: YESTERDAY, minutes: 90 }),
    ]);

    expect(listBookTotals(threeBooks, records, range).map(({ book }) => book.id)).toEqual([
      'long',
      'short',
    ]);
  });
});
