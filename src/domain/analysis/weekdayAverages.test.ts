import { buildRecordLists, TODAY } from '../../../test/builders';
import { calculateWeekdayAverages, getAveragingRange } from './weekdayAverages';

it('divides each weekday by its own number of dates, including those with no record', () => {
  const records = buildRecordLists([
    { date: '2027-01-01', minutes: 60 },
    { date: '2027-01-02', minutes: 60 },
  ]);
  const averages = calculateWeekdayAverages(records, { startDate: '2027-01-01', endDate: TODAY });

  expect(Object.fromEntries(averages)).toEqual({ 0: 0, 1: 0, 2: 0, 3: 0, 4: 0, 5: 30, 6: 60 });
});

it('has no averages for an empty range', () => {
  expect(calculateWeekdayAverages({}, { startDate: TODAY, endDate: '2026-12-31' }).size).toBe(0);
});

it.each([
  ['to four weeks', '2026-01-01', '2026-12-14'],
  ['no further than the first record', '2026-12-30', '2026-12-30'],
])('extends a week %s', (_description, firstRecordDate, expectedStartDate) => {
  const period = { kind: 'week', range: { startDate: '2027-01-04', endDate: '2027-01-10' } };

  expect(getAveragingRange(period, { startDate: firstRecordDate, endDate: TODAY })).toEqual({
    startDate: expectedStartDate,
    endDate: TODAY,
  });
});
