import { createStore } from 'zustand';
import { buildAppData } from '../../test/builders';
import {
  buildAmountEntry,
  buildBook,
  buildBookPass,
  buildBookRecords,
  buildQuotaRule,
} from '../../test/builders/books';
import { listPassProgress } from '../domain/books/bookProgress';
import { calculateQuotaBalance } from '../domain/books/forecast';
import { buildProgressSeries } from '../domain/books/progressSeries';
import { findQuotaDay, listQuotaHistory } from '../domain/books/quotaDays';
import { changeQuota, deletePass, saveBook, updatePass } from './bookActions';
import { deleteRecord, saveRecord } from './recordActions';

const MARCH_20 = '2027-03-20';
const quotaRules = [buildQuotaRule({ effectiveDate: '2027-03-01', dailyQuota: 20 })];
const FIRST_PASS = buildBookPass({ totalUnits: 60, quotaStart: '2027-03-01', quotaRules });
const SECOND_PASS = buildBookPass({ id: 'calculus-2', quotaStart: MARCH_20 });
const RECORDS = buildBookRecords({ '2027-03-01': 20, '2027-03-02': 20, '2027-03-03': 20 });

function createBookStore(passes, records = RECORDS) {
  return createStore(() => buildAppData({ books: [buildBook({ passes })], records }));
}

function getFirstProgress(store) {
  return listPassProgress(store.getState().books, store.getState().records)[0];
}

