import { ENGLISH, MATH, TODAY, YESTERDAY } from '../../../test/builders';
import {
  buildBook,
  buildBookPass,
  buildBookProgress,
  buildBookRecord,
} from '../../../test/builders/books';
import { groupByMonth } from '../collections/monthlyLists';
import {
  getPassEndDate,
  getPercentDone,
  listPassProgress,
  listSelectableBooks,
} from './bookProgress';

it('finishes on the date that reaches the total, across months', () => {
  const unitsByDate = { '2026-11-30': 10, '2026-12-05': 15, '2026-12-06': 5, [TODAY]: 5 };

  expect(buildBookProgress({ totalUnits: 30 }, unitsByDate).finishedAt).toBe('2026-12-06');
});

it('reports 99% for 299 of 300', () => {
  expect(getPercentDone(buildBookProgress({ initialUnits: 299 }))).toBe(99);
});

describe('a book with two passes', () => {
  const passes = [
    buildBookPass({ quotaStart: '2027-01-01' }),
    buildBookPass({ id: 'calculus-2', quotaStart: TODAY }),
  ];
  const listPasses = unitCount =>
    listPassProgress([buildBook({ passes })], groupByMonth([buildBookRecord({ unitCount })]));

  it("does not count the first pass's excess units toward the second", () => {
    expect(listPasses(350)).toMatchObject([{ unitsDone: 300 }, { unitsDone: 0 }]);
  });

  it('ends an unfinished first pass on the day before the second starts', () => {
    expect(listPasses(30).map(getPassEndDate)).toEqual([YESTERDAY, null]);
  });
});

describe('listSelectableBooks', () => {
  const books = [
    buildBook({ id: 'open' }),
    buildBook({ id: 'finished' }),
    buildBook({ id: 'english', subjectId: ENGLISH.id }),
  ];
  const records = groupByMonth([buildBookRecord({ bookId: 'finished', unitCount: 300 })]);

  it("returns the subject's unfinished books", () => {
    expect(listSelectableBooks(books, records, MATH.id)).toMatchObject([{ id: 'open' }]);
  });

  it('includes a finished book that is selected', () => {
    expect(listSelectableBooks(books, records, MATH.id, 'finished')).toMatchObject([
      { id: 'open' },
      { id: 'finished' },
    ]);
  });
});

it('finishes a pass that is marked as finished, and keeps its units done', () => {
  expect(buildBookProgress({ earlyFinishDate: TODAY }, { [YESTERDAY]: 40 })).toMatchObject({
    finishedAt: TODAY,
    unitsDone: 40,
  });
});
