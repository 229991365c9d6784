import fc from 'fast-check';
import { buildRecordLists, TODAY } from '../../../test/builders';
import { buildAnalysisScope, listDailyOverrides } from '../../../test/builders/analysis';
import { sumBy } from '../collections/aggregate';
import { addDays } from '../dates/localDate';
import { EMPTY_HISTORY_FILTER, listHistoryDays } from '../records/history';
import { getBucketUnit, listBuckets, listRunningTotals } from './buckets';
import { PERIOD_KINDS } from './period';
import { listSubjectShares, summarizePeriod } from './periodTotals';

const listTotals = (scope, weekStartsOn = 1) =>
  listRunningTotals(scope, listBuckets(scope.records, scope.period, weekStartsOn));

it.each([
  ['all', '2027-01-01', 'month'],
  ['all', '2025-02-01', 'month'],
  ['all', '2024-12-01', 'year'],
  ['custom', '2026-11-25', 'day'],
  ['custom', '2026-11-24', 'week'],
  ['custom', '2026-07-01', 'month'],
])('divides the period "%s" from %s by %s', (kind, startDate, expectedUnit) => {
  expect(getBucketUnit({ kind, range: { startDate, endDate: TODAY } })).toBe(expectedUnit);
});

it('assigns a leap day to February and the next day to March', () => {
  const scope = buildAnalysisScope(
    [
      { date: '2028-02-29', minutes: 10 },
      { date: '2028-03-01', minutes: 20 },
    ],
    { kind: 'year', today: '2028-06-01' },
  );

  expect(listTotals(scope).map(bucket => bucket.totalMinutes)).toEqual([
    0, 10, 20, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

describe('the running total', () => {
  const overridesList = listDailyOverrides('2026-01-01', '2027-03-31', 10);
  const listDailyTotals = options => listTotals(buildAnalysisScope(overridesList, options));

  it('stops at today', () => {
    expect(listDailyTotals({ kind: 'week' }).map(total => total.minutes)).toEqual([
      10,
      20,
      30,
      40,
      50,
      null,
      null,
    ]);
  });

  it('of the prior period runs to its end', () => {
    expect(listDailyTotals({ kind: 'week' }).map(total => total.priorMinutes)).toEqual([
      10, 20, 30, 40, 50, 60, 70,
    ]);
  });

  it('compares the month in progress with the same days of the prior year', () => {
    expect(listDailyTotals({ kind: 'year' })[0]).toMatchObject({ minutes: 80, priorMinutes: 80 });
  });

  it('ends a finished February against the whole of January', () => {
    const totals = listDailyTotals({ kind: 'month', date: '2027-02-01', today: '2027-03-31' });

    expect(totals.at(-1)).toMatchObject({ minutes: 280, priorMinutes: 310 });
  });

  it("includes a leap day in the prior year's February", () => {
    const scope = buildAnalysisScope([{ date: '2024-02-29', minutes: 10 }], {
      kind: 'year',
      date: '2025-01-01',
    });

    expect(listTotals(scope)[1].priorMinutes).toBe(10);
  });

  it('of the prior period starts at the first record', () => {
    const scope = buildAnalysisScope([{ date: '2026-12-30', minutes: 10 }]);

    expect(listTotals(scope).map(total => total.priorMinutes)).toEqual([
      null,
      null,
      ...Array(5).fill(10),
    ]);
  });
});

describe('the bars, the shares, the running total and History', () => {
  const dateArbitrary = fc
    .oneof(fc.nat(20), fc.nat(150), fc.nat(1200))
    .map(dayCount => addDays(TODAY, -dayCount));
  const recordArbitrary = fc.record({
    date: dateArbitrary,
    subjectId: fc.constantFrom('math', 'english', 'physics'),
    minutes: fc.integer({ min: 1, max: 1440 }),
  });
  const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map(dates => {
    const [startDate, endDate] = [...dates].sort();
    return { startDate, endDate };
  });

  it.each([
    ['custom range', fc.record({ range: rangeArbitrary })],
    ['other period', fc.record({ kind: fc.constantFrom(...PERIOD_KINDS), date: dateArbitrary })],
  ])('give the same total for any %s', (_description, periodArbitrary) => {
    const inputArbitrary = fc.record({
      overridesList: fc.array(recordArbitrary, { size: 'medium' }),
      periodOptions: periodArbitrary,
      weekStartsOn: fc.nat(6),
      subjectId: fc.constantFrom(null, 'math'),
    });

    fc.assert(
      fc.property(inputArbitrary, ({ overridesList, periodOptions, weekStartsOn, subjectId }) => {
        const scope = buildAnalysisScope(overridesList, { ...periodOptions, subjectId });
        const buckets = listTotals(scope, weekStartsOn);
        const historyDays = listHistoryDays(
          { records: buildRecordLists(overridesList), subjects: [], books: [] },
          { ...EMPTY_HISTORY_FILTER, range: scope.period.range, subjectId },
        );

        expect([
          summarizePeriod(scope).totalMinutes,
          sumBy(buckets, bucket => bucket.totalMinutes),
          sumBy(buckets, bucket => sumBy(bucket.minutesBySubjectId.values(), Number)),
          sumBy(listSubjectShares(scope.records, scope.countedRange), share => share.minutes),
          buckets.findLast(bucket => bucket.minutes !== null).minutes,
        ]).toEqual(Array(5).fill(sumBy(historyDays, day => day.totalMinutes)));
      }),
    );
  });
});
