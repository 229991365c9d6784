import { calculateBookProgress } from '../../src/domain/books/bookProgress';
import { groupByMonth } from '../../src/domain/collections/monthlyLists';
import { buildStudyRecord, MATH, YESTERDAY } from '.';

export function buildQuotaRule(overrides = {}) {
  return {
    effectiveDate: YESTERDAY,
    dailyQuota: 10,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    paused: false,
    ...overrides,
  };
}

/** By default: 300 units, with a quota of 10 on every day from `quotaStart`. */
export function buildBookPass({ quotaStart = YESTERDAY, ...overrides } = {}) {
  return {
    id: 'calculus-1',
    startDate: quotaStart,
    firstUnit: 1,
    totalUnits: 300,
    initialUnits: 0,
    quotaStart,
    finishByDate: null,
    earlyFinishDate: null,
    quotaRules: [buildQuotaRule({ effectiveDate: quotaStart })],
    ...overrides,
  };
}

/** `pass` overrides the book's only pass, whose id is `<book id>-1`. */
export function buildBook({ id = 'calculus', pass = {}, ...overrides } = {}) {
  return {
    id,
    title: 'Calculus Drills',
    subjectId: MATH.id,
    unitLabel: 'pages',
    coverFileName: null,
    passes: [buildBookPass({ id: `${id}-1`, ...pass })],
    ...overrides,
  };
}

export const buildAmountEntry = unitCount => ({ kind: 'amount', unitCount });
export const buildUpToEntry = endUnit => ({ kind: 'upTo', endUnit });
export const buildRangeEntry = (startUnit, endUnit) => ({ kind: 'range', startUnit, endUnit });

/** By default, a record of the first pass of `buildBook({ id: bookId })`. */
export function buildBookRecord({ bookId = 'calculus', unitCount = 10, ...overrides } = {}) {
  return buildStudyRecord({
    bookId,
    bookPassId: `${bookId}-1`,
    progressEntries: unitCount ? [buildAmountEntry(unitCount)] : [],
    ...overrides,
  });
}

/** Returns one record of the default book for each date. Its value is an amount or a progress entry. */
export function buildBookRecords(unitsByDate) {
  return Object.entries(unitsByDate).map(([date, units]) =>
    buildBookRecord(units.kind ? { date, progressEntries: [units] } : { date, unitCount: units }),
  );
}

/** `pass` overrides the pass of the default book. */
export function buildBookProgress(pass = {}, unitsByDate = {}) {
  return calculateBookProgress(buildBook({ pass }), groupByMonth(buildBookRecords(unitsByDate)));
}
