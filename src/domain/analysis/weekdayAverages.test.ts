import { buildRecordLists, TODAY } from '../../../test/builders';
import { calculateWeekdayAverages } from './weekdayAverages';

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
