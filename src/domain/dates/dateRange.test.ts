import {
  countWeekdaysInRange,
  getElapsedRange,
  getMonthRange,
  getWeekRange,
  getYearRange,
  listDates,
  listUnitRanges,
} from './dateRange';

it.each([
  ['a year end', ['2026-12-31', '2027-01-01', '2027-01-02']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['the start of DST', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['the end of DST', ['2026-10-31', '2026-11-01', '2026-11-02']],
])('lists each date once across %s', (_description, expected) => {
  expect(listDates({ startDate: expected[0], endDate: expected[2] })).toEqual(expected);
});

it.each([
  [1, { startDate: '2026-11-09', endDate: '2026-11-15' }],
  [0, { startDate: '2026-11-15', endDate: '2026-11-21' }],
])('finds the week of a Sunday when weekStartsOn is %i', (weekStartsOn, expected) => {
  expect(getWeekRange('2026-11-15', weekStartsOn)).toEqual(expected);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
});

it.each([
  ['2026-12-31', 0],
  ['2027-01-08', 8],
  ['2027-02-10', 31],
])('counts the elapsed dates of January 2027 on %s', (today, expectedCount) => {
  expect(listDates(getElapsedRange(getMonthRange('2027-01'), today))).toHaveLength(expectedCount);
});

it('lists the whole units that overlap a range', () => {
  expect(listUnitRanges({ startDate: '2026-12-31', endDate: '2027-01-01' }, getYearRange)).toEqual([
    { startDate: '2026-01-01', endDate: '2026-12-31' },
    { startDate: '2027-01-01', endDate: '2027-12-31' },
  ]);
});

it.each([
  ['2027-01-03', 0],
  ['2027-01-04', 1],
  ['2027-01-10', 2],
  ['2027-01-19', 5],
])('counts the Mondays and Wednesdays from Monday 2027-01-04 to %s', (endDate, expectedCount) => {
  expect(countWeekdaysInRange({ startDate: '2027-01-04', endDate }, [1, 3])).toBe(expectedCount);
});
