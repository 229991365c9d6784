import fc from 'fast-check';
import { buildRecordLists, TODAY } from '../../../test/builders';
import { sumBy } from '../collections/aggregate';
import { addDays } from '../dates/localDate';
import { getHistoryRange, selectSubjectRecords } from '../records/recordSelection';
import { getPeriodRange, PERIOD_KINDS } from './period';
import { getBucketUnit, listBuckets, listSubjectShares, summarizePeriod } from './periodTotals';

const THIS_WEEK = { kind: 'week', range: { startDate: '2027-01-04', endDate: '2027-01-10' } };

const summarizeWeek = overridesList =>
  summarizePeriod(buildRecordLists(overridesList), THIS_WEEK, TODAY);

it('averages over the elapsed days', () => {
  expect(summarizeWeek([{ minutes: 100 }]).dailyAverageMinutes).toBe(20);
});

it('excludes the part of the prior week that has not elapsed in this one', () => {
  const summary = summarizeWeek([
    { minutes: 100 },
    { date: '2027-01-01', minutes: 40 },
    { date: '2027-01-02', minutes: 500 },
  ]);

  expect(summary.changeMinutes).toBe(60);
});

it('has no change for the first period with records', () => {
  expect(summarizeWeek([{ date: '2027-01-04' }]).changeMinutes).toBeNull();
});

it('lists the subject shares, largest first', () => {
  const records = buildRecordLists([{ minutes: 30 }, { subjectId: 'english', minutes: 90 }]);

  expect(listSubjectShares(records, THIS_WEEK.range)).toEqual([
    { subjectId: 'english', minutes: 90, ratio: 0.75 },
    { subjectId: 'math', minutes: 30, ratio: 0.25 },
  ]);
});

it.each([
  ['2025-02-01', 'month'],
  ['2024-12-01', 'year'],
])('divides a history from %s by %s', (startDate, expectedUnit) => {
  expect(getBucketUnit({ kind: 'all', range: { startDate, endDate: TODAY } })).toBe(expectedUnit);
});

it('assigns a leap day to February and the next day to March', () => {
  const records = buildRecordLists([
    { date: '2028-02-29', minutes: 10 },
    { date: '2028-03-01', minutes: 20 },
  ]);
  const buckets = listBuckets(records, getPeriodRange('year', '2028-06-01', 1), 'month');

  expect(buckets.map(bucket => bucket.totalMinutes)).toEqual([
    0, 10, 20, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});

it('gives the bars, the subject shares and the records the same total', () => {
  const dateArbitrary = fc
    .oneof(fc.integer({ min: -20, max: 1 }), fc.integer({ min: -1200, max: 1 }))
    .map(offset => addDays(TODAY, offset));
  const inputArbitrary = fc.record({
    overridesList: fc.array(
      fc.record({
        date: dateArbitrary,
        subjectId: fc.constantFrom('math', 'english', 'physics'),
        minutes: fc.integer({ min: 1, max: 1440 }),
      }),
      { size: 'medium' },
    ),
    kind: fc.constantFrom(...PERIOD_KINDS),
    date: dateArbitrary,
    weekStartsOn: fc.nat(6),
    subjectId: fc.constantFrom(null, 'math'),
  });

  fc.assert(
    fc.property(inputArbitrary, ({ overridesList, kind, date, weekStartsOn, subjectId }) => {
      const records = selectSubjectRecords(buildRecordLists(overridesList), subjectId);
      const range =
        kind === 'all' ? getHistoryRange(records, TODAY) : getPeriodRange(kind, date, weekStartsOn);
      const expectedMinutes = sumBy(
        overridesList
          .filter(record => record.date >= range.startDate && record.date <= range.endDate)
          .filter(record => subjectId === null || record.subjectId === subjectId),
        record => record.minutes,
      );
      const buckets = listBuckets(records, range, getBucketUnit({ kind, range }));

      expect([
        summarizePeriod(records, { kind, range }, TODAY).totalMinutes,
        sumBy(buckets, bucket => bucket.totalMinutes),
        sumBy(buckets, bucket => sumBy(bucket.minutesBySubjectId.values(), Number)),
        sumBy(listSubjectShares(records, range), share => share.minutes),
      ]).toEqual(Array(4).fill(expectedMinutes));
    }),
  );
});