function listIncompleteDates(store) {
  return listQuotaHistory(getFirstProgress(store), MARCH_20)
    .filter(day => day.state === 'incomplete')
    .map(day => day.date);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${MARCH_20}T12:00`) });
});

describe('on March 20, a pass that was finished on March 3', () => {
  it.each([
    ['as the only pass', [FIRST_PASS]],
    ['after pass 2 began', [FIRST_PASS, SECOND_PASS]],
  ])(
    'gains no later incomplete day when March 2 is corrected to 18, %s',
    (_description, passes) => {
      const store = createBookStore(passes);
      saveRecord(store, { ...RECORDS[1], progressEntries: [buildAmountEntry(18)] });

      expect(listIncompleteDates(store)).toEqual(['2027-03-02']);
    },
  );

  it('gains no later incomplete day when a record is deleted', () => {
    const store = createBookStore([FIRST_PASS]);
    deleteRecord(store, RECORDS[2].id);

    expect(listIncompleteDates(store)).toEqual(['2027-03-03']);
  });

  it('gains no later incomplete day when its last record moves to March 10', () => {
    const store = createBookStore([FIRST_PASS]);
    saveRecord(store, { ...RECORDS[2], date: '2027-03-10' });

    expect(listIncompleteDates(store)).toEqual(['2027-03-03']);
  });

  it('keeps its quota line when its last record is deleted and restored', () => {
    const store = createBookStore([FIRST_PASS]);
    deleteRecord(store, RECORDS[2].id);
    saveRecord(store, RECORDS[2]);

    const { points } = buildProgressSeries(getFirstProgress(store), MARCH_20);
    expect(points.map(point => point.quota)).toEqual([0, 20, 40, 60]);
  });

  it('gains no later incomplete day from a correction of March 2 if March 3 was filled in', () => {
    const store = createBookStore([FIRST_PASS], RECORDS.slice(0, 2));
    saveRecord(store, RECORDS[2]);
    saveRecord(store, { ...RECORDS[1], progressEntries: [buildAmountEntry(18)] });

    expect(listIncompleteDates(store)).toEqual(['2027-03-02']);
  });

  it('gains no later incomplete day from a deletion if its quota was edited on March 10', () => {
    const store = createBookStore([FIRST_PASS]);
    jest.setSystemTime(new Date('2027-03-10T12:00'));
    changeQuota(store, getFirstProgress(store), { dailyQuota: 5 }, '2027-03-10');
    jest.setSystemTime(new Date(`${MARCH_20}T12:00`));
    deleteRecord(store, RECORDS[2].id);

    expect(listIncompleteDates(store)).toEqual(['2027-03-03']);
  });

  describe('with its total raised', () => {
    let store;
    beforeEach(() => {
      store = createBookStore([FIRST_PASS]);
      saveBook(store, buildBook({ passes: [{ ...FIRST_PASS, totalUnits: 100 }] }));
    });

    it('has no incomplete day', () => {
      expect(listIncompleteDates(store)).toEqual([]);
    });

    it('has its quota again from today', () => {
      expect(findQuotaDay(getFirstProgress(store), MARCH_20, MARCH_20).required).toBe(20);
    });
  });
});

it('adds no incomplete day when a pass that was marked as finished continues', () => {
  const store = createBookStore([
    { ...FIRST_PASS, totalUnits: 100, earlyFinishDate: '2027-03-04' },
  ]);
  updatePass(store, FIRST_PASS.id, { earlyFinishDate: null });

  expect(listIncompleteDates(store)).toEqual([]);
});

it('adds no incomplete day to an unfinished pass when the next pass is removed', () => {
  const store = createBookStore([
    { ...FIRST_PASS, totalUnits: 100 },
    { ...SECOND_PASS, startDate: '2027-03-04' },
  ]);
  deletePass(store, 'calculus', SECOND_PASS.id);

  expect(listIncompleteDates(store)).toEqual([]);
});

it('keeps a short last day from becoming incomplete when the total is raised', () => {
  const records = buildBookRecords({ '2027-03-01': 55, '2027-03-02': 5 });
  const store = createBookStore([FIRST_PASS], records);
  updatePass(store, FIRST_PASS.id, { totalUnits: 100 });

  expect(listIncompleteDates(store)).toEqual([]);
});

it('keeps a missed day when a mistyped total finishes the pass and is corrected', () => {
  const pass = buildBookPass({ quotaStart: '2027-03-17' });
  const store = createBookStore([pass], buildBookRecords({ '2027-03-17': 30, '2027-03-19': 10 }));
  updatePass(store, pass.id, { totalUnits: 30 });
  updatePass(store, pass.id, { totalUnits: 300 });

  expect(listIncompleteDates(store)).toEqual(['2027-03-18']);
});

describe('a mistyped amount that finishes the pass on March 16, corrected on March 20', () => {
  function correctMistypedAmount(inputDate) {
    const [record] = buildBookRecords({ '2027-03-16': 10 });
    const store = createBookStore([buildBookPass({ quotaStart: '2027-03-16' })], [record]);
    jest.setSystemTime(new Date(`${inputDate}T12:00`));
    saveRecord(store, { ...record, progressEntries: [buildAmountEntry(300)] });
    jest.setSystemTime(new Date(`${MARCH_20}T12:00`));
    saveRecord(store, record);
    return store;
  }

  it.each([
    [MARCH_20, ['2027-03-19', '2027-03-18', '2027-03-17']],
    ['2027-03-18', ['2027-03-17']],
    ['2027-03-16', []],
  ])('keeps the days missed before it was entered on %s', (inputDate, expectedDates) => {
    expect(listIncompleteDates(correctMistypedAmount(inputDate))).toEqual(expectedDates);
  });

  it('stays 30 pages behind', () => {
    const progress = getFirstProgress(correctMistypedAmount(MARCH_20));

    expect(calculateQuotaBalance(progress, MARCH_20)).toBe(-30);
  });
});

it('keeps the identity of the books when a record reopens nothing', () => {
  const store = createBookStore([FIRST_PASS]);
  const { books } = store.getState();
  saveRecord(store, { ...RECORDS[1], note: 'Limits' });

  expect(store.getState().books).toBe(books);
});

describe('pausing', () => {
  function listDaysAfterPause(unitCount) {
    const store = createBookStore(
      [buildBookPass({ quotaStart: MARCH_20 })],
      buildBookRecords({ [MARCH_20]: unitCount }),
    );
    changeQuota(store, getFirstProgress(store), { paused: true }, MARCH_20);
    return listQuotaHistory(getFirstProgress(store), '2027-03-25');
  }

  it("keeps today's done quota", () => {
    expect(listDaysAfterPause(10)).toMatchObject([{ date: MARCH_20, state: 'done' }]);
  });

  it("drops today's open quota", () => {
    expect(listDaysAfterPause(4)).toEqual([]);
  });
});
