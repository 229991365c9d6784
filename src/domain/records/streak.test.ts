import { buildRecordLists } from '../../../test/builders';
import { calculateStreaks } from './streak';

function calculateForDates(dates, today) {
  return calculateStreaks(buildRecordLists(dates.map(date => ({ date }))), today);
}

it.each([
  ['restarts after a date with no record', ['2027-01-01', '2027-01-02', '2027-01-04'], 1],
  [
    'joins when the missing date is added',
    ['2027-01-01', '2027-01-02', '2027-01-04', '2027-01-03'],
    4,
  ],
  ['continues from yesterday when today has no record', ['2027-01-02', '2027-01-03'], 2],
  ['is 0 when neither today nor yesterday has a record', ['2027-01-02'], 0],
  ['counts a date with two records once', ['2027-01-04', '2027-01-04'], 1],
  ['ignores dates after today', ['2027-01-04', '2027-01-05'], 1],
])('the current streak %s', (_description, dates, expectedDayCount) => {
  expect(calculateForDates(dates, '2027-01-04').currentDayCount).toBe(expectedDayCount);
});

it('finds the longest streak across a year end', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-04'];

  expect(calculateForDates(dates, '2027-01-04').longestDayCount).toBe(3);
});
